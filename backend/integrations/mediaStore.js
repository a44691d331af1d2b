import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Stores files in a directory that all server processes share. */
export const createMediaStore = ({ mediaDirectory }) => {
  const directory = path.resolve(mediaDirectory);
  const getFilePath = url => path.join(directory, path.basename(url));

  return {
    directory,

    /** Returns the file's URL, relative to PUBLIC_URL. */
    saveFile: async (fileName, bytes) => {
      const temporaryPath = getFilePath(`.${randomUUID()}`);
      await mkdir(directory, { recursive: true });
      await writeFile(temporaryPath, bytes);
      await rename(temporaryPath, getFilePath(fileName));
      return `/media/${fileName}`;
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

    deleteFile: url => rm(getFilePath(url), { force: true }),
  };
};
