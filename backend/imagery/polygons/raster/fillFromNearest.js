import { mapRaster } from './raster.js';

/**
 * Gives each pixel of `emptyValue` the value of the nearest other pixel, by a
 * two-pass chamfer transform.
 *
 * @param {(value: number) => number} [getStepCost] Cost for a value to spread
 *   by one pixel. A costlier value fills less of a gap.
 * @returns {{ filled: import('./raster.js').Raster, distances: Float32Array }}
 *   Distances are Infinity when the whole raster is empty.
 */
export const fillFromNearest = (raster, emptyValue, getStepCost = () => 1) => {
  const { width, height } = raster;
  const values = raster.values.slice();
  const distances = new Float32Array(values.length);
  for (let index = 0; index < values.length; index += 1) {
    distances[index] = values[index] === emptyValue ? Infinity : 0;
  }

  const relaxPixel = (index, neighbor, stepLength) => {
    if (distances[neighbor] < distances[index]) {
      const distance =
        distances[neighbor] + stepLength * getStepCost(values[neighbor]);
      if (distance < distances[index]) {
        distances[index] = distance;
        values[index] = values[neighbor];
      }
    }
  };

  // `row` and `column` count from the corner at which the sweep starts.
  const sweepPixels = (firstIndex, step) => {
    for (let row = 0; row < height; row += 1) {
      for (let column = 0; column < width; column += 1) {
        const index = firstIndex + (row * width + column) * step;
        const previousRowIndex = index - width * step;
        if (distances[index] === 0) {
          continue;
        }
        if (column > 0) {
          relaxPixel(index, index - step, 1);
        }
        if (row > 0) {
          relaxPixel(index, previousRowIndex, 1);
        }
        if (row > 0 && column > 0) {
          relaxPixel(index, previousRowIndex - step, Math.SQRT2);
        }
        if (row > 0 && column < width - 1) {
          relaxPixel(index, previousRowIndex + step, Math.SQRT2);
        }
      }
    }
  };

  sweepPixels(0, 1);
  sweepPixels(values.length - 1, -1);
  return { filled: { width, height, values }, distances };
};

/** Returns each pixel's distance in pixels to the nearest one that `isTarget`. */
export const measureDistances = (raster, isTarget) =>
  fillFromNearest(mapRaster(raster, isTarget), 0).distances;
