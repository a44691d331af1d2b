import { range } from 'es-toolkit';
import { getSegments } from '../../../domain/geometry.js';
import { isInsideRing } from '../../../domain/intersections.js';
import {
  createCenteredRectangle,
  createCircle,
  createRectangle,
  createStroke,
  movePoint,
  roundCorners,
} from '../rings.js';
import { createFrame } from './createSite.js';
import {
  CAR_COLORS,
  createPaint,
  SHRUB_COLORS,
  TREE_COLORS,
} from './materials.js';

const GLASS = createPaint([38, 46, 56]);
const FURNITURE = createPaint([226, 222, 212]);
const UMBRELLA_COLORS = [
  [222, 212, 188],
  [142, 82, 70],
  [58, 86, 124],
];
const SHRUB_SPACING = 1.35;

export const addTree = (site, random, center, radius) =>
  site.addPlant(center, {
    radius,
    height: radius * random.nextBetween(1.5, 1.9),
    color: random.pickItem(TREE_COLORS),
  });

export const addBed = (site, random, { name, ring, mulch }) => {
  site.addArea(name, ring, mulch);
  const colors = range(3).map(() => random.pickItem(SHRUB_COLORS));
  const [columns, rows] = [0, 1].map(axis => {
    const values = ring.map(point => point[axis]);
    const start = Math.min(...values) + 0.9;
    return range(Math.ceil((Math.max(...values) - start) / SHRUB_SPACING)).map(
      index => start + index * SHRUB_SPACING,
    );
  });
  for (const point of columns.flatMap(x => rows.map(y => [x, y]))) {
    const center = point.map(value => value + random.nextBetween(-0.3, 0.3));
    const radius = random.nextBetween(0.35, 0.8);
    const isInBed = createCircle(center, radius * 0.6, 4).every(edge =>
      isInsideRing(edge, [...ring, ring[0]]),
    );
    if (isInBed && random.nextBoolean(0.8)) {
      site.addPlant(center, {
        radius,
        height: radius * 1.5,
        color: random.pickItem(colors),
      });
    }
  }
};

/** `angle` is the direction in which the car points. */
export const addCar = (site, random, center, angle) => {
  const convertPoint = createFrame(
    center,
    movePoint(center, angle + random.nextBetween(-0.04, 0.04), 1),
  );
  const paint = createPaint(random.pickItem(CAR_COLORS));
  const cabinRear = random.pickItem([-1.55, -2.05]);
  const addPart = (rectangle, material, height) =>
    site.addBox(
      roundCorners(roundCorners(rectangle, 0.12)).map(convertPoint),
      material,
      height,
    );
  addPart(createRectangle(-0.93, -2.3, 0.93, 2.3), paint, 0.9);
  addPart(createRectangle(-0.8, cabinRear, 0.8, 1.15), GLASS, 1.2);
  addPart(createRectangle(-0.66, cabinRear + 0.45, 0.66, 0.4), paint, 1.45);
};

export const addFence = (site, closedRing, color) =>
  getSegments(closedRing).forEach(segment =>
    site.addBox(createStroke(segment, 0.2), createPaint(color), 1.4),
  );

export const addLounger = (site, center) =>
  site.addBox(createCenteredRectangle(center, 0.65, 1.8), FURNITURE, 0.4);

export const addUmbrella = (site, random, center) => {
  const color = random.pickItem(UMBRELLA_COLORS);
  const rim = createCircle(center, 1.25, 8);
  getSegments([...rim, rim[0]]).forEach((edge, index) =>
    site.addBox(
      [center, ...edge],
      createPaint(
        color.map(value => value * (0.92 + 0.1 * Math.sin(index * 0.8))),
      ),
      2.2,
    ),
  );
};
