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

const readTile = async (directory, fileName) => {
  const { name } = path.parse(fileName);
  const { data: pixels, info } = await sharp(
    path.join(directory, 'images', fileName),
  )
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const labels = await sharp(path.join(directory, 'labels', `${name}.png`))
    .extractChannel(0)
    .raw()
    .toBuffer();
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
