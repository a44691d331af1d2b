import { formatBox } from './boxes.js';

/**
 * @typedef {object} ImageryBlock A rectangle of an imported GeoTIFF, stored in
 *   the media directory as a tiled TIFF with overviews.
 * @property {string} id
 * @property {string} source
 * @property {string | null} capturedOn
 * @property {number} metersPerPixel
 * @property {string} projection A proj4 definition.
 * @property {import('../imagery/sources/transforms.js').Transform} pixelTransform
 *   From pixels to coordinates of `projection`.
 * @property {number} width
 * @property {number} height
 * @property {number} levelCount Each level halves the one before it.
 */

export const saveImageryBlock = (database, block) =>
  database('imageryBlocks')
    .insert({ ...block, bounds: formatBox(block.bounds) })
    .onConflict('id')
    .merge();

/** @returns {Promise<ImageryBlock[]>} Sharpest first, then newest. */
export const findImageryBlocks = (database, bounds, limit) =>
  database('imageryBlocks')
    .whereRaw('bounds && ?::box', [formatBox(bounds)])
    .orderByRaw('meters_per_pixel, captured_on desc nulls last, id')
    .limit(limit);
