import { Readable } from 'node:stream';
import { fromArrayBuffer } from 'geotiff';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { readBlocks } from '../../imagery/sources/geotiff/readBlocks.js';

// Two blocks wide, and higher than one read.
const RAW_FORMAT = { width: 4_100, height: 300, channels: 3 };
const SAMPLES = new Uint8Array(4_100 * 300 * 3).map(
  (value, index) => index % 251,
);

const openTiff = async tiffOptions => {
  const bytes = await sharp(SAMPLES, { raw: RAW_FORMAT })
    .tiff({ compression: 'none', ...tiffOptions })
    .toBuffer();
  return (await fromArrayBuffer(Uint8Array.from(bytes).buffer)).getImage();
};

const readExpectedPixels = window =>
  sharp(SAMPLES, { raw: RAW_FORMAT })
    .extract(window)
    .ensureAlpha()
    .raw()
    .toBuffer();

const listBlocks = image =>
  Readable.from(readBlocks({ image, maskImage: null })).toArray();

test.each([
  ['strips', { tile: false }],
  ['tiles', { tile: true }],
])(
  'returns the pixels of each block of a file in %s',
  async (description, tiffOptions) => {
    const blocks = await listBlocks(await openTiff(tiffOptions));

    const matches = await Promise.all(
      blocks.map(async ({ window, pixels }) =>
        (await readExpectedPixels(window)).equals(Buffer.from(pixels)),
      ),
    );
    expect(matches).toEqual([true, true]);
  },
);

test('decodes each strip once for all the blocks that it spans', async () => {
  const image = await openTiff({ tile: false, tileHeight: 128 });
  const readStrip = vi.spyOn(image, 'getTileOrStrip');

  await listBlocks(image);

  expect(readStrip).toHaveBeenCalledTimes(3);
});
