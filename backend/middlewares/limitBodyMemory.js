import { LIMITS } from '../domain/limits.js';
import { createBusyError } from '../utils/HttpError.js';

const MAXIMUM_RESERVED_BYTES = 128 * 1024 ** 2;
// Parsed JSON takes about this many times the memory of its text.
const JSON_EXPANSION_FACTOR = 10;
// Ordinary saves are smaller than this, and uploads never displace them.
const UNCOUNTED_BODY_BYTES = 64 * 1024;

const getBodyLimit = request => {
  if (request.is('text/csv')) {
    return LIMITS.csvBytes;
  }
  return request.is('multipart') ? LIMITS.imageBytes : LIMITS.jsonBodyBytes;
};

/** Returns the most bytes that a body parser can hold for `request`. */
const getMaximumBodyBytes = request => {
  const isSizeUnknown =
    request.get('Transfer-Encoding') || request.get('Content-Encoding');
  const declaredBytes = isSizeUnknown
    ? Infinity
    : Number(request.get('Content-Length') ?? 0);
  return Math.min(declaredBytes, getBodyLimit(request));
};

/** Answers 503 to a large body while others hold MAXIMUM_RESERVED_BYTES. */
export const createBodyMemoryLimiter = () => {
  let reservedBytes = 0;
  return (request, response, next) => {
    const bodyBytes = getMaximumBodyBytes(request);
    if (bodyBytes > UNCOUNTED_BODY_BYTES) {
      const requiredBytes =
        bodyBytes * (request.is('json') ? JSON_EXPANSION_FACTOR : 1);
      if (reservedBytes + requiredBytes > MAXIMUM_RESERVED_BYTES) {
        throw createBusyError();
      }
      reservedBytes += requiredBytes;
      response.once('close', () => {
        reservedBytes -= requiredBytes;
      });
    }
    next();
  };
};
