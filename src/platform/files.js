import {
  CachesDirectoryPath,
  copyFile,
  pickFile,
  read,
  readFile,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { LIMITS } from '../../backend/domain/limits';
import { ValidationError } from '../../backend/domain/ValidationError';
import { deleteFileIfPresent, downloadToPath, HTTP_OK } from './fileSystem';
import { pickImage } from './pickImage';

// iOS rejects a MIME type that it cannot map. Android providers report CSV
// files under several types.
const CSV_MIME_TYPES = Platform.select({
  ios: ['text/csv', 'text/plain'],
  android: ['text/*', 'application/csv', 'application/vnd.ms-excel'],
});

// Android shares files only from the cache directory. The name is restricted to
// characters that are identical in a path and in a URI.
const describeCacheFile = ({ name, type }) => {
  const path = `${CachesDirectoryPath}/${name.replace(/[^\w.-]+/g, '-')}`;
  return { path, file: { uri: `file://${path}`, name, type } };
};

const pickCsvFile = async () => {
  const [sourceUri] = await pickFile({ mimeTypes: CSV_MIME_TYPES });
  if (!sourceUri) {
    return null;
  }
  // On iOS sourceUri is a bookmark, which copyFile accepts and readFile does not.
  const { path, file } = describeCacheFile({
    name: 'spreadsheet.csv',
    type: 'text/csv',
  });
  await deleteFileIfPresent(path);
  await copyFile(sourceUri, path);
  // An upload holds the whole file in memory, so the server's refusal is too late.
  if ((await stat(path)).size > LIMITS.csvBytes) {
    await deleteFileIfPresent(path);
    throw new ValidationError(
      'file',
      'That is larger than the limit of 20 MB.',
    );
  }
  return file;
};

const createFormData = async ({ uri, name, type }) => {
  const formData = new FormData();
  formData.append('file', { uri, name, type });
  return formData;
};

const readBytes = async file => {
  // The library's 'ascii' encoding is Latin-1: one character per byte.
  const text = await readFile(file.uri, 'ascii');
  return Uint8Array.from(text, character => character.charCodeAt(0)).buffer;
};

const readAsciiPrefix = (file, byteCount) =>
  read(file.uri, byteCount, 0, 'ascii');

const saveBase64 = async ({ name, type, base64 }) => {
  const { path, file } = describeCacheFile({ name, type });
  await writeFile(path, base64, 'base64');
  return file;
};

const downloadFile = async ({ url, headers, name, type, timeoutMs }) => {
  const { path, file } = describeCacheFile({ name, type });
  const { statusCode } = await downloadToPath({
    url,
    headers,
    path,
    timeoutMs,
  });
  return { status: statusCode, file: statusCode === HTTP_OK ? file : null };
};

/** @type {import('./PlatformContext').Files} */
export const files = {
  pickImage,
  pickCsvFile,
  createFormData,
  readBytes,
  readAsciiPrefix,
  saveBase64,
  downloadFile,
};
