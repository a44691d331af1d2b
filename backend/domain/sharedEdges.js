import { getBounds, getSegments } from './geometry.js';
import { findTouchingBounds } from './intersections.js';

// About 1 mm.
const TOLERANCE_DEGREES = 1e-8;

const getPaddedBounds = segment => {
  const { west, south, east, north } = getBounds(segment);
  return {
    west,
    south,
    east: east + TOLERANCE_DEGREES,
    north: north + TOLERANCE_DEGREES,
  };
};

/** Returns how far along the segment `position` lies, or null if not on it. */
const findFractionAlong = ([start, end], position) => {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const [offsetX, offsetY] = [position[0] - start[0], position[1] - start[1]];
  const length = Math.hypot(deltaX, deltaY);
  const distanceAlong = (offsetX * deltaX + offsetY * deltaY) / length;
  const distanceAcross = Math.abs(offsetX * deltaY - offsetY * deltaX) / length;
  const isOnSegment =
    distanceAcross < TOLERANCE_DEGREES &&
    distanceAlong > TOLERANCE_DEGREES &&
    distanceAlong < length - TOLERANCE_DEGREES;
  return isOnSegment ? distanceAlong / length : null;
};

const collectTouchingVertices = (entry, other) => {
  for (const position of other.segment) {
    const fraction = findFractionAlong(entry.segment, position);
    if (fraction !== null) {
      entry.vertexByFraction.set(fraction, position);
    }
  }
};

/**
 * Adds to each segment the vertices of other segments that lie on it. Shapes
 * that were snapped together then have identical segments where they meet;
 * otherwise rounding leaves a gap between them.
 * @param {import('./geometry.js').Position[][]} paths
 */
export const insertTouchingVertices = paths => {
  const entriesByPath = paths.map(path =>
    getSegments(path).map(segment => ({
      segment,
      bounds: getPaddedBounds(segment),
      vertexByFraction: new Map([[1, segment[1]]]),
    })),
  );
  for (const [first, second] of findTouchingBounds(entriesByPath.flat())) {
    collectTouchingVertices(first, second);
    collectTouchingVertices(second, first);
  }
  return entriesByPath.map((entries, pathIndex) => [
    paths[pathIndex][0],
    ...entries.flatMap(({ vertexByFraction }) =>
      [...vertexByFraction]
        .sort(
          ([firstFraction], [secondFraction]) => firstFraction - secondFraction,
        )
        .map(([, position]) => position),
    ),
  ]);
};
