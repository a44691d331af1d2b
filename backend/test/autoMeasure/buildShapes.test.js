import { describe, expect, test } from 'vitest';
import { getSegments } from '../../domain/geometry.js';
import { buildShapes } from '../../imagery/polygons/buildShapes.js';
import {
  BED,
  BUILDING,
  CANOPY,
  CLASS_NAMES,
  HARDSCAPE,
  ROAD,
  SOIL,
  TURF,
  UNKNOWN,
  WATER,
} from '../../imagery/segmentation/landCover.js';
import {
  createBox,
  createCircle,
  createSegmentation,
  paintClasses,
  rotateRing,
  sumPolygonAreas,
} from './support/scenes.js';

/** 160 × 160 pixels: 25,600. */
const LOT = [createBox(20, 20, 180, 180)];

const buildLawnShapes = (layers, { boundary = LOT, getConfidence } = {}) =>
  buildShapes(
    createSegmentation(paintClasses(200, TURF, layers), getConfidence),
    boundary,
  );

const findShape = (shapes, classId) =>
  shapes.find(shape => shape.classId === classId);

const listLabels = shapes =>
  shapes.map(shape => CLASS_NAMES[shape.classId]).sort();

const sumClassArea = (shapes, classId) =>
  sumPolygonAreas(
    shapes.filter(shape => shape.classId === classId).map(shape => shape.rings),
  );

const listCornerDegrees = ring => {
  const headings = getSegments(ring).map(([start, end]) =>
    Math.atan2(end[1] - start[1], end[0] - start[0]),
  );
  return headings.map((heading, index) =>
    Math.round(
      (Math.acos(Math.cos(heading - headings.at(index - 1))) * 180) / Math.PI,
    ),
  );
};

describe('ground', () => {
  test('fills a lot of lawn with one shape of four corners', () => {
    expect(buildLawnShapes([])).toMatchObject([{ classId: TURF, rings: LOT }]);
  });

  test('cuts a pool out of the lawn as a hole', () => {
    const shapes = buildLawnShapes([[WATER, createBox(60, 60, 100, 80)]]);

    expect(
      findShape(shapes, TURF).rings.map(ring => sumPolygonAreas([[ring]])),
    ).toEqual([25_600, 800]);
  });

  test('counts road inside the boundary as hardscape', () => {
    const shapes = buildLawnShapes([[ROAD, createBox(0, 150, 200, 200)]]);

    expect(sumClassArea(shapes, HARDSCAPE)).toBeCloseTo(4_800);
  });

  test('keeps a walk that is 0.9 m wide', () => {
    const shapes = buildLawnShapes([[HARDSCAPE, createBox(100, 0, 103, 200)]]);

    expect(sumClassArea(shapes, HARDSCAPE)).toBeCloseTo(480);
  });

  test('merges a speck into the lawn', () => {
    expect(
      listLabels(buildLawnShapes([[BED, createBox(90, 90, 93, 93)]])),
    ).toEqual(['turf']);
  });

  test("draws no sliver of the neighbor's driveway", () => {
    expect(
      listLabels(buildLawnShapes([[HARDSCAPE, createBox(0, 0, 21, 200)]])),
    ).toEqual(['turf']);
  });

  test('outlines a round bed 12 m across with at most 20 vertices', () => {
    const shapes = buildLawnShapes([[BED, createCircle(100, 100, 20)]]);

    expect(findShape(shapes, BED).rings[0].length - 1).toBeLessThanOrEqual(20);
  });

  test('keeps the area of a round bed within 5%', () => {
    const shapes = buildLawnShapes([[BED, createCircle(100, 100, 10)]]);

    expect(sumClassArea(shapes, BED) / 314).toBeCloseTo(1, 1);
  });

  test('draws nothing on bare soil', () => {
    expect(buildLawnShapes([[SOIL, createBox(0, 0, 200, 200)]])).toEqual([]);
  });

  test('draws nothing where there is no imagery', () => {
    const shapes = buildLawnShapes([[UNKNOWN, createBox(100, 0, 200, 200)]]);

    expect(sumClassArea(shapes, TURF) / 12_800).toBeCloseTo(1, 1);
  });

  test('leaves out a hole in the boundary', () => {
    const shapes = buildLawnShapes([], {
      boundary: [...LOT, createBox(50, 50, 90, 90)],
    });

    expect(sumClassArea(shapes, TURF)).toBeCloseTo(24_000);
  });
});

