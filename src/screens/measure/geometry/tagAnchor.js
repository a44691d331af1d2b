import {
  calculatePathLength,
  getSegments,
} from '../../../../backend/domain/geometry';
import {
  findInteriorPosition,
  isInsidePolygon,
} from '../../../../backend/domain/intersections';
import { memoizeByObject } from '../../../utils/memoizeByObject';
import { getBoundsCenter, getGeometryBounds } from './bounds';
import { createLocalFrame } from './localFrame';
import {
  findClosestPointOnSegment,
  findMinimum,
  getPlanarDistance,
  interpolatePoints,
} from './vectors';

const GRID_FRACTIONS = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];
// Among equally clear positions, this prefers the one nearest to the center.
const CENTER_DISTANCE_WEIGHT = 0.01;

const listGridPositions = ({ west, south, east, north }) =>
  GRID_FRACTIONS.flatMap(column =>
    GRID_FRACTIONS.map(row => [
      west + (east - west) * column,
      south + (north - south) * row,
    ]),
  );

const findAreaAnchor = polygon => {
  const rings = polygon.coordinates;
  const bounds = getGeometryBounds(polygon);
  const { convertToFeet } = createLocalFrame(getBoundsCenter(bounds));
  const segments = rings.flatMap(ring => getSegments(ring.map(convertToFeet)));

  const createAnchor = position => {
    const point = convertToFeet(position);
    const distances = segments.map(segment =>
      getPlanarDistance(point, findClosestPointOnSegment(point, segment)),
    );
    return { position, clearanceFeet: Math.min(...distances) };
  };

  const candidates = listGridPositions(bounds).filter(position =>
    isInsidePolygon(position, rings),
  );
  return (
    findMinimum(
      candidates.map(createAnchor),
      ({ position, clearanceFeet }) =>
        CENTER_DISTANCE_WEIGHT * Math.hypot(...convertToFeet(position)) -
        clearanceFeet,
    ) ?? createAnchor(findInteriorPosition(rings[0]))
  );
};

const findLineAnchor = ({ coordinates }) => {
  const segments = getSegments(coordinates);
  return {
    position: interpolatePoints(
      ...segments[Math.floor(segments.length / 2)],
      0.5,
    ),
    clearanceFeet: calculatePathLength(coordinates) / 8,
  };
};

/** Returns `{ position, clearanceFeet }`: where a shape's tag goes, and the room around it. */
export const getTagAnchor = memoizeByObject(geometry =>
  geometry.type === 'Polygon'
    ? findAreaAnchor(geometry)
    : findLineAnchor(geometry),
);
