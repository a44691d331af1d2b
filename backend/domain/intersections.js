import { getBounds, getSegments } from './geometry.js';

// About 0.1 mm: a position this near a segment lies on it.
const TOLERANCE_DEGREES = 1e-9;

/**
 * Yields each pair of entries whose bounds touch, by a west-to-east sweep.
 * @template {{ bounds: ReturnType<typeof getBounds> }} Entry
 * @param {Entry[]} entries
 * @returns {Generator<[Entry, Entry]>}
 */
export function* findTouchingBounds(entries) {
  const sortedEntries = [...entries].sort(
    (first, second) => first.bounds.west - second.bounds.west,
  );
  for (let index = 0; index < sortedEntries.length; index += 1) {
    const { east, south, north } = sortedEntries[index].bounds;
    for (let next = index + 1; next < sortedEntries.length; next += 1) {
      const { bounds } = sortedEntries[next];
      if (bounds.west > east) {
        break;
      }
      if (bounds.south <= north && bounds.north >= south) {
        yield [sortedEntries[index], sortedEntries[next]];
      }
    }
  }
}

/** Returns 1 or -1 for the side of the segment's line, and 0 on the line. */
const getSide = ([start, end], position) => {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const distance =
    (deltaX * (position[1] - start[1]) - deltaY * (position[0] - start[0])) /
    Math.hypot(deltaX, deltaY);
  return Math.abs(distance) > TOLERANCE_DEGREES ? Math.sign(distance) : 0;
};

/** Returns -1 when `other` spans the segment's line and 0 when it ends on it. */
const compareEndSides = (segment, other) =>
  getSide(segment, other[0]) * getSide(segment, other[1]);

const indexSegments = path =>
  getSegments(path).map((segment, index) => ({
    segment,
    index,
    bounds: getBounds(segment),
  }));

/**
 * Tests whether two segments that are not neighbors cross or touch.
 * @param {import('./geometry.js').Position[]} vertices Without repeats and
 *   without a closing vertex.
 * @param {{ isClosed: boolean }} options `isClosed` adds the closing edge.
 */
export const hasSelfIntersection = (vertices, { isClosed }) => {
  const entries = indexSegments(
    isClosed ? [...vertices, vertices[0]] : vertices,
  );
  for (const [first, second] of findTouchingBounds(entries)) {
    const indexGap = Math.abs(first.index - second.index);
    const areNeighbors =
      indexGap === 1 || (isClosed && indexGap === entries.length - 1);
    if (
      !areNeighbors &&
      compareEndSides(first.segment, second.segment) <= 0 &&
      compareEndSides(second.segment, first.segment) <= 0
    ) {
      return true;
    }
  }
  return false;
};

/** Tests whether any two segments of `paths` cross. Touching is allowed. */
export const hasCrossingSegments = paths => {
  const entries = paths.flatMap(indexSegments);
  for (const [first, second] of findTouchingBounds(entries)) {
    if (
      compareEndSides(first.segment, second.segment) < 0 &&
      compareEndSides(second.segment, first.segment) < 0
    ) {
      return true;
    }
  }
  return false;
};

/** Returns the sorted longitudes at which a closed ring crosses `lat`. */
const findRingCrossings = (ring, lat) =>
  getSegments(ring)
    .filter(([start, end]) => start[1] > lat !== end[1] > lat)
    .map(
      ([start, end]) =>
        start[0] +
        ((lat - start[1]) / (end[1] - start[1])) * (end[0] - start[0]),
    )
    .sort((first, second) => first - second);

export const isInsideRing = ([lng, lat], ring) =>
  findRingCrossings(ring, lat).filter(crossing => crossing < lng).length % 2 ===
  1;

export const isInsidePolygon = (position, [outerRing, ...holes]) =>
  isInsideRing(position, outerRing) &&
  !holes.some(hole => isInsideRing(position, hole));

/** Returns a position inside a closed ring, concave or not. */
export const findInteriorPosition = ring => {
  const { south, north } = getBounds(ring);
  const lat = (south + north) / 2;
  const [firstCrossing, secondCrossing] = findRingCrossings(ring, lat);
  return [(firstCrossing + secondCrossing) / 2, lat];
};
