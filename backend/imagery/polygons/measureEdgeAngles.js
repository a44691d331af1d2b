const RIGHT_ANGLE_DEGREES = 90;

/** A derivative-of-Gaussian filter with a deviation of about one pixel. */
const SMOOTHING_WEIGHTS = [1, 4, 6, 4, 1];
const DERIVATIVE_WEIGHTS = [-1, -2, 0, 2, 1];
const FILTER_RADIUS = 2;

const SPREAD_DEGREES = 12;

const calculateGradient = ({ width, values }, index) => {
  const gradient = { x: 0, y: 0 };
  const cornerIndex = index - FILTER_RADIUS * (width + 1);
  for (let row = 0; row <= 2 * FILTER_RADIUS; row += 1) {
    for (let column = 0; column <= 2 * FILTER_RADIUS; column += 1) {
      const value = values[cornerIndex + row * width + column];
      gradient.x += value * DERIVATIVE_WEIGHTS[column] * SMOOTHING_WEIGHTS[row];
      gradient.y += value * SMOOTHING_WEIGHTS[column] * DERIVATIVE_WEIGHTS[row];
    }
  }
  return gradient;
};

const isFilterInside = ({ width, height }, index) => {
  const column = index % width;
  const row = Math.floor(index / width);
  return (
    Math.min(column, row, width - 1 - column, height - 1 - row) >= FILTER_RADIUS
  );
};

/**
 * Returns the strength of the image's edges at `pixelIndexes` for each whole
 * degree from 0 to 89. Perpendicular edges count together.
 */
export const measureEdgeAngles = (brightness, pixelIndexes) => {
  const histogram = new Float64Array(RIGHT_ANGLE_DEGREES);
  for (const index of pixelIndexes) {
    if (isFilterInside(brightness, index)) {
      const { x, y } = calculateGradient(brightness, index);
      const degrees = Math.round((Math.atan2(y, x) * 180) / Math.PI) + 180;
      histogram[degrees % RIGHT_ANGLE_DEGREES] += Math.sqrt(x ** 2 + y ** 2);
    }
  }
  return Array.from(histogram, (_, degrees) => {
    let strength = 0;
    for (let offset = -SPREAD_DEGREES; offset <= SPREAD_DEGREES; offset += 1) {
      strength +=
        (SPREAD_DEGREES - Math.abs(offset)) *
        histogram.at((degrees + offset) % RIGHT_ANGLE_DEGREES);
    }
    return strength;
  });
};
