import { createReadStream } from 'node:fs';
import { createGunzip } from 'node:zlib';
import { connectStreams } from '../csv/connectStreams.js';
import { CHUNK_BYTE_COUNT, openTextStream } from '../csv/openTextStream.js';

/** Opens a text file, which may be gzipped. See openTextStream. */
export const openTextFile = filePath =>
  openTextStream(() =>
    /\.gz$/i.test(filePath)
      ? connectStreams(
          createReadStream(filePath),
          createGunzip({ chunkSize: CHUNK_BYTE_COUNT }),
        )
      : createReadStream(filePath),
  );
