/** In source pixels. */
export const KERNEL_RADIUS = 2;

// In source pixels. Closes the rounding gap between adjacent files.
const EDGE_TOLERANCE = 0.25;
const CHANNEL_COUNT = 4;

/** Returns the four Catmull-Rom taps of one axis, which `setCoordinate` updates. */
const createKernel = (length, stride) => {
  const offsets = new Int32Array(4);
  const weights = new Float64Array(4);
  const getOffset = index => Math.min(Math.max(index, 0), length - 1) * stride;
  const setCoordinate = coordinate => {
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
  return { offsets, weights, getOffset, setCoordinate };
};

const isInRange = (coordinate, length) =>
  coordinate >= -EDGE_TOLERANCE && coordinate <= length + EDGE_TOLERANCE;

/** Returns a function that writes one pixel, or returns false for no data. */
export const createSampler = (
  { pixels, window: { width, height } },
  output,
) => {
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
    columns.setCoordinate(x);
    rows.setCoordinate(y);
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
