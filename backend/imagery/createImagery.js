import { maxBy } from 'es-toolkit';
import sharp from 'sharp';
import { createBoundedQueue } from '../utils/createBoundedQueue.js';
import { createImportedSource } from './sources/createImportedSource.js';
import { createServiceSource } from './sources/createServiceSource.js';
import { drawPatch } from './sources/drawPatch.js';
import { getTileRequest } from './sources/mercatorGrid.js';

/**
 * @typedef {object} ImageRequest A north-up image, linear in Web Mercator.
 * @property {{ west: number, south: number, east: number, north: number }} bounds
 * @property {number} width
 * @property {number} height
 */

// One map asks for dozens of small tiles at once; an image can take 16 MB.
const TILE_QUEUE_LIMITS = { concurrency: 4, maximumWaiting: 512 };
const IMAGE_QUEUE_LIMITS = { concurrency: 2, maximumWaiting: 128 };
const COVERAGE_RADIUS_DEGREES = 1e-7;
const JPEG_QUALITY = 88;

const encodeImage = async ({ pixels, width, height, filledCount }) => {
  const image = sharp(pixels, { raw: { width, height, channels: 4 } });
  const isComplete = filledCount === width * height;
  const encoder = isComplete
    ? image.jpeg({ quality: JPEG_QUALITY })
    : image.png();
  return {
    bytes: await encoder.toBuffer(),
    contentType: isComplete ? 'image/jpeg' : 'image/png',
    isComplete,
  };
};

/**
 * Reads the imported GeoTIFFs, sharpest first, and fills what they leave from
 * the imagery service. An outage of that service throws 503.
 */
export const createImagery = ({ config, database, logger, timeoutMs }) => {
  const sources = [
    createImportedSource({ database, mediaDirectory: config.mediaDirectory }),
  ];
  if (config.imageryUrlTemplate) {
    sources.push(
      createServiceSource({
        urlTemplate: config.imageryUrlTemplate,
        credit: config.imageryCredit,
        maximumZoom: config.imageryMaximumZoom,
        logger,
        timeoutMs,
      }),
    );
  }
  const runTileTask = createBoundedQueue(TILE_QUEUE_LIMITS);
  const runImageTask = createBoundedQueue(IMAGE_QUEUE_LIMITS);

  /** `metadata` is that of the layer that filled the most pixels. */
  const composeImage = async request => {
    const { width, height } = request;
    const image = {
      pixels: new Uint8ClampedArray(width * height * 4),
      width,
      height,
    };
    const layers = await Promise.all(
      sources.map(source => source.findLayers(request)),
    );
    const contributions = [];
    let filledCount = 0;
    for (const { metadata, readPatch } of layers.flat()) {
      const patch = await readPatch();
      const pixelCount = patch ? await drawPatch(image, patch) : 0;
      contributions.push({ metadata, pixelCount });
      filledCount += pixelCount;
      if (filledCount === width * height) {
        break;
      }
    }
    const metadata = maxBy(contributions, entry => entry.pixelCount)?.metadata;
    return { ...image, filledCount, metadata };
  };

  /**
   * Returns RGBA `pixels`, with alpha 0 where there is no imagery, and their
   * `metadata`; or null if there is none at all.
   * @param {ImageRequest} request
   */
  const readImage = async request => {
    const { filledCount, ...image } = await composeImage(request);
    return filledCount > 0 ? image : null;
  };

  const renderRequest = async request =>
    encodeImage(await composeImage(request));

  return {
    readImage,

    /** Returns the API's ImageryMetadata at a point, or null. */
    findCoverage: async ({ lat, lng }) => {
      const bounds = {
        west: lng - COVERAGE_RADIUS_DEGREES,
        south: lat - COVERAGE_RADIUS_DEGREES,
        east: lng + COVERAGE_RADIUS_DEGREES,
        north: lat + COVERAGE_RADIUS_DEGREES,
      };
      const image = await readImage({ bounds, width: 1, height: 1 });
      return image?.metadata ?? null;
    },

    /** Encodes a JPEG, or a PNG if any pixel has no imagery. */
    renderImage: request => runImageTask(() => renderRequest(request)),

    /** @param {{ z: number, x: number, y: number }} tile */
    renderTile: tile => runTileTask(() => renderRequest(getTileRequest(tile))),
  };
};
