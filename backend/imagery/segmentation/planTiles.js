import { MODEL_STRIDE } from './landCover.js';

/** Bounds the model's memory, whatever the size of the image. */
const MAXIMUM_TILE_SIZE = 640;

/** Context in pixels that a tile reads beyond the part that it labels. */
const TILE_OVERLAP = 48;

/**
 * @typedef {object} Span A tile's position along one axis, in pixels.
 * @property {number} start First pixel read.
 * @property {number} size Count of pixels read; may run past the image.
 * @property {number} outputStart First pixel classified.
 * @property {number} outputEnd One past the last pixel classified.
 */

const planSpans = length => {
  const sharedSize = 2 * TILE_OVERLAP;
  const count = Math.max(
    1,
    Math.ceil((length - sharedSize) / (MAXIMUM_TILE_SIZE - sharedSize)),
  );
  const size =
    Math.ceil((length + (count - 1) * sharedSize) / count / MODEL_STRIDE) *
    MODEL_STRIDE;
  return Array.from({ length: count }, (_, index) => {
    const start = index * (size - sharedSize);
    return {
      start,
      size,
      outputStart: index === 0 ? 0 : start + TILE_OVERLAP,
      outputEnd: index === count - 1 ? length : start + size - TILE_OVERLAP,
    };
  });
};

/**
 * Covers an image with the fewest overlapping tiles of one size.
 *
 * @returns {{ columns: Span, rows: Span }[]}
 */
export const planTiles = ({ width, height }) =>
  planSpans(height).flatMap(rows =>
    planSpans(width).map(columns => ({ columns, rows })),
  );
