import { setImmediate } from 'node:timers/promises';
import { createSampler } from './createSampler.js';
import {
  adjustTransform,
  applyTransform,
  findEnclosingRectangle,
  getCorners,
  invertTransform,
} from './transforms.js';

/**
 * @typedef {object} Patch The part of one source that a requested image needs.
 * @property {Uint8Array} pixels RGBA.
 * @property {import('./transforms.js').Rectangle} window The position and size
 *   of `pixels` in their level.
 * @property {import('./transforms.js').Transform} transform From the image's
 *   pixels to the level's.
 */

// About 0.1 ms of work, after which other requests get a turn.
const PIXELS_PER_SLICE = 1_024;

/**
 * Resamples `patch` into the pixels of `image` that are still transparent, and
 * returns how many it filled.
 * @param {{ pixels: Uint8ClampedArray, width: number, height: number }} image
 * @param {Patch} patch
 */
export const drawPatch = async (image, patch) => {
  const { left, top, ...patchSize } = patch.window;
  const transform = adjustTransform(patch.transform, {
    offsetX: -left,
    offsetY: -top,
  });
  const target = findEnclosingRectangle(
    getCorners(patchSize).map(corner =>
      applyTransform(invertTransform(transform), corner),
    ),
    image,
    1,
  );
  if (!target) {
    return 0;
  }
  const writePixel = createSampler(patch, image.pixels);
  const [a, b, c, d, e, f] = transform;
  const drawRow = row => {
    const y = row + 0.5;
    let rowFilledCount = 0;
    for (
      let column = target.left;
      column < target.left + target.width;
      column += 1
    ) {
      const x = column + 0.5;
      const offset = (row * image.width + column) * 4;
      if (
        image.pixels[offset + 3] === 0 &&
        writePixel(a * x + b * y + c, d * x + e * y + f, offset)
      ) {
        rowFilledCount += 1;
      }
    }
    return rowFilledCount;
  };

  const rowsPerSlice = Math.ceil(PIXELS_PER_SLICE / target.width);
  let filledCount = 0;
  for (let row = target.top; row < target.top + target.height; row += 1) {
    filledCount += drawRow(row);
    if (row % rowsPerSlice === 0) {
      await setImmediate();
    }
  }
  return filledCount;
};
