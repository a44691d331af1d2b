import { feature } from 'topojson-client';
import { topology } from 'topojson-server';
import { isSamePosition } from '../../domain/geometry.js';
import { isInsideRing } from '../../domain/intersections.js';
import { calculateSegmentDistance, getExtent } from './planarGeometry.js';

const CELL_SIZE = 16;

/** Least distance in pixels between a new segment and any other vertex. */
const MINIMUM_CLEARANCE = 0.3;

/** Returns a function that lists the `points` in the grid cells of an extent. */
const createPointIndex = points => {
  const getCell = position => Math.floor(position / CELL_SIZE);
  const rows = [];
  for (const point of points) {
    const row = (rows[getCell(point[1])] ??= []);
    (row[getCell(point[0])] ??= []).push(point);
  }
  return ({ left, top, right, bottom }) =>
    rows
      .slice(getCell(top), getCell(bottom) + 1)
      .flatMap(row => row.slice(getCell(left), getCell(right) + 1).flat());
};

const findFarthestPoint = path => {
  const farthest = { index: 1, distance: 0 };
  for (let index = 1; index < path.length - 1; index += 1) {
    const distance = calculateSegmentDistance(
      path[index],
      path[0],
      path.at(-1),
    );
    if (distance > farthest.distance) {
      farthest.index = index;
      farthest.distance = distance;
    }
  }
  return farthest;
};

const getEndpointKey = path =>
  [path[0], path.at(-1)].map(String).sort().join(' ');

/**
 * Douglas-Peucker with Saalfeld's condition: a segment replaces a path only if
 * no other vertex lies between the two, so no edge ever crosses another.
 */
const simplifyArcs = (arcs, tolerance) => {
  const findPoints = createPointIndex(arcs.flat());
  const removedPoints = new Set();
  // Two paths with the same ends must not both become one segment.
  const segmentKeys = new Set(
    arcs.flatMap(arc => [arc.slice(0, 2), arc.slice(-2)]).map(getEndpointKey),
  );

  const hasObstruction = path => {
    const [start, end] = [path[0], path.at(-1)];
    const ownPoints = new Set(path);
    return findPoints(getExtent(path)).some(point => {
      if (ownPoints.has(point) || removedPoints.has(point)) {
        return false;
      }
      const distance = calculateSegmentDistance(point, start, end);
      return (
        distance <= tolerance &&
        !isSamePosition(point, start) &&
        !isSamePosition(point, end) &&
        (distance < MINIMUM_CLEARANCE || isInsideRing(point, [...path, start]))
      );
    });
  };

  const simplifyPath = path => {
    if (path.length === 2) {
      return path;
    }
    const { index, distance } = findFarthestPoint(path);
    if (
      distance <= tolerance &&
      !isSamePosition(path[0], path.at(-1)) &&
      !segmentKeys.has(getEndpointKey(path)) &&
      !hasObstruction(path)
    ) {
      segmentKeys.add(getEndpointKey(path));
      path.slice(1, -1).forEach(point => removedPoints.add(point));
      return [path[0], path.at(-1)];
    }
    return [
      ...simplifyPath(path.slice(0, index + 1)),
      ...simplifyPath(path.slice(index)).slice(1),
    ];
  };

  return arcs.map(simplifyPath);
};

/**
 * Simplifies traced polygons together: a common border is simplified once, and
 * the results stay valid and free of overlaps.
 *
 * @param {number} tolerance The farthest that an outline moves, in pixels.
 */
export const simplifyPolygons = (polygons, tolerance) => {
  const mesh = topology({
    polygons: { type: 'MultiPolygon', coordinates: polygons },
  });
  const arcs = simplifyArcs(mesh.arcs, tolerance);
  return feature({ ...mesh, arcs }, mesh.objects.polygons).geometry.coordinates;
};
