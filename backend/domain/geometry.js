import { getAreaOfPolygon, getPreciseDistance } from 'geolib';
import { METERS_PER_FOOT } from './units.js';

const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
const DISTANCE_ACCURACY_METERS = 1e-6;

/** @typedef {[number, number]} Position Longitude, then latitude. */

export const sumNumbers = values =>
  values.reduce((sum, value) => sum + value, 0);

export const roundToTenth = value => Math.round(value * 10) / 10;

export const isSamePosition = (first, second) =>
  first[0] === second[0] && first[1] === second[1];

export const getGeometryKind = geometry =>
  geometry.type === 'Polygon' ? 'area' : 'length';

/** Returns the rings of a Polygon, or the single path of a LineString. */
export const getPaths = geometry =>
  geometry.type === 'Polygon' ? geometry.coordinates : [geometry.coordinates];

/** @returns {[Position, Position][]} */
export const getSegments = path =>
  path.slice(1).map((end, index) => [path[index], end]);

/** @param {Position[]} positions */
export const getBounds = positions => {
  const bounds = { west: 180, south: 90, east: -180, north: -90 };
  for (const [lng, lat] of positions) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
};

/** Returns the geodesic distance in feet. */
export const calculateDistance = (start, end) =>
  isSamePosition(start, end)
    ? 0
    : getPreciseDistance(start, end, DISTANCE_ACCURACY_METERS) /
      METERS_PER_FOOT;

/** Returns the geodesic length in feet. */
export const calculatePathLength = path =>
  sumNumbers(getSegments(path).map(segment => calculateDistance(...segment)));

/** Returns square feet on the WGS84 ellipsoid; geolib assumes a sphere. */
export const calculateRingArea = ring => {
  const { south, north } = getBounds(ring);
  const sine = Math.sin((((south + north) / 2) * Math.PI) / 180);
  const ellipsoidFactor =
    (1 - WGS84_ECCENTRICITY_SQUARED) /
    (1 - WGS84_ECCENTRICITY_SQUARED * sine ** 2) ** 2;
  return (getAreaOfPolygon(ring) * ellipsoidFactor) / METERS_PER_FOOT ** 2;
};

/** Returns the square feet of the outer ring less its holes. */
export const calculatePolygonArea = ([outerRing, ...holes]) =>
  calculateRingArea(outerRing) - sumNumbers(holes.map(calculateRingArea));

/** Returns the feet around the outer ring and every hole. */
export const calculatePerimeter = rings =>
  sumNumbers(rings.map(calculatePathLength));

/** Returns a measurement's `value`: square feet or feet, to one decimal. */
export const measureGeometry = geometry =>
  roundToTenth(
    geometry.type === 'Polygon'
      ? calculatePolygonArea(geometry.coordinates)
      : calculatePathLength(geometry.coordinates),
  );
