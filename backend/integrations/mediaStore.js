import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ConfigurationError } from '../config/ConfigurationError.js';

/** Stores files in a directory that all server processes share. */
export const createMediaStore = ({ mediaDirectory }) => {
  const directory = path.resolve(mediaDirectory);
  const getFilePath = url => path.join(directory, path.basename(url));

  const deleteFile = url => rm(getFilePath(url), { force: true });

  /** Returns the file's URL, relative to PUBLIC_URL. */
  const saveFile = async (fileName, bytes) => {
    const temporaryName = `.${randomUUID()}`;
    await mkdir(directory, { recursive: true });
    try {
      await writeFile(getFilePath(temporaryName), bytes, { flush: true });
      await rename(getFilePath(temporaryName), getFilePath(fileName));
    } finally {
      await deleteFile(temporaryName);
    }
    return `/media/${fileName}`;
  };

  return {
    directory,
    deleteFile,
    saveFile,

    assertWritable: async () => {
      try {
        await deleteFile(await saveFile(`.${randomUUID()}`, ''));
      } catch (error) {
        throw new ConfigurationError(
          `Cannot write to ${directory} (${error.code}); correct its permissions or MEDIA_DIRECTORY.`,
        );
      }
    },

    /** Returns null when there is no `url` or its file is missing. */
    readDataUrl: async url => {
      if (!url) {
        return null;
      }
      const type = url.endsWith('.png') ? 'image/png' : 'image/jpeg';
      try {
        return `data:${type};base64,${await readFile(getFilePath(url), 'base64')}`;
      } catch (error) {
        if (error.code === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },
  };
};
