import { difference, intersection } from 'polyclip-ts';
import {
  calculatePerimeter,
  calculatePolygonArea,
  measureGeometry,
  roundToTenth,
  sumNumbers,
} from '../../../../backend/domain/geometry';
import { normalizeGeometry } from '../../../../backend/domain/shapeValidation';
import { doBoundsOverlap, getGeometryBounds } from './bounds';
import { createLocalFrame } from './localFrame';
import {
  addVectors,
  getDirection,
  getPerpendicular,
  scaleVector,
  subtractVectors,
} from './vectors';

const DEGENERATE_CORNER_SQUARE_FEET = 0.001;
const MINIMUM_PIECE_SQUARE_FEET = 0.5;
const SLIVER_WIDTH_FEET = 2;

export class ClippingError extends Error {}

/** polyclip-ts throws on some edges that almost coincide. */
const runClipping = (operation, ...operands) => {
  try {
    return operation(...operands);
  } catch (error) {
    throw new ClippingError(error.message);
  }
};

/** Clipping along an almost coincident edge leaves spikes without width, which count as self-intersections. */
const removeDegenerateCorners = ring => {
  const { convertToFeet } = createLocalFrame(ring[0]);
  const vertices = ring.slice(0, -1);
  const isDegenerate = (vertex, index) => {
    const [first, second] = [vertices.length - 1, 1].map(offset =>
      subtractVectors(
        convertToFeet(vertices[(index + offset) % vertices.length]),
        convertToFeet(vertex),
      ),
    );
    return (
      Math.abs(first[0] * second[1] - first[1] * second[0]) / 2 <
      DEGENERATE_CORNER_SQUARE_FEET
    );
  };
  let index = vertices.findIndex(isDegenerate);
  while (index !== -1) {
    vertices.splice(index, 1);
    index = vertices.findIndex(isDegenerate);
  }
  return vertices;
};

/** Converts a clipping result to Polygons, largest first. */
const convertToPieces = multiPolygon =>
  multiPolygon
    .filter(rings => calculatePolygonArea(rings) >= MINIMUM_PIECE_SQUARE_FEET)
    .map(rings =>
      normalizeGeometry({
        type: 'Polygon',
        coordinates: rings
          .map(removeDegenerateCorners)
          .filter(ring => ring.length >= 3),
      }),
    )
    .sort((first, second) => measureGeometry(second) - measureGeometry(first));

const getNearbyCoordinates = (polygon, otherPolygons) =>
  otherPolygons
    .filter(other =>
      doBoundsOverlap(getGeometryBounds(polygon), getGeometryBounds(other)),
    )
    .map(other => other.coordinates);

/** Returns the square feet of `polygon` that `otherPolygons` cover. */
export const calculateOverlapArea = (polygon, otherPolygons) => {
  const nearbyCoordinates = getNearbyCoordinates(polygon, otherPolygons);
  return nearbyCoordinates.length === 0
    ? 0
    : roundToTenth(
        sumNumbers(
          runClipping(intersection, polygon.coordinates, nearbyCoordinates).map(
            calculatePolygonArea,
          ),
        ),
      );
};

/** Returns what remains of `polygon`, largest piece first. An enclosed cutter becomes a hole. */
export const subtractPolygons = (polygon, cutters) => {
  const nearbyCoordinates = getNearbyCoordinates(polygon, cutters);
  return nearbyCoordinates.length === 0
    ? [polygon]
    : convertToPieces(
        runClipping(difference, polygon.coordinates, ...nearbyCoordinates),
      );
};

/** Returns the rings of a polygon that covers everything of `polygon` on the left of `path`. */
const buildLeftSide = (polygon, path) => {
  const { convertToFeet, convertToPosition } = createLocalFrame(path[0]);
  const points = path.map(convertToFeet);
  const [start, end] = [points[0], points[points.length - 1]];
  const distances = [
    ...points,
    ...polygon.coordinates[0].map(convertToFeet),
  ].map(point => Math.hypot(...point));
  const extension = scaleVector(
    getDirection(start, end),
    2 * Math.max(...distances),
  );
  const extendedStart = subtractVectors(start, extension);
  const extendedEnd = addVectors(end, extension);
  const farCorners = [extendedEnd, extendedStart].map(point =>
    addVectors(point, getPerpendicular(extension)),
  );
  return [
    [extendedStart, ...points, extendedEnd, ...farCorners].map(
      convertToPosition,
    ),
  ];
};

/** Returns the pieces on both sides of `path`, largest first. The path's ends are extended past the polygon. */
export const splitPolygon = (polygon, path) => {
  const leftSide = buildLeftSide(polygon, path);
  return convertToPieces([
    ...runClipping(intersection, polygon.coordinates, leftSide),
    ...runClipping(difference, polygon.coordinates, leftSide),
  ]);
};

export const isSliver = ({ coordinates }) =>
  (2 * calculatePolygonArea(coordinates)) / calculatePerimeter(coordinates) <
  SLIVER_WIDTH_FEET;
