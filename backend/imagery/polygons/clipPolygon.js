import { difference, intersection } from 'polyclip-ts';
import { getSegments } from '../../domain/geometry.js';
import { isInsideRing } from '../../domain/intersections.js';
import {
  calculatePlanarArea,
  calculatePlanarLength,
  convertMetersToPixels,
  convertSquareMetersToPixels,
  getExtent,
  hasExtentOverlap,
} from './planarGeometry.js';

const MINIMUM_AREA = convertSquareMetersToPixels(1.5);
const MINIMUM_MEAN_WIDTH = convertMetersToPixels(0.35);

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
  return parts.filter(([outline]) => !isSliver(outline));
};
