import pino from 'pino';

// Ends at a quote or backslash, so that a match stays inside one JSON string.
const HTTP_URL = /(https?:\/\/)(?:[^\s"\\/]*@)?([^\s"\\/?]+)[^\s"\\]*/g;

/** An SMTP server or Stripe can quote a link, and so its token, in an error. */
const reduceUrlsToOrigins = line => line.replace(HTTP_URL, '$1$2');

// Libraries attach request bodies, headers and row values to their errors.
const serializeError = error => ({
  type: error.name,
  code: error.code,
  message: error.message,
  cause: error.processorMessage ?? error.cause?.message,
  stack: error.stack,
});

export const createLogger = (level, destination) =>
  pino(
    {
      level,
      serializers: { err: serializeError },
      hooks: { streamWrite: reduceUrlsToOrigins },
    },
    destination,
  );
