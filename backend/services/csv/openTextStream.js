import { DecodeStream } from 'encoding-sniffer';
import { connectStreams } from './connectStreams.js';

export const CHUNK_BYTE_COUNT = 65_536;

// The library reads only a byte order mark in 3 bytes, and no HTML <meta> tag.
const DECODE_OPTIONS = { defaultEncoding: 'utf-8', maxBytes: 3 };

const decodeBytes = byteStream =>
  connectStreams(byteStream, new DecodeStream(DECODE_OPTIONS));

/**
 * Decodes UTF-8, or UTF-16 with a byte order mark. `sample` is the text at the
 * start of the file.
 * @param {() => import('node:stream').Readable} openByteStream Called twice.
 */
export const openTextStream = async openByteStream => {
  const [sample = ''] = await decodeBytes(openByteStream()).take(1).toArray();
  return { sample, textStream: decodeBytes(openByteStream()) };
};

/** Legacy encodings decode to U+FFFD, and UTF-16 without a byte order mark to NUL. */
export const hasUnreadableCharacter = text =>
  text.includes('\uFFFD') || text.includes('\0');
