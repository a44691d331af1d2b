import { difference, intersection } from 'polyclip-ts';
import { getSegments } from '../../domain/geometry.js';
import { isInsideRing } from '../../domain/intersections.js';
import {
  calculatePlanarArea,
  calculatePlanarLength,
  calculateSegmentDistance,
  convertMetersToPixels,
  convertSquareMetersToPixels,
  getExtent,
  hasExtentOverlap,
} from './planarGeometry.js';

const MINIMUM_AREA = convertSquareMetersToPixels(1.5);
const MINIMUM_MEAN_WIDTH = convertMetersToPixels(0.35);

/** In pixels; about a millimeter. */
const SPIKE_WIDTH = 0.003;

/** Tests whether the path runs straight through `point`, or doubles back at it. */
const isDegenerateVertex = (previous, point, next) =>
  Math.min(
    calculateSegmentDistance(point, previous, next),
    calculateSegmentDistance(previous, point, next),
    calculateSegmentDistance(next, previous, point),
  ) < SPIKE_WIDTH;

/** Clipping along a nearly coincident edge leaves a spike of no width. */
const removeSpikes = ring => {
  const points = ring.slice(0, -1);
  const findDegenerateIndex = () =>
    points.findIndex((point, index) =>
      isDegenerateVertex(
        points.at(index - 1),
        point,
        points[(index + 1) % points.length],
      ),
    );
  for (
    let index = findDegenerateIndex();
    index !== -1;
    index = findDegenerateIndex()
  ) {
    points.splice(index, 1);
  }
  return [...points, ...points.slice(0, 1)];
};

const isSliver = ring => {
  const area = calculatePlanarArea(ring);
  return (
    area < MINIMUM_AREA ||
    (2 * area) / calculatePlanarLength(ring) < MINIMUM_MEAN_WIDTH
  );
};

/** A quick, conservative test that spares most shapes of a large lot a clip. */
const isExtentInside = (extent, boundary) =>
  !boundary
    .flatMap(getSegments)
    .some(segment => hasExtentOverlap(getExtent(segment), extent)) &&
  boundary.filter(ring => isInsideRing([extent.left, extent.top], ring))
    .length %
    2 ===
    1;

/** Returns the parts of `rings` inside `boundary` and outside `obstacles`, less slivers. */
export const clipPolygon = (rings, boundary, obstacles = []) => {
  const extent = getExtent(rings[0]);
  const nearObstacles = obstacles.filter(([outline]) =>
    hasExtentOverlap(getExtent(outline), extent),
  );
  const insideParts = isExtentInside(extent, boundary)
    ? [rings]
    : intersection(rings, boundary);
  const parts =
    nearObstacles.length > 0
      ? difference(insideParts, ...nearObstacles)
      : insideParts;
  return parts
    .map(part => part.map(removeSpikes))
    .filter(([outline]) => !isSliver(outline))
    .map(part => part.filter(ring => ring.length > 0));
};
