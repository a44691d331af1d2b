/**
 * @typedef {object} Crop
 * @property {number} size Width and height in pixels.
 * @property {Float32Array} pixels Interleaved RGB from 0 to 255.
 * @property {Uint8Array} labels
 */
import { sampleFactor, sampleUniform } from './random.js';

const SCALE_LIMIT = 1.35;
const ASPECT_LIMIT = 1.12;

/** Street grids often run along the image axes, so those angles stay frequent. */
const QUARTER_TURN_PROBABILITY = 0.3;

/** Least distance from a crop's center to the tile's edge, as a fraction of the crop. */
const CENTER_MARGIN = 0.35;

/** Mirrors `position` into [0, length - 1). */
const reflectPosition = (position, length) => {
  const last = length - 1.001;
  const distance = Math.abs(position);
  return distance > last ? Math.abs(2 * last - distance) : distance;
};

/** Returns the tile-space vectors of one crop column step and one row step. */
const sampleAxes = random => {
  const angle =
    random() < QUARTER_TURN_PROBABILITY
      ? (Math.floor(random() * 4) * Math.PI) / 2
      : random() * 2 * Math.PI;
  const scale = sampleFactor(random, SCALE_LIMIT);
  const columnScale =
    scale * sampleFactor(random, ASPECT_LIMIT) * (random() < 0.5 ? -1 : 1);
  return {
    columnX: Math.cos(angle) * columnScale,
    columnY: Math.sin(angle) * columnScale,
    rowX: -Math.sin(angle) * scale,
    rowY: Math.cos(angle) * scale,
  };
};

/**
 * Cuts a randomly placed, rotated, mirrored and scaled crop from `tile`.
 *
 * @returns {Crop}
 */
export const sampleCrop = (tile, size, random) => {
  const { width, height, pixels: source } = tile;
  const { columnX, columnY, rowX, rowY } = sampleAxes(random);
  const margin = size * CENTER_MARGIN;
  const centerX = sampleUniform(random, margin, width - margin);
  const centerY = sampleUniform(random, margin, height - margin);
  const pixels = new Float32Array(size * size * 3);
  const labels = new Uint8Array(size * size);

  let index = 0;
  for (let row = -size / 2; row < size / 2; row += 1) {
    for (let column = -size / 2; column < size / 2; column += 1) {
      const x = reflectPosition(centerX + column * columnX + row * rowX, width);
      const y = reflectPosition(
        centerY + column * columnY + row * rowY,
        height,
      );
      const left = Math.floor(x);
      const top = Math.floor(y);
      for (let channel = 0; channel < 3; channel += 1) {
        const upper = (top * width + left) * 3 + channel;
        const lower = upper + width * 3;
        const upperValue =
          source[upper] + (source[upper + 3] - source[upper]) * (x - left);
        const lowerValue =
          source[lower] + (source[lower + 3] - source[lower]) * (x - left);
        pixels[index * 3 + channel] =
          upperValue + (lowerValue - upperValue) * (y - top);
      }
      labels[index] =
        tile.labels[Math.floor(y + 0.5) * width + Math.floor(x + 0.5)];
      index += 1;
    }
  }
  return { size, pixels, labels };
};
