import { range } from 'es-toolkit';
import {
  createCircle,
  createStroke,
  divideSegment,
  getAngle,
  movePoint,
} from '../rings.js';
import { createFrame } from './createSite.js';
import { addCar } from './fixtures.js';
import {
  ASPHALT,
  CONCRETE,
  createPaint,
  CURB,
  JOINT,
  VERGE,
} from './materials.js';

// The layout is a straight grid, in meters, which bendGrid then curves.
export const OAK_RIDGE_Y = -15;
export const MAPLE_Y = 85;
export const BIRCH_X = 0;
export const CUL_DE_SAC_CENTER = [80, -90];
export const RIGHT_OF_WAY_HALF_WIDTH = 8.5;
export const CUL_DE_SAC_WIDENING = 8;

const BEND_RADIUS = 900;
const CORNER_OFFSET = 9.2;
const TAR = createPaint([72, 72, 76], 'road');

const STREETS = [
  [
    [-200, OAK_RIDGE_Y],
    [200, OAK_RIDGE_Y],
  ],
  [
    [-210, MAPLE_Y],
    [210, MAPLE_Y],
  ],
  [
    [BIRCH_X, OAK_RIDGE_Y],
    [BIRCH_X, MAPLE_Y],
  ],
  [[CUL_DE_SAC_CENTER[0], OAK_RIDGE_Y], CUL_DE_SAC_CENTER],
];

// Each starts at a junction and points along the side street.
const JUNCTIONS = [STREETS[2], STREETS[2].toReversed(), STREETS[3]];

/** Curves the grid around a point far to the south. */
export const bendGrid = ([x, y]) =>
  movePoint([0, BEND_RADIUS], x / BEND_RADIUS - Math.PI / 2, BEND_RADIUS - y);

const createCornerFillet = halfWidth => [
  [0, 0],
  [0, CORNER_OFFSET],
  ...range(9).map(step =>
    movePoint(
      [CORNER_OFFSET, CORNER_OFFSET],
      Math.PI * (1 + step / 16),
      CORNER_OFFSET - halfWidth,
    ),
  ),
  [CORNER_OFFSET, 0],
];

/** Paints every street out to `halfWidth` from its center line. */
const addLayer = (site, halfWidth, material) => {
  for (const [start, end] of STREETS) {
    site.addSurface(
      createStroke(divideSegment(start, end, 8), 2 * halfWidth),
      material,
    );
  }
  for (const [origin, target] of JUNCTIONS) {
    for (const direction of [-1, 1]) {
      site.addSurface(
        createCornerFillet(halfWidth).map(
          createFrame(origin, target, direction),
        ),
        material,
      );
    }
  }
  site.addSurface(
    createCircle(CUL_DE_SAC_CENTER, halfWidth + CUL_DE_SAC_WIDENING, 48),
    material,
  );
};

const addSidewalkJoints = (site, [start, end]) => {
  const angle = getAngle(start, end) + Math.PI / 2;
  for (const point of divideSegment(start, end, 1.6)) {
    const path = [-8.2, 8.2].map(distance => movePoint(point, angle, distance));
    site.addSurface(createStroke(path, 0.06), JOINT, 0.7);
  }
};

const addWear = (site, random, [start, end]) => {
  const angle = getAngle(start, end);
  const moveSideways = (point, distance) =>
    movePoint(point, angle + Math.PI / 2, distance);
  const addLine = (offset, width, opacity) =>
    site.addSurface(
      createStroke(
        divideSegment(start, end, 8).map(point => moveSideways(point, offset)),
        width,
      ),
      TAR,
      opacity,
    );
  addLine(0, 0.1, 0.25);
  [-1.8, 1.8].forEach(offset =>
    [0.6, 1.2, 1.9].forEach(width => addLine(offset, width, 0.035)),
  );

  for (const point of divideSegment(start, end, 9).slice(2, -2)) {
    if (random.nextBoolean(0.45)) {
      const crack = divideSegment(
        moveSideways(point, -4.2),
        moveSideways(point, random.nextBetween(0, 4.2)),
        0.7,
      ).map(vertex =>
        movePoint(vertex, angle, random.nextBetween(-0.18, 0.18)),
      );
      site.addSurface(createStroke(crack, 0.09), TAR, 0.45);
    } else if (random.nextBoolean(0.2)) {
      site.addSurface(createCircle(moveSideways(point, 0.8), 0.42), TAR, 0.8);
    } else if (random.nextBoolean(0.22)) {
      const side = random.pickItem([1, -1]);
      addCar(
        site,
        random,
        moveSideways(point, side * 3.1),
        side > 0 ? angle : angle + Math.PI,
      );
    }
  }
};

export const addStreets = (site, random) => {
  addLayer(site, RIGHT_OF_WAY_HALF_WIDTH, CONCRETE);
  STREETS.forEach(street => addSidewalkJoints(site, street));
  addLayer(site, 7, VERGE);
  addLayer(site, 4.8, CURB);
  addLayer(site, 4.3, ASPHALT);
  STREETS.forEach(street => addWear(site, random, street));
};

const CENTER_LINE_POINTS = STREETS.flatMap(([start, end]) =>
  divideSegment(start, end, 4),
);

export const isNearStreet = ([x, y]) => {
  const getClearance = point =>
    Math.hypot(point[0] - x, point[1] - y) - RIGHT_OF_WAY_HALF_WIDTH;
  return (
    getClearance(CUL_DE_SAC_CENTER) < CUL_DE_SAC_WIDENING ||
    CENTER_LINE_POINTS.some(point => getClearance(point) < 2)
  );
};
