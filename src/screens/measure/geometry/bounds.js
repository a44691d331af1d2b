import { getBounds, getPaths } from '../../../../backend/domain/geometry';
import { memoizeByObject } from '../../../utils/memoizeByObject';

export const getGeometryBounds = memoizeByObject(geometry =>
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
