import { priceLine } from './lineItems.js';
import { getMeasurementBasis } from './quantities.js';

/** As priceLine, with the property's measurements as an array. */
export const priceLineWithShapes = (line, shapes = []) =>
  priceLine(line, new Map(shapes.map(shape => [shape.id, shape])));

const chooseMeasurementBasis = (line, shapes) => {
  const hasOnlyLengths =
    shapes.length > 0 && shapes.every(shape => shape.kind === 'length');
  const isAlongEdge =
    line.unit === 'ft' ||
    (line.unit === 'each' &&
      (hasOnlyLengths || getMeasurementBasis(line) !== 'area'));
  if (!isAlongEdge) {
    return 'area';
  }
  return hasOnlyLengths ? 'length' : 'perimeter';
};

/** Returns the line's `quantityRule`, with a basis that suits its unit and `shapes`. */
export const fitQuantityRule = (line, shapes = []) => ({
  ...line.quantityRule,
  measurementBasis: chooseMeasurementBasis(line, shapes),
});

/** An empty `shapes` unlinks the line. */
export const linkLine = (line, shapes) => ({
  ...line,
  measurementIds: shapes.map(shape => shape.id),
  quantityRule:
    shapes.length > 0 ? fitQuantityRule(line, shapes) : line.quantityRule,
});

/** Changes the unit of a line or price item, and drops what `unit` cannot use. */
export const changeUnit = (line, unit, shapes = []) => ({
  ...line,
  unit,
  quantityRule: line.quantityRule && fitQuantityRule({ ...line, unit }, shapes),
  visitPricing: unit === 'visit' ? line.visitPricing : null,
});

/** Returns an unlinked line, without an id, for a PriceItem. */
export const createServiceLine = priceItem =>
  priceLineWithShapes({
    description: priceItem.name,
    qty: priceItem.defaultQty,
    unit: priceItem.unit,
    unitPrice: priceItem.unitPrice,
    unitCost: priceItem.unitCost,
    isTaxable: priceItem.isTaxable,
    quantityRule: priceItem.quantityRule ?? null,
    visitPricing: priceItem.visitPricing ?? null,
    priceItemId: priceItem.id,
  });

/** Returns the unit in which `shapes` are measured, or `each` without any. */
export const getNaturalUnit = shapes => {
  if (shapes.length === 0) {
    return 'each';
  }
  return shapes.some(shape => shape.kind === 'area') ? 'sqft' : 'ft';
};

/** Returns a line whose price is still to be entered. */
export const createCustomLine = ({ description = '', shapes = [] } = {}) => ({
  ...priceLineWithShapes(
    linkLine(
      { description, qty: 1, unit: getNaturalUnit(shapes), quantityRule: null },
      shapes,
    ),
    shapes,
  ),
  unitPrice: null,
});

/** Returns the line without its id and without the client's choice. */
export const copyLine = ({ id, ...line }) => ({ ...line, isSelected: false });

/** Returns the lines with the one at `fromIndex` moved to `toIndex`. */
export const moveLine = (items, fromIndex, toIndex) => {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
};
