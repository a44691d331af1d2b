// WGS84 at 40°N.
const FEET_PER_DEGREE = { east: 280_163.57, north: 364_286.85 };

export const ORIGIN = [-83, 40];

/** Converts feet east and north of 40°N 83°W to a position. */
export const convertOffset = ([east, north]) => [
  ORIGIN[0] + east / FEET_PER_DEGREE.east,
  ORIGIN[1] + north / FEET_PER_DEGREE.north,
];

export const getCorners = ({
  west = 0,
  south = 0,
  width = 100,
  height = 100,
} = {}) => [
  [west, south],
  [west + width, south],
  [west + width, south + height],
  [west, south + height],
];

/** Each ring is a list of offsets in feet; the first is the outer one. */
export const createPolygon = (...rings) => ({
  type: 'Polygon',
  coordinates: rings.map(ring => [...ring, ring[0]].map(convertOffset)),
});

export const createLine = offsets => ({
  type: 'LineString',
  coordinates: offsets.map(convertOffset),
});

/** Defaults to a 100-foot square whose southwest corner is the origin. */
export const createBox = sides => createPolygon(getCorners(sides));