describe('buildings', () => {
  const L_SHAPE = [
    [60, 70],
    [140, 70],
    [140, 100],
    [95, 100],
    [95, 135],
    [60, 135],
    [60, 70],
  ];

  test.each([0, 17, 45, 71])(
    'gives an L-shaped roof at %i degrees six right angles',
    degrees => {
      const shapes = buildLawnShapes([
        [BUILDING, rotateRing(L_SHAPE, degrees, [100, 100])],
      ]);

      expect(listCornerDegrees(findShape(shapes, BUILDING).rings[0])).toEqual([
        90, 90, 90, 90, 90, 90,
      ]);
    },
  );

  test('keeps the area of a squared roof within 5%', () => {
    const shapes = buildLawnShapes([
      [BUILDING, rotateRing(L_SHAPE, 17, [100, 100])],
    ]);

    expect(sumClassArea(shapes, BUILDING) / 3_625).toBeCloseTo(1, 1);
  });

  test('completes a corner that a tree hides', () => {
    const shapes = buildLawnShapes([
      [BUILDING, createBox(60, 70, 120, 110)],
      [CANOPY, createCircle(122, 112, 12)],
    ]);

    expect(sumClassArea(shapes, BUILDING)).toBeCloseTo(2_400);
  });

  test('keeps a courtyard as a hole', () => {
    const shapes = buildLawnShapes([
      [BUILDING, createBox(50, 50, 150, 150)],
      [HARDSCAPE, createBox(80, 80, 120, 120)],
    ]);

    expect(sumClassArea(shapes, BUILDING)).toBeCloseTo(8_400);
  });
});

describe('trees', () => {
  const LONE_TREE = [CANOPY, createCircle(100, 100, 20)];

  test('assumes turf under a lone tree in a lawn', () => {
    expect(sumClassArea(buildLawnShapes([LONE_TREE]), TURF)).toBeCloseTo(
      25_600,
    );
  });

  test('assumes hardscape under a lone tree in a parking lot', () => {
    const shapes = buildLawnShapes([
      [HARDSCAPE, createBox(0, 0, 200, 200)],
      LONE_TREE,
    ]);

    expect(sumClassArea(shapes, HARDSCAPE)).toBeCloseTo(25_600);
  });

  test('returns the crown as a separate shape', () => {
    expect(listLabels(buildLawnShapes([LONE_TREE]))).toEqual([
      'canopy',
      'turf',
    ]);
  });

  test('reports the fraction of turf that is under the crown', () => {
    expect(
      findShape(buildLawnShapes([LONE_TREE]), TURF).canopyFraction,
    ).toBeCloseTo(0.049, 3);
  });

  test('assumes no turf under woodland', () => {
    const shapes = buildLawnShapes([[CANOPY, createBox(100, 0, 200, 200)]]);

    expect(sumClassArea(shapes, TURF)).toBeCloseTo(12_800);
  });

  test('does not count a small opening in woodland as lawn', () => {
    const shapes = buildLawnShapes([
      [CANOPY, createBox(0, 0, 200, 200)],
      [TURF, createCircle(100, 100, 10)],
    ]);

    expect(listLabels(shapes)).toEqual(['canopy']);
  });

  test("does not spread a bed from a crown's fringe under the tree", () => {
    const shapes = buildLawnShapes([
      [BED, createBox(76, 80, 80, 120)],
      [CANOPY, createBox(80, 80, 120, 120)],
    ]);

    expect(sumClassArea(shapes, BED)).toBeCloseTo(160);
  });

  test('returns only canopy for a wooded lot', () => {
    expect(
      listLabels(buildLawnShapes([[CANOPY, createBox(0, 0, 200, 200)]])),
    ).toEqual(['canopy']);
  });
});

test('marks only the shape that the model is unsure of', () => {
  const shapes = buildLawnShapes([[BED, createBox(60, 60, 100, 80)]], {
    getConfidence: classId => (classId === BED ? 0.4 : 0.9),
  });

  expect(listLabels(shapes.filter(shape => shape.needsReview))).toEqual([
    'bed',
  ]);
});

test('splits a lawn that has more vertices than a shape can hold', () => {
  const beds = Array.from({ length: 36 * 36 }, (_, index) => {
    const [x, y] = [index % 36, Math.floor(index / 36)].map(
      cell => 10 + cell * 14,
    );
    return [BED, createBox(x, y, x + 8, y + 8)];
  });

  const shapes = buildShapes(
    createSegmentation(paintClasses(520, TURF, beds)),
    [createBox(0, 0, 520, 520)],
  );

  expect(shapes.filter(shape => shape.classId === TURF)).toHaveLength(2);
});
