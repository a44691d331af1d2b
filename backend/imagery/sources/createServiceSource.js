import { range, round } from 'es-toolkit';
import sharp from 'sharp';
import { ConfigurationError } from '../../config/ConfigurationError.js';
import { getMercatorScale } from '../../domain/mercator.js';
import { createTileFetcher } from './createTileFetcher.js';
import {
  getImageTransform,
  getTileRectangle,
  getWorldPixelCount,
  getWorldTransform,
  TILE_SIZE,
} from './mercatorGrid.js';
import { planPatch } from './planPatch.js';
import {
  applyTransform,
  fitTransform,
  getCorners,
  getTransformScale,
  invertTransform,
} from './transforms.js';

// Leaves time to measure a lot within the app's 15-second timeout.
const DEFAULT_TIMEOUT_MS = 8_000;
// A bounding-box service is also read on a fixed grid, so that its replies cache.
const BOUNDING_BOX_TILE_SIZE = 512;

const getTileSize = urlTemplate => {
  const hasPlaceholder = name => urlTemplate.includes(`{${name}}`);
  if (
    !URL.canParse(urlTemplate) ||
    !(hasPlaceholder('bbox') || ['z', 'x', 'y'].every(hasPlaceholder))
  ) {
    throw new ConfigurationError(
      'IMAGERY_URL_TEMPLATE must be a URL with {z}, {x} and {y}, or with {bbox}.',
    );
  }
  return hasPlaceholder('bbox') ? BOUNDING_BOX_TILE_SIZE : TILE_SIZE;
};

const buildTileUrl = (urlTemplate, tile, tileSize) => {
  const [[left, top], , [right, bottom]] = getCorners(
    getTileRectangle(tile, tileSize),
  ).map(corner => applyTransform(getWorldTransform(tile.z), corner));
  const values = {
    ...tile,
    bbox: [left, bottom, right, top].join(','),
    width: tileSize,
    height: tileSize,
  };
  return urlTemplate.replace(
    /\{(z|x|y|bbox|width|height)\}/g,
    (placeholder, name) => values[name],
  );
};

/** Reads the XYZ or bounding-box service at IMAGERY_URL_TEMPLATE. */
export const createServiceSource = ({
  urlTemplate,
  credit,
  maximumZoom,
  logger,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) => {
  const tileSize = getTileSize(urlTemplate);
  const fetchTile = createTileFetcher({ tileSize, timeoutMs, logger });
  const worldTransform = getWorldTransform(maximumZoom);
  const world = {
    width: getWorldPixelCount(maximumZoom),
    height: getWorldPixelCount(maximumZoom),
    levelCount: maximumZoom,
  };

  const getTileIndexes = (start, length) =>
    range(Math.floor(start / tileSize), Math.ceil((start + length) / tileSize));

  const readMosaic = async (z, { left, top, width, height }) => {
    const tiles = await Promise.all(
      getTileIndexes(top, height).flatMap(y =>
        getTileIndexes(left, width).map(async x => ({
          input: (
            await fetchTile(buildTileUrl(urlTemplate, { z, x, y }, tileSize))
          ).pixels,
          raw: { width: tileSize, height: tileSize, channels: 4 },
          left: x * tileSize - left,
          top: y * tileSize - top,
        })),
      ),
    );
    return sharp({
      create: { width, height, channels: 4, background: 'transparent' },
    })
      .composite(tiles.filter(tile => tile.input))
      .raw()
      .toBuffer();
  };

  const expandToTiles = ({ left, top, width, height }) => {
    const columns = getTileIndexes(left, width);
    const rows = getTileIndexes(top, height);
    return {
      left: columns[0] * tileSize,
      top: rows[0] * tileSize,
      width: columns.length * tileSize,
      height: rows.length * tileSize,
    };
  };

  const readPatch = async request => {
    const convertToWorldPixel = point =>
      applyTransform(
        invertTransform(worldTransform),
        applyTransform(getImageTransform(request), point),
      );
    const plan = planPatch(
      request,
      world,
      fitTransform(convertToWorldPixel, [0, 0]),
    );
    if (!plan) {
      return null;
    }
    const window = expandToTiles(plan.window);
    return {
      ...plan,
      window,
      pixels: await readMosaic(maximumZoom - plan.level, window),
    };
  };

  return {
    findLayers: async request => [
      {
        metadata: {
          source: credit || new URL(urlTemplate).hostname,
          capturedOn: null,
          metersPerPixel: round(
            getTransformScale(worldTransform) *
              getMercatorScale(request.bounds.north),
            3,
          ),
        },
        readPatch: () => readPatch(request),
      },
    ],
  };
};
