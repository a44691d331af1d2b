import { getBounds } from '../../backend/domain/geometry';
import {
  getMercatorScale,
  projectToMercator,
  unprojectFromMercator,
} from '../../backend/domain/mercator';
import { METERS_PER_FOOT } from '../../backend/domain/units';

/**
 * @typedef {import('../../backend/domain/geometry').Position} Position
 * @typedef {{ center: Position, zoom: number }} Camera North up, without tilt.
 * @typedef {Camera & { width: number, height: number }} Viewport Sizes are in points.
 * @typedef {[number, number]} ScreenPoint Points from the viewport's top left corner.
 */

const TILE_SIZE = 256;
const [WORLD_WIDTH] = projectToMercator([360, 0]);

const getMercatorUnitsPerPoint = zoom => WORLD_WIDTH / TILE_SIZE / 2 ** zoom;

/** Returns the zoom at which `mercatorSpan` covers `pointCount` points. */
export const getZoomForSpan = (mercatorSpan, pointCount) =>
  Math.log2((WORLD_WIDTH * pointCount) / (TILE_SIZE * mercatorSpan));

/** Accurate to 0.7%: for touch tolerances and scale bars, not for measurements. */
export const getFeetPerPoint = ({ center, zoom }) =>
  (getMercatorUnitsPerPoint(zoom) * getMercatorScale(center[1])) /
  METERS_PER_FOOT;

/** @returns {ScreenPoint} */
export const projectToScreen = ({ center, zoom, width, height }, position) => {
  const unitsPerPoint = getMercatorUnitsPerPoint(zoom);
  const [centerX, centerY] = projectToMercator(center);
  const [x, y] = projectToMercator(position);
  return [
    width / 2 + (x - centerX) / unitsPerPoint,
    height / 2 - (y - centerY) / unitsPerPoint,
  ];
};

/** @returns {Position} */
export const unprojectFromScreen = (
  { center, zoom, width, height },
  [x, y],
) => {
  const unitsPerPoint = getMercatorUnitsPerPoint(zoom);
  const [centerX, centerY] = projectToMercator(center);
  return unprojectFromMercator([
    centerX + (x - width / 2) * unitsPerPoint,
    centerY - (y - height / 2) * unitsPerPoint,
  ]);
};

export const getViewportBounds = viewport =>
  getBounds([
    unprojectFromScreen(viewport, [0, 0]),
    unprojectFromScreen(viewport, [viewport.width, viewport.height]),
  ]);

/** Returns the closest Camera that shows all `positions` within `width` by `height`. */
export const fitCamera = (positions, { width, height, maximumZoom }) => {
  const { west, south, east, north } = getBounds(positions);
  const [left, bottom] = projectToMercator([west, south]);
  const [right, top] = projectToMercator([east, north]);
  return {
    center: unprojectFromMercator([(left + right) / 2, (bottom + top) / 2]),
    zoom: Math.min(
      maximumZoom,
      getZoomForSpan(right - left, width),
      getZoomForSpan(top - bottom, height),
    ),
  };
};
