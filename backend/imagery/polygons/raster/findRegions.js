import { createRaster, visitNeighbors } from './raster.js';

export const NO_REGION = -1;

/**
 * @typedef {object} Region Pixels of one value that are connected by edges.
 * @property {number} id Index in `regions`.
 * @property {number} value
 * @property {Int32Array} pixelIndexes
 */

/**
 * Finds the connected regions of every value except `backgroundValue`.
 *
 * @returns {{ regions: Region[], regionIds: import('./raster.js').Raster }}
 */
export const findRegions = (raster, backgroundValue) => {
  const { values } = raster;
  const regionIds = createRaster(raster, Int32Array);
  const ids = regionIds.values.fill(NO_REGION);
  const regions = [];
  const queue = new Int32Array(values.length);
  let queueLength = 0;
  let value;

  const enqueuePixel = index => {
    if (ids[index] === NO_REGION && values[index] === value) {
      ids[index] = regions.length;
      queue[queueLength] = index;
      queueLength += 1;
    }
  };

  for (let seed = 0; seed < values.length; seed += 1) {
    if (ids[seed] === NO_REGION && values[seed] !== backgroundValue) {
      const start = queueLength;
      value = values[seed];
      enqueuePixel(seed);
      for (let cursor = start; cursor < queueLength; cursor += 1) {
        visitNeighbors(raster, queue[cursor], enqueuePixel);
      }
      regions.push({
        id: regions.length,
        value,
        pixelIndexes: queue.subarray(start, queueLength),
      });
    }
  }
  return { regions, regionIds };
};
