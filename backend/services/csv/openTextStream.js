import { pipeline } from 'node:stream';
import chardet from 'chardet';
import iconv from 'iconv-lite';

export const CHUNK_BYTE_COUNT = 65_536;

// What spreadsheets save, by chardet's name, with the superset that decodes it.
const ENCODINGS = {
  ASCII: 'utf-8',
  'UTF-8': 'utf-8',
  'UTF-16LE': 'utf-16le',
  'UTF-16BE': 'utf-16be',
  'ISO-8859-1': 'windows-1252',
  'windows-1252': 'windows-1252',
};

/**
 * Decodes a file. `sample` is the text of its first chunk.
 * @param {() => import('node:stream').Readable} openByteStream Called twice.
 */
export const openTextStream = async openByteStream => {
  const [firstChunk = Buffer.alloc(0)] = await openByteStream()
    .take(1)
    .toArray();
  const match = chardet
    .analyse(firstChunk)
    .find(({ name }) => name in ENCODINGS);
  const encoding = ENCODINGS[match?.name ?? 'windows-1252'];
  return {
    sample: iconv.decode(firstChunk, encoding),
    // A read error reaches the consumer through the returned stream.
    textStream: pipeline(
      openByteStream(),
      iconv.decodeStream(encoding),
      () => {},
    ),
  };
};
