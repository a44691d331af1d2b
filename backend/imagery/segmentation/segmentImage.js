import { createRaster, mapRaster } from '../polygons/raster/raster.js';
import { CLASS_COUNT, HARDSCAPE, ROAD, UNKNOWN } from './landCover.js';
import { planTiles } from './planTiles.js';

const MINIMUM_ALPHA = 128;

/**
 * @typedef {object} Segmentation
 * @property {import('../polygons/raster/raster.js').Raster} classes UNKNOWN
 *   where there is no imagery.
 * @property {import('../polygons/raster/raster.js').Raster} confidences The
 *   probability of that class, from 0 to 255.
 * @property {import('../polygons/raster/raster.js').Raster} brightness The
 *   image's green channel.
 */

/** Returns a tile as the model's input, repeating the image's last pixels. */
export const extractTile = ({ pixels, width, height }, { columns, rows }) => {
  const planeSize = columns.size * rows.size;
  const planes = new Float32Array(3 * planeSize);
  for (let row = 0; row < rows.size; row += 1) {
    const y = Math.min(rows.start + row, height - 1);
    for (let column = 0; column < columns.size; column += 1) {
      const x = Math.min(columns.start + column, width - 1);
      for (let channel = 0; channel < 3; channel += 1) {
        planes[channel * planeSize + row * columns.size + column] =
          pixels[(y * width + x) * 4 + channel];
      }
    }
  }
  return { planes, width: columns.size, height: rows.size };
};

/** Road and hardscape are priced alike, so they compete as their sum. */
const selectClass = (probabilities, offset) => {
  const planeSize = probabilities.length / CLASS_COUNT;
  const hardscape = probabilities[HARDSCAPE * planeSize + offset];
  const road = probabilities[ROAD * planeSize + offset];
  let classId = road > hardscape ? ROAD : HARDSCAPE;
  let probability = road + hardscape;
  for (let candidate = 0; candidate < CLASS_COUNT; candidate += 1) {
    if (probabilities[candidate * planeSize + offset] > probability) {
      classId = candidate;
      probability = probabilities[candidate * planeSize + offset];
    }
  }
  return { classId, probability };
};

/**
 * Classifies every pixel of an RGBA image at MODEL_METERS_PER_PIXEL.
 *
 * @param {import('./loadModel.js').RunModel} runModel
 * @returns {Promise<Segmentation>}
 */
export const segmentImage = async (runModel, image) => {
  const classes = createRaster(image);
  const confidences = createRaster(image);
  for (const tile of planTiles(image)) {
    const { columns, rows } = tile;
    const probabilities = await runModel(extractTile(image, tile));
    for (let y = rows.outputStart; y < rows.outputEnd; y += 1) {
      for (let x = columns.outputStart; x < columns.outputEnd; x += 1) {
        const index = y * image.width + x;
        const offset = (y - rows.start) * columns.size + x - columns.start;
        const { classId, probability } = selectClass(probabilities, offset);
        classes.values[index] =
          image.pixels[index * 4 + 3] < MINIMUM_ALPHA ? UNKNOWN : classId;
        confidences.values[index] = probability * 255;
      }
    }
  }
  const brightness = mapRaster(
    classes,
    (_, index) => image.pixels[index * 4 + 1],
  );
  return { classes, confidences, brightness };
};
