import { clamp } from 'es-toolkit';
import { KERNEL_RADIUS } from './createSampler.js';
import {
  adjustTransform,
  applyTransform,
  findEnclosingRectangle,
  getCorners,
  getTransformScale,
} from './transforms.js';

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
