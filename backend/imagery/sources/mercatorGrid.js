import { getBounds } from '../../domain/geometry.js';
import {
  projectToMercator,
  unprojectFromMercator,
} from '../../domain/mercator.js';
import { applyTransform, getCorners } from './transforms.js';

export const TILE_SIZE = 256;

const [HALF_WORLD_SIZE] = projectToMercator([180, 0]);

export const getWorldPixelCount = zoom => TILE_SIZE * 2 ** zoom;

/** Returns the Transform from the world's pixels at `zoom` to Web Mercator. */
export const getWorldTransform = zoom => {
  const pixelSize = (2 * HALF_WORLD_SIZE) / getWorldPixelCount(zoom);
  return [pixelSize, 0, -HALF_WORLD_SIZE, 0, -pixelSize, HALF_WORLD_SIZE];
};

/** Returns the Transform from a requested image's pixels to Web Mercator. */
export const getImageTransform = ({ bounds, width, height }) => {
  const [left, top] = projectToMercator([bounds.west, bounds.north]);
  const [right, bottom] = projectToMercator([bounds.east, bounds.south]);
  return [(right - left) / width, 0, left, 0, (bottom - top) / height, top];
};

export const getTileRectangle = ({ x, y }, tileSize = TILE_SIZE) => ({
  left: x * tileSize,
  top: y * tileSize,
  width: tileSize,
  height: tileSize,
});

/** Returns the argument of `readImage` for an XYZ tile. */
export const getTileRequest = tile => ({
  bounds: getBounds(
    getCorners(getTileRectangle(tile)).map(corner =>
      unprojectFromMercator(applyTransform(getWorldTransform(tile.z), corner)),
    ),
  ),
  width: TILE_SIZE,
  height: TILE_SIZE,
});
