import { createHash } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { round } from 'es-toolkit';
import { fromFile } from 'geotiff';
import proj4 from 'proj4';
import { calculateRingArea, getBounds } from '../../../domain/geometry.js';
import { METERS_PER_FOOT } from '../../../domain/units.js';
import { saveImageryBlock } from '../../../models/imageryBlocks.js';
import { writeBlockFile } from '../blockFiles.js';
import { applyTransform, getCorners } from '../transforms.js';
import { findMaskImage } from './decodeWindow.js';
import { assertImageComplete, assertImageDecodable } from './fileChecks.js';
import { readBlocks } from './readBlocks.js';
import { moveTransformOrigin, readGeoreference } from './readGeoreference.js';

const countOpaquePixels = pixels => {
  let count = 0;
  for (let alphaOffset = 3; alphaOffset < pixels.length; alphaOffset += 4) {
    count += pixels[alphaOffset] > 0 ? 1 : 0;
  }
  return count;
};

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
    assertImageDecodable(image);
    await assertImageComplete(image, (await stat(filePath)).size);
    const georeference = readGeoreference(image);
    const maskImage = await findMaskImage(file);
    for await (const { window, pixels } of readBlocks({ image, maskImage })) {
      const opaqueCount = countOpaquePixels(pixels);
      if (opaqueCount > 0) {
        const block = describeBlock(georeference, window, pixels);
        const levelCount = await writeBlockFile(mediaDirectory, block, {
          pixels,
          isOpaque: opaqueCount === window.width * window.height,
        });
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
