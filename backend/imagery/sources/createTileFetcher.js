import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import sharp from 'sharp';
import { HttpError } from '../../utils/HttpError.js';

const CONCURRENT_REQUEST_COUNT = 12;
const CACHE_BYTE_COUNT = 96 * 1024 * 1024;
const CACHE_TTL_MS = 24 * 60 * 60 * 1000;
const RETRY_AFTER_SECONDS = 10;
const NO_IMAGERY_STATUSES = [204, 404];

const createUnavailableError = () =>
  new HttpError(
    503,
    'imagery_unavailable',
    'Aerial imagery is unavailable right now. Try again in a moment.',
    { retryAfterSeconds: RETRY_AFTER_SECONDS },
  );

/**
 * Returns a function from a tile's URL to `{ pixels }`: RGBA, or null where the
 * service has no imagery. Any other failure throws 503 and is not cached.
 */
export const createTileFetcher = ({ tileSize, timeoutMs, logger }) => {
  const queue = new PQueue({ concurrency: CONCURRENT_REQUEST_COUNT });
  // After a timeout, queued tiles fail at once instead of each waiting for its own.
  let suspendedUntilMs = 0;

  const downloadPixels = async (url, signal) => {
    const response = await fetch(url, { signal });
    const body = await response.arrayBuffer();
    if (NO_IMAGERY_STATUSES.includes(response.status)) {
      return null;
    }
    if (!response.ok) {
      throw new Error(`The imagery service returned status ${response.status}`);
    }
    return sharp(body)
      .resize(tileSize, tileSize, { fit: 'fill' })
      .toColorspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer();
  };

  const cache = new LRUCache({
    max: Math.floor(CACHE_BYTE_COUNT / (tileSize * tileSize * 4)),
    ttl: CACHE_TTL_MS,
    // An entry that is evicted while it downloads still reaches its callers.
    ignoreFetchAbort: true,
    fetchMethod: async url => {
      if (Date.now() < suspendedUntilMs) {
        throw createUnavailableError();
      }
      // Time in the queue counts toward the timeout.
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        return { pixels: await queue.add(() => downloadPixels(url, signal)) };
      } catch (error) {
        if (signal.aborted) {
          suspendedUntilMs = Date.now() + RETRY_AFTER_SECONDS * 1000;
        }
        logger.warn({ err: error }, 'Imagery request failed');
        throw createUnavailableError();
      }
    },
  });

  return url => cache.fetch(url);
};
