import fc from 'fast-check';
import geodesic from 'geographiclib-geodesic';
import { describe, expect, test } from 'vitest';
import {
  calculatePathLength,
  calculateRingArea,
  measureGeometry,
} from '../../domain/geometry.js';
import {
  findGeometryError,
  normalizeGeometry,
} from '../../domain/shapeValidation.js';
import { createRectangle, getPosition } from '../support/shapes.js';

const createPolygon = (offsets, origin) =>
  normalizeGeometry({
    type: 'Polygon',
    coordinates: [offsets.map(offset => getPosition(offset, origin))],
  });

const createStarOffsets = radii =>
  radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });

describe('measuring', () => {
  const [square] = createRectangle({ width: 100, height: 100 }).coordinates;

  test.each([
    ['counterclockwise', square],
    ['clockwise', [...square].reverse()],
  ])('a %s square of 100 ft is 10,000 sq ft', (winding, ring) => {
    expect(measureGeometry({ type: 'Polygon', coordinates: [ring] })).toBe(
      10_000,
    );
  });

  test('240 segments of 1 ft are 240 ft', () => {
    const coordinates = Array.from({ length: 241 }, (_, east) =>
      getPosition([east, 0]),
    );

    expect(measureGeometry({ type: 'LineString', coordinates })).toBe(240);
  });
});

describe('agreement with GeographicLib', () => {
  const RUN_OPTIONS = { seed: 1, numRuns: 300 };

  const ringArbitrary = fc
    .record({
      lat: fc.integer({ min: -65, max: 70 }),
      lng: fc.integer({ min: -179, max: 179 }),
      radii: fc.array(fc.integer({ min: 3, max: 2_000 }), {
        minLength: 3,
        maxLength: 40,
      }),
    })
    .map(
      ({ radii, ...origin }) =>
        createPolygon(createStarOffsets(radii), origin).coordinates[0],
    );

  const measureReference = ring => {
    const polygon = geodesic.Geodesic.WGS84.Polygon(false);
    ring.slice(1).forEach(([lng, lat]) => polygon.AddPoint(lat, lng));
    const { area, perimeter } = polygon.Compute(false, true);
    return {
      squareFeet: Math.abs(area) / 0.3048 ** 2,
      feet: perimeter / 0.3048,
    };
  };

  test('areas are within 0.05%', () => {
    fc.assert(
      fc.property(ringArbitrary, ring => {
        expect(
          calculateRingArea(ring) / measureReference(ring).squareFeet,
        ).toBeCloseTo(1, 3);
      }),
      RUN_OPTIONS,
    );
  });

  test('lengths are within 0.05%', () => {
    fc.assert(
      fc.property(ringArbitrary, ring => {
        expect(
          calculatePathLength(ring) / measureReference(ring).feet,
        ).toBeCloseTo(1, 3);
      }),
      RUN_OPTIONS,
    );
  });
});

describe('validation', () => {
  const [SOUTHWEST, SOUTHEAST, NORTHEAST, NORTHWEST] = [
    [0, 0],
    [100, 0],
    [100, 100],
    [0, 100],
  ];
  const LAWN = { width: 100, height: 100 };
  const POOL = { width: 40, height: 40, east: 10, north: 10 };

  test.each([
    ['first and third edges', [SOUTHWEST, NORTHEAST, SOUTHEAST, NORTHWEST]],
    ['second and closing edges', [SOUTHWEST, SOUTHEAST, NORTHWEST, NORTHEAST]],
  ])('rejects a polygon whose %s cross', (edges, offsets) => {
    expect(findGeometryError(createPolygon(offsets))).toBe(
      'Shape crosses itself',
    );
  });

  test('accepts a repeated vertex', () => {
    const polygon = createPolygon([
      SOUTHWEST,
      SOUTHEAST,
      SOUTHEAST,
      NORTHEAST,
      NORTHWEST,
    ]);

    expect(findGeometryError(polygon)).toBeNull();
  });

  test('rejects two distinct vertices', () => {
    const polygon = createPolygon([SOUTHWEST, SOUTHEAST, SOUTHEAST]);

    expect(findGeometryError(polygon)).toBe('An area needs at least 3 points.');
  });

  test('accepts a hole inside its shape', () => {
    expect(findGeometryError(createRectangle(LAWN, POOL))).toBeNull();
  });

  test.each([
    ['outside its shape', [{ ...POOL, east: 200 }]],
    ['across the outline', [{ ...POOL, east: 70 }]],
    [
      'inside another hole',
      [POOL, { width: 5, height: 5, east: 20, north: 20 }],
    ],
    ['equal to another hole', [POOL, POOL]],
  ])('rejects a hole %s', (position, holes) => {
    expect(findGeometryError(createRectangle(LAWN, ...holes))).toMatch(
      /cut-out must lie inside/,
    );
  });

  test.each([
    [5_000, null],
    [5_001, 'A shape can have up to 5,000 points.'],
  ])('a circle of %d vertices gives %s', (vertexCount, expected) => {
    const circle = createPolygon(
      createStarOffsets(Array(vertexCount).fill(500)),
    );

    expect(findGeometryError(circle)).toBe(expected);
  });
});
