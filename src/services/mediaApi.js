// The timeout covers the whole upload, which is slow on a weak signal.
const UPLOAD_TIMEOUT_MS = 60_000;

/**
 * @param {import('./httpClient').HttpClient} http
 * @param {import('../platform/PlatformContext').Platform} platform
 */
export const createMediaApi = (http, platform) => ({
  /** @returns {Promise<{ url: string }>} */
  uploadMedia: async file =>
    http.sendRequest({
      method: 'post',
      url: '/media',
      data: await platform.files.createFormData(file),
      // Android rejects a FormData body under axios's default content type.
      headers: { 'Content-Type': 'multipart/form-data' },
      idempotencyKey: platform.createId(),
      timeout: UPLOAD_TIMEOUT_MS,
    }),

  /** Media URLs are relative to the server's address. */
  resolveUrl: relativeUrl => (relativeUrl ? http.buildUrl(relativeUrl) : null),
});
