import fc from 'fast-check';
import { union } from 'polyclip-ts';
import { beforeAll, expect, test } from 'vitest';
import { getSegments } from '../../domain/geometry.js';
import { isInsideRing } from '../../domain/intersections.js';
import { findGeometryError } from '../../domain/shapeValidation.js';
import {
  convertGeometryToRings,
  convertRingsToGeometry,
  createImageFrame,
} from '../../imagery/lot/imageFrame.js';
import { buildFeatures } from '../../imagery/polygons/buildFeatures.js';
import { buildShapes } from '../../imagery/polygons/buildShapes.js';
import { calculateSegmentDistance } from '../../imagery/polygons/planarGeometry.js';
import {
  CANOPY,
  CLASS_COUNT,
  TURF,
} from '../../imagery/segmentation/landCover.js';
import {
  createBox,
  createCircle,
  createSegmentation,
  paintClasses,
  rotateRing,
  sumPolygonAreas,
} from './support/scenes.js';

const SIZE = 96;
const FRAME = createImageFrame([[-83, 40]], 14);

/** Passes through GeoJSON as a request's boundary does, with its rounding errors. */
const createBoundary = angle =>
  convertGeometryToRings(
    FRAME,
    convertRingsToGeometry(FRAME, [
      rotateRing(createBox(14, 18, 82, 78), angle, [48, 48]),
    ]),
  );

const position = fc.integer({ min: 0, max: SIZE });
const length = fc.integer({ min: 1, max: 40 });
const degrees = fc.oneof(
  fc.constantFrom(0, 45),
  fc.integer({ min: 0, max: 89 }),
);
const box = fc
  .tuple(position, position, length, length, degrees)
  .map(([x, y, width, height, angle]) =>
    rotateRing(createBox(x, y, x + width, y + height), angle, [x, y]),
  );
const circle = fc
  .tuple(position, position, length)
  .map(([x, y, diameter]) => createCircle(x, y, diameter / 2));
const lot = fc.record({
  layers: fc.array(fc.tuple(fc.nat(CLASS_COUNT - 1), fc.oneof(box, circle)), {
    minLength: 30,
    maxLength: 60,
  }),
  boundary: degrees.map(createBoundary),
});

let results;

beforeAll(() => {
  results = fc
    .sample(fc.noBias(lot), { seed: 11, numRuns: 60 })
    .map(({ layers, boundary }) => {
      const shapes = buildShapes(
        createSegmentation(paintClasses(SIZE, TURF, layers)),
        boundary,
      );
      return { boundary, shapes, features: buildFeatures(FRAME, shapes) };
    });
});

test('every shape passes the validation of a saved measurement', () => {
  const errors = results.flatMap(({ features }) =>
    features.map(feature => findGeometryError(feature.geometry)),
  );

  expect(new Set(errors)).toEqual(new Set([null]));
});

test('no two ground or building shapes overlap', () => {
  const overlaps = results.map(({ shapes }) => {
    const polygons = shapes
      .filter(shape => shape.classId !== CANOPY)
      .map(shape => shape.rings);
    return sumPolygonAreas(polygons) - sumPolygonAreas(union(...polygons));
  });

  expect(Math.max(...overlaps)).toBeCloseTo(0);
});

test('no shape leaves the boundary', () => {
  const outsideDistances = results.flatMap(({ shapes, boundary: [ring] }) =>
    shapes
      .flatMap(shape => shape.rings[0])
      .filter(point => !isInsideRing(point, ring))
      .map(point =>
        Math.min(
          ...getSegments(ring).map(segment =>
            calculateSegmentDistance(point, ...segment),
          ),
        ),
      ),
  );

  expect(Math.max(...outsideDistances)).toBeCloseTo(0);
});

test('no shape is smaller than 15 square feet', () => {
  const values = results.flatMap(({ features }) =>
    features.map(feature => feature.properties.value),
  );

  expect(Math.min(...values)).toBeGreaterThan(15);
});
