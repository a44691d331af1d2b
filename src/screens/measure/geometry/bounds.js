import { getBounds, getPaths } from '../../../../backend/domain/geometry';

/** Caches `calculate(geometry)` by object identity; geometries are never mutated. */
export const memoizeByGeometry = calculate => {
  const resultByGeometry = new WeakMap();
  return geometry => {
    if (!resultByGeometry.has(geometry)) {
      resultByGeometry.set(geometry, calculate(geometry));
    }
    return resultByGeometry.get(geometry);
  };
};

export const getGeometryBounds = memoizeByGeometry(geometry =>
  getBounds(getPaths(geometry)[0]),
);

export const doBoundsOverlap = (first, second) =>
  first.west <= second.east &&
  second.west <= first.east &&
  first.south <= second.north &&
  second.south <= first.north;

export const getBoundsCenter = ({ west, south, east, north }) => [
  (west + east) / 2,
  (south + north) / 2,
];
