import { formatNumber } from './formatting.js';
import {
  getBounds,
  getPaths,
  isSamePosition,
  measureGeometry,
} from './geometry.js';
import {
  findInteriorPosition,
  findTouchingBounds,
  hasCrossingSegments,
  hasSelfIntersection,
  isInsideRing,
} from './intersections.js';
import { LIMITS } from './limits.js';
import { ValidationError } from './ValidationError.js';

export const SELF_INTERSECTION_MESSAGE = 'Shape crosses itself';

const MAXIMUM_SPAN_DEGREES = 1;

export const removeRepeatedPositions = path =>
  path.filter(
    (position, index) =>
      index === 0 || !isSamePosition(position, path[index - 1]),
  );

const normalizePath = path =>
  removeRepeatedPositions(path.map(([lng, lat]) => [lng, lat]));

/** Removes altitudes and repeated vertices, and closes every ring. */
export const normalizeGeometry = ({ type, coordinates }) => ({
  type,
  coordinates:
    type === 'Polygon'
      ? coordinates.map(ring => normalizePath([...ring, ...ring.slice(0, 1)]))
      : normalizePath(coordinates),
});

const hasMisplacedHole = ([outerRing, ...holes]) => {
  const entries = holes.map(ring => ({
    ring,
    bounds: getBounds(ring),
    interiorPosition: findInteriorPosition(ring),
  }));
  for (const [first, second] of findTouchingBounds(entries)) {
    if (
      isInsideRing(first.interiorPosition, second.ring) ||
      isInsideRing(second.interiorPosition, first.ring)
    ) {
      return true;
    }
  }
  return entries.some(
    entry => !isInsideRing(entry.interiorPosition, outerRing),
  );
};

const findExtentError = vertices => {
  if (vertices.length > LIMITS.verticesPerShape) {
    return `A shape can have up to ${formatNumber(LIMITS.verticesPerShape)} points.`;
  }
  const { west, south, east, north } = getBounds(vertices);
  if (west < -180 || east > 180 || south < -85 || north > 85) {
    return 'This shape is off the map.';
  }
  return Math.max(east - west, north - south) > MAXIMUM_SPAN_DEGREES
    ? 'This shape is too large for one property.'
    : null;
};

const findPolygonError = rings => {
  if (rings.some(ring => ring.length < 4)) {
    return 'An area needs at least 3 points.';
  }
  if (
    rings.some(ring => hasSelfIntersection(ring.slice(1), { isClosed: true }))
  ) {
    return SELF_INTERSECTION_MESSAGE;
  }
  return rings.length > 1 &&
    (hasCrossingSegments(rings) || hasMisplacedHole(rings))
    ? 'A cut-out must lie inside its shape, clear of other cut-outs.'
    : null;
};

/** Returns why a normalized geometry cannot be saved, or null if it can. */
export const findGeometryError = geometry => {
  const paths = getPaths(geometry);
  if (geometry.type === 'LineString') {
    return paths[0].length < 2
      ? 'A line needs at least 2 points.'
      : findExtentError(paths[0]);
  }
  return (
    findExtentError(paths.flatMap(ring => ring.slice(1))) ??
    findPolygonError(paths) ??
    (measureGeometry(geometry) > 0 ? null : 'This shape has no area.')
  );
};

/** Returns the normalized geometry, or throws a ValidationError on `field`. */
export const validateGeometry = (geometry, field) => {
  const normalizedGeometry = normalizeGeometry(geometry);
  const message = findGeometryError(normalizedGeometry);
  if (message) {
    throw new ValidationError(field, message);
  }
  return normalizedGeometry;
};
