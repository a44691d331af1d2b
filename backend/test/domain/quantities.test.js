import { describe, expect, test } from 'vitest';
import { findLineErrors } from '../../domain/lineItems.js';
import { describeQuantity } from '../../domain/quantities.js';
import { STARTER_PRICE_ITEMS } from '../../domain/starterPriceList.js';
import { describeVisitPrice } from '../../domain/visitPricing.js';
import { createShape, priceLinkedLine } from '../support/drafts.js';
import { getPosition } from '../support/shapes.js';

const priceService = (name, ...shapes) => {
  const item = STARTER_PRICE_ITEMS.find(entry => entry.name === name);
  return priceLinkedLine({ ...item, qty: item.defaultQty }, shapes);
};

const FENCE = {
  id: 'fence',
  label: 'fence',
  geometry: {
    type: 'LineString',
    coordinates: [getPosition([0, 0]), getPosition([60, 0])],
  },
};

describe('worked jobs', () => {
  test('sums seven beds before rounding the mulch', () => {
    const beds = [0, 1, 2, 3, 4, 5, 6].map(index =>
      createShape({ width: 22, height: 10, east: index * 30 }),
    );

    expect(priceService('Mulch', ...beds)).toMatchObject({
      qty: 14.5,
      lineTotal: 1377.5,
    });
  });

  test('subtracts a pool and a shed from the sod', () => {
    const lawn = createShape(
      { width: 80, height: 60 },
      { width: 40, height: 20, east: 5, north: 5 },
      { width: 12, height: 10, east: 60, north: 40 },
    );

    expect(priceService('Sod', lawn)).toMatchObject({
      qty: 3880,
      lineTotal: 6790,
    });
  });

  test('adds waste to pavers', () => {
    const line = priceService('Pavers', createShape({ width: 20, height: 16 }));

    expect(line).toMatchObject({ qty: 352, lineTotal: 1848 });
  });

  test('rounds gravel up to the half ton', () => {
    const line = priceService(
      'Gravel base',
      createShape({ width: 21, height: 17 }),
    );

    expect(line).toMatchObject({ qty: 11.5, lineTotal: 552 });
  });

  test('does not round up gravel that is exactly 7 tons', () => {
    const line = priceService(
      'Gravel base',
      createShape({ width: 15, height: 15 }),
    );

    expect(line).toMatchObject({ qty: 7, lineTotal: 336 });
  });

  test('counts plants by their spacing', () => {
    expect(
      priceService('Perennials', createShape({ width: 31, height: 10 })).qty,
    ).toBe(138);
  });

  test('weighs seed by its coverage', () => {
    const line = priceLinkedLine(
      {
        unit: 'lb',
        quantityRule: { coverageSquareFeet: 125, roundingIncrement: 1 },
      },
      [createShape({ width: 97, height: 40 })],
    );

    expect(line.qty).toBe(32);
  });

  test('charges the minimum for mowing a small lawn', () => {
    expect(
      priceService('Mowing', createShape({ width: 80, height: 80 })).lineTotal,
    ).toBe(1350);
  });

  test('charges by area for mowing a large lawn', () => {
    expect(
      priceService('Mowing', createShape({ width: 142, height: 100 }))
        .lineTotal,
    ).toBe(2343);
  });

  test('charges by the acre for mowing 6.5 acres', () => {
    const line = priceService(
      'Large-area mowing',
      createShape({ width: 660, height: 429 }),
    );

    expect(line).toMatchObject({ unitPrice: 617.5, lineTotal: 18_525 });
  });
});

describe('several shapes', () => {
  const createOverlappingSquares = () => [
    createShape({ width: 20, height: 20 }),
    createShape({ width: 20, height: 20, east: 10, north: 10 }),
  ];

  test('counts an overlap once', () => {
    expect(priceService('Sod', ...createOverlappingSquares()).qty).toBe(700);
  });

  test('edges only the outline of overlapping beds', () => {
    expect(
      priceService('Steel edging', ...createOverlappingSquares()).qty,
    ).toBe(120);
  });

  test('adds a line to the perimeter of an area', () => {
    const bed = createShape({ width: 10, height: 5, north: 20 });

    expect(priceService('Steel edging', bed, FENCE).qty).toBe(90);
  });
});

test('spaces plants along a line', () => {
  const line = priceLinkedLine(
    {
      unit: 'each',
      quantityRule: { measurementBasis: 'length', spacingInches: 36 },
    },
    [FENCE],
  );

  expect(line.qty).toBe(20);
});

describe('errors', () => {
  test.each([
    ['yd3', 'quantityRule.depthInches'],
    ['lb', 'quantityRule.coverageSquareFeet'],
    ['hour', 'quantityRule.coverageSquareFeet'],
    ['each', 'quantityRule.spacingInches'],
  ])('square feet without a rule are no quantity of %s', (unit, field) => {
    const line = priceLinkedLine({ unit }, [
      createShape({ width: 10, height: 10 }),
    ]);

    expect(findLineErrors(line)).toMatchObject([{ field }]);
  });

  test('a line has no area to price', () => {
    expect(findLineErrors(priceService('Sod', FENCE))).toMatchObject([
      { field: 'measurementIds' },
    ]);
  });
});

describe('arithmetic in words', () => {
  test('describes a rounded volume', () => {
    const line = priceService('Mulch', createShape({ width: 32, height: 20 }));

    expect(describeQuantity(line)).toEqual({
      calculation: '640 sq ft × 3 in = 5.93 yd³, rounded up to',
      result: '6 yd³',
    });
  });

  test('describes a minimum charge', () => {
    const line = priceService('Mowing', createShape({ width: 80, height: 80 }));

    expect(describeVisitPrice(line, 'USD')).toEqual({
      calculation:
        '6,400 sq ft at $5.50 per 1,000 sq ft = $35.20, raised to the minimum of',
      result: '$45.00 a visit',
    });
  });
});
