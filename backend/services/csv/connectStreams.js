import { pipeline } from 'node:stream';

/** Returns the last stream, through which any error reaches the consumer. */
export const connectStreams = (...streams) => pipeline(...streams, () => {});
