import sharp from 'sharp';
import { getNoiseIndex } from './createNoise.js';

// The sun is in the southwest, so that shadows follow the pixel diagonal.
const SUN_ELEVATION = (47 * Math.PI) / 180;
const SUN_COLOR = [0.7, 0.66, 0.58];
const SKY_COLOR = [0.29, 0.32, 0.39];
const HAZE_COLOR = [10, 11, 14];
const SENSOR_NOISE = 3;
const HEIGHT_LEVELS_PER_METER = 16;

const clampFraction = value => Math.min(Math.max(value, 0), 1);

const blurRaster = (values, size, channels, sigma) =>
  sharp(values, { raw: { width: size, height: size, channels } })
    .blur({ sigma, minAmplitude: 0.05 })
    .toColorspace(channels === 1 ? 'b-w' : 'srgb')
    .raw()
    .toBuffer();

/** Returns 255 where the sun reaches the surface and 0 in full shadow. */
const castShadows = ({ size, heights, metersPerPixel }) => {
  const dropPerPixel = Math.SQRT2 * metersPerPixel * Math.tan(SUN_ELEVATION);
  const sunlight = new Uint8ClampedArray(size * size);
  const shadowHeightByDiagonal = new Float32Array(2 * size);
  for (let y = size - 1; y >= 0; y -= 1) {
    for (let x = 0; x < size; x += 1) {
      const height = heights[y * size + x];
      const shadowHeight = shadowHeightByDiagonal[x + y] - dropPerPixel;
      sunlight[y * size + x] = 255 * (1 - (shadowHeight - height) / 0.4);
      shadowHeightByDiagonal[x + y] = Math.max(shadowHeight, height);
    }
  }
  return sunlight;
};

/** Takes the gentler side, so that a wall does not tilt the pixels beside it. */
const getHeightStep = (heights, index, stride) => {
  const before = heights[index] - heights[Math.max(index - stride, 0)];
  const after =
    heights[Math.min(index + stride, heights.length - 1)] - heights[index];
  return Math.abs(before) < Math.abs(after) ? before : after;
};

const SLOPE_WEIGHT = Math.SQRT1_2 / Math.tan(SUN_ELEVATION);

/** Returns the direct light on a pixel's slope, relative to level ground. */
const getIncidence = ({ size, heights, metersPerPixel }, index) => {
  const slopeX = getHeightStep(heights, index, 1) / metersPerPixel;
  const slopeY = getHeightStep(heights, index, size) / metersPerPixel;
  return Math.max(
    0,
    (1 + SLOPE_WEIGHT * (slopeX - slopeY)) /
      Math.sqrt(1 + slopeX * slopeX + slopeY * slopeY),
  );
};

/** Returns RGB pixels with sun, shadows, sky light, haze and a camera's flaws. */
export const lightCanvas = async canvas => {
  const { size, colors, heights, fineNoise, metersPerPixel } = canvas;
  const heightLevels = new Uint8ClampedArray(
    heights.map(height => height * HEIGHT_LEVELS_PER_METER),
  );
  const [sunlight, surroundingLevels] = await Promise.all([
    blurRaster(castShadows(canvas), size, 1, 1),
    blurRaster(heightLevels, size, 1, 0.6 / metersPerPixel),
  ]);
  const pixels = new Uint8ClampedArray(colors.length);
  for (let y = 0; y < size; y += 1) {
    for (let x = 0; x < size; x += 1) {
      const index = y * size + x;
      const sun = (getIncidence(canvas, index) * sunlight[index]) / 255;
      const depthMeters =
        (surroundingLevels[index] - heightLevels[index]) /
        HEIGHT_LEVELS_PER_METER;
      const sky = 1 - 0.4 * clampFraction(depthMeters / 1.6);
      const noise = SENSOR_NOISE * fineNoise[getNoiseIndex(x + 300, y + 500)];
      for (let band = 0; band < 3; band += 1) {
        const light = sun * SUN_COLOR[band] + sky * SKY_COLOR[band];
        pixels[index * 3 + band] =
          colors[index * 3 + band] * light + HAZE_COLOR[band] + noise;
      }
    }
  }
  return blurRaster(pixels, size, 3, 0.5);
};
