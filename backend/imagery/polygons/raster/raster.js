/**
 * @typedef {object} Raster One value a pixel, row by row.
 * @property {number} width
 * @property {number} height
 * @property {Uint8Array | Int32Array | Float32Array} values
 *
 * @typedef {[number, number]} Point Pixel coordinates with y pointing down.
 *   The center of the first pixel is [0.5, 0.5].
 */

/** @returns {Raster} */
export const createRaster = ({ width, height }, ArrayType = Uint8Array) => ({
  width,
  height,
  values: new ArrayType(width * height),
});

/** Returns a byte raster of `getValue(value, pixelIndex)`. */
export const mapRaster = (raster, getValue) => {
  const result = createRaster(raster);
  for (let index = 0; index < raster.values.length; index += 1) {
    result.values[index] = getValue(raster.values[index], index);
  }
  return result;
};

/** Returns the value at a point, or undefined outside the raster. */
export const readPixel = ({ width, height, values }, x, y) =>
  x >= 0 && y >= 0 && x < width && y < height
    ? values[Math.floor(y) * width + Math.floor(x)]
    : undefined;

/** @returns {Point} */
export const getPixelCenter = ({ width }, index) => [
  (index % width) + 0.5,
  Math.floor(index / width) + 0.5,
];

/** Calls `visitPixel` with the index of each pixel that shares an edge with `index`. */
export const visitNeighbors = ({ width, values }, index, visitPixel) => {
  const column = index % width;
  if (column > 0) {
    visitPixel(index - 1);
  }
  if (column < width - 1) {
    visitPixel(index + 1);
  }
  if (index >= width) {
    visitPixel(index - width);
  }
  if (index + width < values.length) {
    visitPixel(index + width);
  }
};
