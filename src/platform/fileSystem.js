import { downloadFile, exists, unlink } from '@dr.pogodin/react-native-fs';

export const HTTP_OK = 200;

export const deleteFileIfPresent = async path => {
  if (await exists(path)) {
    await unlink(path);
  }
};

/**
 * Writes the body of a 2xx response to `path`.
 *
 * @returns {Promise<{ statusCode: number, bytesWritten: number }>}
 */
export const downloadToPath = ({ url, headers, path, timeoutMs }) =>
  new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: timeoutMs,
      readTimeout: timeoutMs,
      // On iOS the promise of an interrupted, resumable download never settles.
      resumable: () => reject(new Error(`Download to ${path} was interrupted`)),
    }).promise.then(resolve, reject);
  });
