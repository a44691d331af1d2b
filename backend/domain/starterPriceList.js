import { NEW_PRICE_ITEM } from './pricingSchemas.js';
import { SQUARE_FEET_PER_ACRE } from './units.js';

const defineItem = (label, name, unit, unitPrice, quantityRule = null) => ({
  ...NEW_PRICE_ITEM,
  label,
  name,
  unit,
  unitPrice,
  quantityRule,
});

const defineTurfVisit = (
  name,
  { price, minimum, visitCount, squareFeet = 1000 },
) => ({
  ...defineItem('turf', name, 'visit', minimum),
  defaultQty: visitCount,
  visitPricing: {
    pricePerRateArea: price,
    rateAreaSquareFeet: squareFeet,
    minimumCharge: minimum,
  },
});

const BULK = { measurementBasis: 'area', roundingIncrement: 0.5 };
const PLANTS = { measurementBasis: 'area', roundingIncrement: 1 };
const PERIMETER = { measurementBasis: 'perimeter' };

/** The editable example prices of a new company. */
export const STARTER_PRICE_ITEMS = [
  defineTurfVisit('Mowing', { price: 5.5, minimum: 45, visitCount: 30 }),
  defineTurfVisit('Large-area mowing', {
    price: 95,
    minimum: 150,
    visitCount: 30,
    squareFeet: SQUARE_FEET_PER_ACRE,
  }),
  defineTurfVisit('Fertilizer and weed control', {
    price: 8,
    minimum: 60,
    visitCount: 6,
  }),
  defineTurfVisit('Aeration', { price: 18, minimum: 95, visitCount: 1 }),
  defineTurfVisit('Overseeding', { price: 35, minimum: 125, visitCount: 1 }),
  defineItem('turf', 'New lawn from seed', 'sqft', 0.22),
  defineItem('turf', 'Sod', 'sqft', 1.75),
  defineItem('turf', 'Grading', 'sqft', 0.75),
  defineItem('turf', 'Topsoil', 'yd3', 80, { ...BULK, depthInches: 2 }),
  defineItem('bed', 'Mulch', 'yd3', 95, { ...BULK, depthInches: 3 }),
  defineItem('bed', 'River rock', 'ton', 185, {
    ...BULK,
    depthInches: 2,
    tonsPerCubicYard: 1.3,
  }),
  defineItem('bed', 'Steel edging', 'ft', 9, PERIMETER),
  defineItem('bed', 'Cut edge', 'ft', 1.25, PERIMETER),
  defineItem('bed', 'Perennials', 'each', 24, { ...PLANTS, spacingInches: 18 }),
  defineItem('bed', 'Shrubs', 'each', 70, { ...PLANTS, spacingInches: 36 }),
  defineItem('hardscape', 'Pavers', 'sqft', 5.25, {
    measurementBasis: 'area',
    wastePct: 10,
  }),
  defineItem('hardscape', 'Gravel base', 'ton', 48, {
    ...BULK,
    depthInches: 6,
    wastePct: 20,
    tonsPerCubicYard: 1.4,
  }),
  defineItem('hardscape', 'Bedding sand', 'ton', 55, {
    ...BULK,
    depthInches: 1,
    tonsPerCubicYard: 1.35,
  }),
  defineItem('hardscape', 'Edge restraint', 'ft', 3, PERIMETER),
  defineItem(null, 'Tree', 'each', 575),
  defineItem(null, 'Cleanup', 'hour', 65),
  defineItem(null, 'Labor', 'hour', 70),
  defineItem(null, 'Haul-away', 'yd3', 55),
  defineItem(null, 'Delivery', 'each', 85),
];
