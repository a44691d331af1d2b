/**
 * @typedef {object} Tile
 * @property {string} name
 * @property {number} width
 * @property {number} height
 * @property {Uint8Array} pixels Interleaved RGB.
 * @property {Uint8Array} labels One class id a pixel.
 */
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {
  CLASS_COUNT,
  UNKNOWN,
} from '../../backend/imagery/segmentation/landCover.js';

const readLabels = async (labelPath, { width, height }) => {
  const { data: labels, info } = await sharp(labelPath)
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  if (info.width !== width || info.height !== height) {
    throw new RangeError(
      `${labelPath} must be ${width}x${height} like its image, received ${info.width}x${info.height}`,
    );
  }
  const invalidId = labels.find(id => id >= CLASS_COUNT && id !== UNKNOWN);
  if (invalidId !== undefined) {
    throw new RangeError(
      `${labelPath} must hold class ids below ${CLASS_COUNT} or ${UNKNOWN}, received ${invalidId}`,
    );
  }
  return labels;
};

const readTile = async (directory, fileName) => {
  const { name } = path.parse(fileName);
  const { data: pixels, info } = await sharp(
    path.join(directory, 'images', fileName),
  )
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const labels = await readLabels(
    path.join(directory, 'labels', `${name}.png`),
    info,
  );
  return { name, width: info.width, height: info.height, pixels, labels };
};

/**
 * Reads `directory`/images and the label PNGs of the same names in `directory`/labels.
 *
 * @returns {Promise<Tile[]>}
 */
export const readTiles = async directory => {
  const fileNames = await readdir(path.join(directory, 'images'));
  return Promise.all(
    fileNames.sort().map(fileName => readTile(directory, fileName)),
  );
};
