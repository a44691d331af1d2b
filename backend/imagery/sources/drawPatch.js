import { setImmediate } from 'node:timers/promises';
import { clamp } from 'es-toolkit';
import {
  adjustTransform,
  applyTransform,
  findEnclosingRectangle,
  getCorners,
  getTransformScale,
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

const CHANNEL_COUNT = 4;
const KERNEL_RADIUS = 2;
// In source pixels. Closes the rounding gap between adjacent files.
const EDGE_TOLERANCE = 0.25;
// About 0.1 ms of work, after which other requests get a turn.
const PIXELS_PER_SLICE = 1_024;

/**
 * Chooses the overview level nearest to the image's resolution and the window
 * to read from it. Returns null if the image lies outside the source.
 * @param {{ width: number, height: number }} image
 * @param {{ width: number, height: number, levelCount: number }} source
 * @param {number[]} sourceTransform From the image's pixels to those of level 0.
 */
export const planPatch = (image, source, sourceTransform) => {
  const level = clamp(
    Math.round(Math.log2(getTransformScale(sourceTransform))),
    0,
    source.levelCount - 1,
  );
  const scale = 2 ** -level;
  const transform = adjustTransform(sourceTransform, { scale });
  const window = findEnclosingRectangle(
    getCorners(image).map(corner => applyTransform(transform, corner)),
    {
      width: Math.floor(source.width * scale),
      height: Math.floor(source.height * scale),
    },
    KERNEL_RADIUS,
  );
  return window && { level, window, transform };
};

/** Returns the four Catmull-Rom taps of one axis, which `moveTo` updates. */
const createKernel = (length, stride) => {
  const offsets = new Int32Array(4);
  const weights = new Float64Array(4);
  const getOffset = index => Math.min(Math.max(index, 0), length - 1) * stride;
  const moveTo = coordinate => {
    const index = Math.floor(coordinate - 0.5);
    const t = coordinate - 0.5 - index;
    weights[0] = ((-0.5 * t + 1) * t - 0.5) * t;
    weights[1] = (1.5 * t - 2.5) * t * t + 1;
    weights[2] = ((-1.5 * t + 2) * t + 0.5) * t;
    weights[3] = (0.5 * t - 0.5) * t * t;
    for (let tap = 0; tap < 4; tap += 1) {
      offsets[tap] = getOffset(index - 1 + tap);
    }
  };
  return { offsets, weights, getOffset, moveTo };
};

const isInRange = (coordinate, length) =>
  coordinate >= -EDGE_TOLERANCE && coordinate <= length + EDGE_TOLERANCE;

/** Returns a function that writes one pixel, or returns false for no data. */
const createSampler = ({ pixels, window: { width, height } }, output) => {
  const columns = createKernel(width, CHANNEL_COUNT);
  const rows = createKernel(height, width * CHANNEL_COUNT);
  const hasData = (x, y) =>
    isInRange(x, width) &&
    isInRange(y, height) &&
    pixels[
      rows.getOffset(Math.floor(y)) + columns.getOffset(Math.floor(x)) + 3
    ] > 0;

  return (x, y, outputOffset) => {
    if (!hasData(x, y)) {
      return false;
    }
    columns.moveTo(x);
    rows.moveTo(y);
    let red = 0;
    let green = 0;
    let blue = 0;
    let totalWeight = 0;
    for (let row = 0; row < 4; row += 1) {
      for (let column = 0; column < 4; column += 1) {
        const offset = rows.offsets[row] + columns.offsets[column];
        const weight =
          rows.weights[row] * columns.weights[column] * pixels[offset + 3];
        red += weight * pixels[offset];
        green += weight * pixels[offset + 1];
        blue += weight * pixels[offset + 2];
        totalWeight += weight;
      }
    }
    output[outputOffset] = red / totalWeight;
    output[outputOffset + 1] = green / totalWeight;
    output[outputOffset + 2] = blue / totalWeight;
    output[outputOffset + 3] = 255;
    return true;
  };
};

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
      const offset = (row * image.width + column) * CHANNEL_COUNT;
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
