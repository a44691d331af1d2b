import {
  getSearchTerms,
  matchesSearchTerms,
  normalizeSearchText,
} from '../../../backend/domain/search.js';

const TOKEN_LIFETIME_MS = 86_400_000;

const PLACES = [
  {
    address: '1420 Maple Ave, Columbus, OH 43212',
    lat: 40,
    lng: -83,
    placeId: 'place-1',
  },
  {
    address: '1428 Maple Ave, Columbus, OH 43212',
    lat: 40,
    lng: -83.0005,
    placeId: 'place-2',
  },
  {
    address: '200 Oak Ridge Dr, Columbus, OH 43221',
    lat: 40.004,
    lng: -83.006,
    placeId: 'place-3',
  },
  {
    address: '88 Birch Ln, Columbus, OH 43214',
    lat: 40.01,
    lng: -82.995,
    placeId: 'place-4',
  },
];

const EMPTY_MEASURE_RESULT = {
  type: 'FeatureCollection',
  features: [],
  boundary: null,
  boundarySource: null,
  imageryMetadata: null,
};

/** @param {object | ((body: object) => object)} [measureResult] */
export const createGeodataRoutes = (measureResult = EMPTY_MEASURE_RESULT) => ({
  searchPlaces: (database, { query }) => ({
    items: PLACES.filter(({ address }) =>
      matchesSearchTerms(normalizeSearchText(address), getSearchTerms(query.q)),
    ),
  }),

  getImageryAccess: () => ({
    token: 'imagery-token',
    expiresAt: new Date(Date.now() + TOKEN_LIFETIME_MS).toISOString(),
  }),

  getImageryCoverage: () => ({
    imageryMetadata: {
      source: 'County aerial survey',
      capturedOn: '2026',
      metersPerPixel: 0.15,
    },
  }),

  measureLot: (database, { body }) =>
    typeof measureResult === 'function' ? measureResult(body) : measureResult,
});
