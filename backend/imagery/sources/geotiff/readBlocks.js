import { range } from 'es-toolkit';
import { decodeWindow } from './decodeWindow.js';

/**
 * @typedef {object} PixelWindow
 * @property {import('../transforms.js').Rectangle} window In the file's pixels.
 * @property {Uint8ClampedArray} pixels RGBA, with alpha 0 or 255.
 */

// 64 MB of RGBA.
const BLOCK_SIZE = 4_096;
const MINIMUM_ROWS_PER_READ = 256;
const CHANNEL_COUNT = 4;

const splitRectangle = ({ left, top, width, height }, partWidth, partHeight) =>
  range(0, height, partHeight).flatMap(y =>
    range(0, width, partWidth).map(x => ({
      left: left + x,
      top: top + y,
      width: Math.min(partWidth, width - x),
      height: Math.min(partHeight, height - y),
    })),
  );

const getByteOffset = ({ left, top, width }, x, y) =>
  ((y - top) * width + x - left) * CHANNEL_COUNT;

/** Copies the rows of `source` into `target`, whose columns it spans. */
const copyRows = (source, target) => {
  const { top, height } = source.window;
  const { left, width } = target.window;
  for (let y = top; y < top + height; y += 1) {
    const start = getByteOffset(source.window, left, y);
    target.pixels.set(
      source.pixels.subarray(start, start + width * CHANNEL_COUNT),
      getByteOffset(target.window, left, y),
    );
  }
};

const decodeBlockRow = async (images, region) => {
  const blocks = splitRectangle(region, BLOCK_SIZE, BLOCK_SIZE).map(window => ({
    window,
    pixels: new Uint8ClampedArray(window.width * window.height * CHANNEL_COUNT),
  }));
  const rowsPerRead = Math.max(
    MINIMUM_ROWS_PER_READ,
    images.image.getTileHeight(),
  );
  for (const window of splitRectangle(region, region.width, rowsPerRead)) {
    const pixels = await decodeWindow(images, window);
    blocks.forEach(block => copyRows({ window, pixels }, block));
  }
  return blocks;
};

/**
 * Yields a TIFF in blocks. The strips of a file without tiles are as wide as
 * the file, so its blocks are decoded a row at a time, not one by one.
 * @param {{ image: import('geotiff').GeoTIFFImage, maskImage: object | null }} images
 * @returns {AsyncGenerator<PixelWindow>}
 */
export async function* readBlocks(images) {
  const { image } = images;
  const regions = splitRectangle(
    { left: 0, top: 0, width: image.getWidth(), height: image.getHeight() },
    Math.max(BLOCK_SIZE, image.getTileWidth()),
    BLOCK_SIZE,
  );
  for (const region of regions) {
    yield* await decodeBlockRow(images, region);
  }
}
