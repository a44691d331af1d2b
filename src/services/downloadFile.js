import { ApiError, createProblemError } from './ApiError.js';
import { REQUEST_TIMEOUT_MS } from './httpClient.js';

const SNIFFED_BYTE_COUNT = 64;

const MESSAGES_BY_STATUS = {
  403: 'Only an owner can download this.',
  404: 'This was deleted, so there is nothing to download.',
  503: 'The server is busy. Try again in a moment.',
};

const containsHtml = async (file, { files }) =>
  /^\s*</.test(await files.readAsciiPrefix(file, SNIFFED_BYTE_COUNT));

/**
 * Downloads an authenticated route to a file.
 * @returns {Promise<import('../platform/PlatformContext').LocalFile>}
 */
export const downloadFile = async ({
  http,
  platform,
  path,
  params,
  name,
  type,
}) => {
  const { status, file } = await platform.files
    .downloadFile({
      url: http.buildUrl(path, params),
      headers: http.getAuthorizationHeaders(),
      timeoutMs: REQUEST_TIMEOUT_MS,
      name,
      type,
    })
    .catch(() => {
      throw new ApiError({ kind: 'offline' });
    });

  if (!file) {
    // A failed download has no body. This request rejects if the cause is a
    // captive portal or an ended session.
    await http.getJson('/account');
    throw createProblemError({ status, detail: MESSAGES_BY_STATUS[status] });
  }
  if (await containsHtml(file, platform)) {
    throw new ApiError({ kind: 'offline' });
  }
  return file;
};
