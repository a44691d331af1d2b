import { randomUUID } from 'node:crypto';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const OPAQUE_ENCODING = { compression: 'jpeg', quality: 95 };
const TRANSPARENT_ENCODING = { compression: 'deflate' };

export const getBlockPath = (mediaDirectory, blockId) =>
  path.join(mediaDirectory, 'imagery', `${blockId}.tif`);

/** Stores RGBA pixels as a tiled TIFF with overviews; returns its level count. */
export const writeBlockFile = async (
  mediaDirectory,
  { id, width, height },
  { pixels, isOpaque },
) => {
  const blockPath = getBlockPath(mediaDirectory, id);
  // Servers may be reading the file that an earlier import wrote.
  const temporaryPath = `${blockPath}.${randomUUID()}`;
  await mkdir(path.dirname(blockPath), { recursive: true });
  const image = sharp(pixels, { raw: { width, height, channels: 4 } });
  await (isOpaque ? image.removeAlpha() : image)
    .tiff({
      tile: true,
      pyramid: true,
      ...(isOpaque ? OPAQUE_ENCODING : TRANSPARENT_ENCODING),
    })
    .toFile(temporaryPath);
  const { pages = 1 } = await sharp(temporaryPath).metadata();
  await rename(temporaryPath, blockPath);
  return pages;
};

/** Returns RGBA pixels. Only the tiles under `window` are decoded. */
export const readBlockWindow = (mediaDirectory, blockId, { level, window }) =>
  sharp(getBlockPath(mediaDirectory, blockId), { page: level })
    .extract(window)
    .ensureAlpha()
    .raw()
    .toBuffer();
