import { createHash } from 'node:crypto';
import { range, round } from 'es-toolkit';
import { fromFile } from 'geotiff';
import proj4 from 'proj4';
import { calculateRingArea, getBounds } from '../../../domain/geometry.js';
import { METERS_PER_FOOT } from '../../../domain/units.js';
import { saveImageryBlock } from '../../../models/imageryBlocks.js';
import { writeBlockFile } from '../blockFiles.js';
import { applyTransform, getCorners } from '../transforms.js';
import {
  assertDecodable,
  decodeWindow,
  findMaskImage,
} from './decodeWindow.js';
import { moveTransformOrigin, readGeoreference } from './readGeoreference.js';

// 64 MB of RGBA, which bounds the import's memory for a file of any size.
const BLOCK_SIZE = 4_096;

const splitIntoWindows = (width, height) =>
  range(0, height, BLOCK_SIZE).flatMap(top =>
    range(0, width, BLOCK_SIZE).map(left => ({
      left,
      top,
      width: Math.min(BLOCK_SIZE, width - left),
      height: Math.min(BLOCK_SIZE, height - top),
    })),
  );

const describeBlock = (georeference, window, pixels) => {
  const { width, height } = window;
  const { projection } = georeference;
  const pixelTransform = moveTransformOrigin(
    georeference.pixelTransform,
    window,
  );
  const corners = getCorners({ width, height }).map(corner =>
    proj4(projection).inverse(applyTransform(pixelTransform, corner)),
  );
  const squareFeetPerPixel = calculateRingArea(corners) / (width * height);
  return {
    // The same pixels at the same position replace their earlier import.
    id: createHash('sha256')
      .update(`${projection} ${pixelTransform}`)
      .update(pixels)
      .digest('hex'),
    metersPerPixel: round(Math.sqrt(squareFeetPerPixel) * METERS_PER_FOOT, 2),
    bounds: getBounds(corners),
    projection,
    pixelTransform,
    width,
    height,
  };
};

/**
 * Copies a GeoTIFF into the media directory, in blocks, and registers them.
 * @param {{ database: import('knex').Knex, mediaDirectory: string }} target
 * @param {string} filePath
 * @param {{ source: string, capturedOn: string | null }} attribution
 */
export const importGeoTiff = async (
  { database, mediaDirectory },
  filePath,
  attribution,
) => {
  const file = await fromFile(filePath);
  try {
    const image = await file.getImage();
    assertDecodable(image);
    const georeference = readGeoreference(image);
    const maskImage = await findMaskImage(file);
    for (const window of splitIntoWindows(
      image.getWidth(),
      image.getHeight(),
    )) {
      const content = await decodeWindow({ image, maskImage }, window);
      if (!content.isEmpty) {
        const block = describeBlock(georeference, window, content.pixels);
        const levelCount = await writeBlockFile(mediaDirectory, block, content);
        await saveImageryBlock(database, {
          ...block,
          ...attribution,
          levelCount,
        });
      }
    }
  } finally {
    await file.close();
  }
};
