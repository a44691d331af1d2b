/** @typedef {import('./apiTypes').components['schemas']} Schemas */

// A site near the 50-acre limit needs longer than other requests.
const MEASURE_TIMEOUT_MS = 45_000;

/** @param {import('./httpClient').HttpClient} http */
export const createGeodataApi = http => ({
  /** @returns {Promise<{ items: Schemas['Place'][] }>} */
  searchPlaces: ({ q, lat, lng }) => http.getJson('/places', { q, lat, lng }),

  /** @returns {Promise<{ token: string, expiresAt: string }>} */
  getImageryAccess: () => http.getJson('/imagery/access'),

  /** @returns {Promise<{ imageryMetadata: Schemas['ImageryMetadata'] }>} */
  getImageryCoverage: ({ lat, lng }) =>
    http.getJson('/imagery/coverage', { lat, lng }),

  getImageryTileTemplate: token =>
    http.buildUrl('/imagery/tiles/{z}/{x}/{y}', { token }),

  /** @param {import('./apiTypes').operations['getImageryImage']['parameters']['query']} params */
  getImageryImageUrl: params => http.buildUrl('/imagery/image', params),

  /** @returns {Promise<Schemas['MeasureResult']>} */
  measureLot: (data, { signal } = {}) =>
    http.sendRequest({
      method: 'post',
      url: '/measure',
      data,
      signal,
      timeout: MEASURE_TIMEOUT_MS,
    }),
});
