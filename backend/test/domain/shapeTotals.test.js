import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  calculateCombinedArea,
  calculateCombinedLength,
} from '../../domain/shapeTotals.js';
import { normalizeGeometry } from '../../domain/shapeValidation.js';
import { createShape } from '../support/drafts.js';
import { getPosition } from '../support/shapes.js';

const RUN_OPTIONS = { seed: 1, numRuns: 100 };
const degreesArbitrary = fc.integer({ min: 0, max: 359 });

const createRotatedPath = (offsets, degrees) => {
  const [sine, cosine] = [Math.sin, Math.cos].map(getRatio =>
    getRatio((degrees * Math.PI) / 180),
  );
  return offsets.map(([east, north]) =>
    getPosition([east * cosine - north * sine, east * sine + north * cosine]),
  );
};

const createBed = ({ west, south, east, north }, degrees) => {
  const corners = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  return {
    geometry: normalizeGeometry({
      type: 'Polygon',
      coordinates: [createRotatedPath(corners, degrees)],
    }),
  };
};

const createEdging = ({ west, east }, degrees) => ({
  geometry: {
    type: 'LineString',
    coordinates: createRotatedPath(
      [
        [west, 0],
        [east, 0],
      ],
      degrees,
    ),
  },
});

test('a bed snapped to the side of another shares no edging with it, at any rotation', () => {
  fc.assert(
    fc.property(degreesArbitrary, degrees => {
      const beds = [
        createBed({ west: 0, south: 0, east: 100, north: 20 }, degrees),
        createBed({ west: 30, south: 20, east: 70, north: 40 }, degrees),
      ];

      expect(calculateCombinedLength(beds)).toBe(280);
    }),
    RUN_OPTIONS,
  );
});

test('the stretch where two lines overlap counts once, at any rotation', () => {
  fc.assert(
    fc.property(degreesArbitrary, degrees => {
      const lines = [
        createEdging({ west: 0, east: 100 }, degrees),
        createEdging({ west: 50, east: 150 }, degrees),
      ];

      expect(calculateCombinedLength(lines)).toBe(150);
    }),
    RUN_OPTIONS,
  );
});

test('beds that overlap along shared edges cover their grid cells once', () => {
  const cellArbitrary = fc.tuple(fc.nat(4), fc.nat(4));

  fc.assert(
    fc.property(
      fc.array(cellArbitrary, { minLength: 2, maxLength: 8 }),
      degreesArbitrary,
      (cells, degrees) => {
        const beds = cells.map(([column, row]) =>
          createBed(
            {
              west: column * 10,
              south: row * 10,
              east: column * 10 + 20,
              north: row * 10 + 10,
            },
            degrees,
          ),
        );
        const coveredCells = new Set(
          cells.flatMap(([column, row]) => [
            `${column} ${row}`,
            `${column + 1} ${row}`,
          ]),
        );

        expect(calculateCombinedArea(beds)).toBe(coveredCells.size * 100);
      },
    ),
    RUN_OPTIONS,
  );
});

test('a hole that another shape fills is covered', () => {
  const pool = { width: 20, height: 20, east: 10, north: 10 };

  expect(
    calculateCombinedArea([
      createShape({ width: 50, height: 40 }, pool),
      createShape(pool),
    ]),
  ).toBe(2000);
});
