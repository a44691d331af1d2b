import { sampleFactor, sampleUniform } from './random.js';

const BLUR_PROBABILITY = 0.2;
const SHARPEN_PROBABILITY = 0.4;

/** Applies the filter [weight, 1 - 2 * weight, weight] to values `step` apart. */
const filterAxis = (pixels, step, weight) => {
  const source = pixels.slice();
  for (let index = step; index < pixels.length - step; index += 1) {
    pixels[index] +=
      weight *
      (source[index - step] + source[index + step] - 2 * source[index]);
  }
};

/** A positive `weight` blurs and a negative one sharpens. */
const filterCrop = ({ pixels, size }, weight) => {
  filterAxis(pixels, 3, weight);
  filterAxis(pixels, size * 3, weight);
};

/** Blurring imitates 0.6 m imagery; sharpening offsets the crop's interpolation. */
const distortSharpness = (crop, random) => {
  const draw = random();
  if (draw < BLUR_PROBABILITY) {
    const weight = sampleUniform(random, 0.1, 0.33);
    filterCrop(crop, weight);
    filterCrop(crop, weight);
  } else if (draw < BLUR_PROBABILITY + SHARPEN_PROBABILITY) {
    filterCrop(crop, sampleUniform(random, -0.25, 0));
  }
};

/** Returns one lookup table of exposure, contrast, gamma and color cast a channel. */
const sampleToneCurves = random => {
  const exposure = sampleFactor(random, 1.2);
  const contrast = sampleFactor(random, 1.3);
  const gamma = sampleFactor(random, 1.25);
  return Array.from({ length: 3 }, () => {
    const gain = exposure * sampleFactor(random, 1.04);
    const offset = sampleUniform(random, -4, 4);
    return Float32Array.from({ length: 256 }, (_, value) => {
      const curved = 255 * (value / 255) ** gamma;
      return ((curved - 110) * contrast + 110) * gain + offset;
    });
  });
};

const distortColor = ({ pixels }, random) => {
  const [redCurve, greenCurve, blueCurve] = sampleToneCurves(random);
  const saturation = sampleFactor(random, 1.4);
  const noiseRange = random() < 0.25 ? sampleUniform(random, 0, 16) : 0;
  const bytes = new Uint8ClampedArray(pixels);
  for (let index = 0; index < bytes.length; index += 3) {
    const red = redCurve[bytes[index]];
    const green = greenCurve[bytes[index + 1]];
    const blue = blueCurve[bytes[index + 2]];
    const noise = noiseRange && (random() - 0.5) * noiseRange;
    const base = ((red + green + blue) / 3) * (1 - saturation) + noise;
    bytes[index] = base + red * saturation;
    bytes[index + 1] = base + green * saturation;
    bytes[index + 2] = base + blue * saturation;
  }
  pixels.set(bytes);
};

/** Changes `crop.pixels` in place to imitate another camera and exposure. */
export const distortPixels = (crop, random) => {
  distortSharpness(crop, random);
  distortColor(crop, random);
};
