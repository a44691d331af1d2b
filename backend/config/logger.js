import pino from 'pino';

// Libraries attach request bodies, headers and row values to their errors.
const serializeError = error => ({
  type: error.name,
  code: error.code,
  message: error.message,
  stack: error.stack,
});

export const createLogger = (level, destination) =>
  pino({ level, serializers: { err: serializeError } }, destination);
