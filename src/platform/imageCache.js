import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { createId } from './createId';
import { deleteFileIfPresent, downloadToPath, HTTP_OK } from './fileSystem';

const IMAGE_DIRECTORY = `${DocumentDirectoryPath}/images`;
const DOWNLOAD_TIMEOUT_MS = 15000;

// Percent-encoding is unsuitable: an image URI is decoded and a path is not.
const escapeKey = key =>
  key.replace(/[^a-z0-9.-]/gi, character => `_${character.charCodeAt(0)}_`);

// iOS appends .png to a file URI without an extension. Decoders detect the
// format from the content.
const getImagePath = key => `${IMAGE_DIRECTORY}/${escapeKey(key)}.jpg`;

const saveImage = async (key, url) => {
  await mkdir(IMAGE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  // A partial download must never be readable under the key.
  const temporaryPath = `${IMAGE_DIRECTORY}/${createId()}.partial`;
  try {
    const { statusCode, bytesWritten } = await downloadToPath({
      url,
      path: temporaryPath,
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
    if (statusCode !== HTTP_OK) {
      throw new Error(`Download of image ${key} returned status ${statusCode}`);
    }
    await deleteFileIfPresent(getImagePath(key));
    await moveFile(temporaryPath, getImagePath(key));
    return { byteCount: bytesWritten };
  } finally {
    await deleteFileIfPresent(temporaryPath);
  }
};

const getImageUri = async key => {
  const path = getImagePath(key);
  return (await exists(path)) ? `file://${path}` : null;
};

const deleteImage = key => deleteFileIfPresent(getImagePath(key));

/** @type {import('./PlatformContext').ImageCache} */
export const imageCache = { saveImage, getImageUri, deleteImage };
