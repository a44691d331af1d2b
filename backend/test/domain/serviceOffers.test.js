import { describe, expect, test } from 'vitest';
import { changeUnit, moveLine } from '../../domain/lineBuilding.js';
import {
  applyPackage,
  convertToPackageLine,
  createPackageLine,
} from '../../domain/packages.js';
import {
  comparePriceListEntries,
  createOffer,
  findOfferLines,
  listOffers,
} from '../../domain/serviceOffers.js';
import { getShapeNames } from '../../domain/shapeNames.js';
import { STARTER_PRICE_ITEMS } from '../../domain/starterPriceList.js';
import { createShape } from '../support/drafts.js';
import { getPosition } from '../support/shapes.js';

const PRICE_ITEMS = STARTER_PRICE_ITEMS.map(item => ({
  ...item,
  id: item.name,
}));
const findItem = name => PRICE_ITEMS.find(item => item.name === name);
const createArea = size => ({ ...createShape(size), kind: 'area' });

const PATIO = createArea({ width: 16, height: 20 });
const EDGE = {
  id: 'edge',
  kind: 'length',
  label: 'edging',
  geometry: {
    type: 'LineString',
    coordinates: [getPosition([0, 0]), getPosition([120, 0])],
  },
};
const PATIO_PACKAGE = {
  id: 'patio',
  name: 'Paver patio',
  label: 'hardscape',
  items: ['Pavers', 'Edge restraint', 'Delivery']
    .map(findItem)
    .map(createPackageLine),
};

const listOfferNames = options =>
  listOffers([PATIO_PACKAGE, ...PRICE_ITEMS], options).offers.map(
    offer => offer.name,
  );

describe('offers', () => {
  test('lists the packages and services meant for a label', () => {
    expect(listOfferNames({ label: 'hardscape', shapes: [PATIO] })).toEqual([
      'Paver patio',
      'Pavers',
      'Gravel base',
      'Bedding sand',
      'Edge restraint',
    ]);
  });

  test('lists the services priced by the foot for an edging line', () => {
    expect(listOfferNames({ label: 'edging', shapes: [EDGE] })).toEqual([
      'Steel edging',
      'Cut edge',
      'Edge restraint',
    ]);
  });

  test('lists whatever a length can measure for a label without services', () => {
    expect(listOfferNames({ label: 'Hedge', shapes: [EDGE] })).toEqual([
      'Steel edging',
      'Cut edge',
      'Perennials',
      'Shrubs',
      'Edge restraint',
    ]);
  });

  test('spaces plants along a line', () => {
    expect(createOffer(findItem('Shrubs'), [EDGE]).lines[0].qty).toBe(40);
  });

  test('does not match the same service on other shapes', () => {
    const { lines } = createOffer(findItem('Sod'), [PATIO]);
    const offer = createOffer(findItem('Sod'), [
      createArea({ width: 10, height: 10 }),
    ]);

    expect(findOfferLines(offer, lines)).toEqual([]);
  });

  test("sorts packages, then the company's own services, then the starter ones", () => {
    const entries = [
      findItem('Sod'),
      findItem('Mowing'),
      { name: 'Xeriscape' },
      PATIO_PACKAGE,
    ];

    expect(
      entries.sort(comparePriceListEntries).map(entry => entry.name),
    ).toEqual(['Paver patio', 'Xeriscape', 'Mowing', 'Sod']);
  });
});

describe('packages', () => {
  test('sizes measured lines by the shapes and keeps fixed quantities', () => {
    expect(applyPackage(PATIO_PACKAGE, [PATIO]).map(line => line.qty)).toEqual([
      352, 72, 1,
    ]);
  });

  test('saves a line with a typed quantity as fixed', () => {
    const [line] = createOffer(findItem('Mulch'), []).lines;
    const items = [convertToPackageLine({ ...line, qty: 5 })];

    expect(applyPackage({ items }, [PATIO])[0].qty).toBe(5);
  });
});

describe('line editing', () => {
  test('measures the perimeter when the unit of an area line becomes feet', () => {
    const [line] = createOffer(findItem('Sod'), [PATIO]).lines;

    expect(changeUnit(line, 'ft', [PATIO]).quantityRule.measurementBasis).toBe(
      'perimeter',
    );
  });

  test('drops visit pricing with the visit unit', () => {
    expect(changeUnit(findItem('Mowing'), 'hour').visitPricing).toBeNull();
  });

  test('moves a line to another index', () => {
    expect(moveLine(['a', 'b', 'c'], 2, 0)).toEqual(['c', 'a', 'b']);
  });

  test('numbers unnamed shapes within their label', () => {
    const names = getShapeNames([
      { id: '1', label: 'turf', name: 'Back lawn' },
      { id: '2', label: 'bed' },
      { id: '3', label: 'turf' },
    ]);

    expect([...names.values()]).toEqual(['Back lawn', 'Beds 1', 'Turf 2']);
  });
});
