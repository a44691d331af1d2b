const EARTH_RADIUS_METERS = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Converts `[lng, lat]` to Web Mercator `[x, y]`, with y pointing north. */
export const projectToMercator = ([lng, lat]) => [
  EARTH_RADIUS_METERS * lng * RADIANS_PER_DEGREE,
  EARTH_RADIUS_METERS * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
];

export const unprojectFromMercator = ([x, y]) => [
  x / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE,
  Math.atan(Math.sinh(y / EARTH_RADIUS_METERS)) / RADIANS_PER_DEGREE,
];

/** Returns ground meters per Mercator unit, within 0.7% (spherical). */
export const getMercatorScale = lat => Math.cos(lat * RADIANS_PER_DEGREE);
