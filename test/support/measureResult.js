import { measureGeometry } from '../../backend/domain/geometry.js';

const FEET_PER_DEGREE = 364_000;

/** Returns a Polygon whose sides are given in feet east and north of `center`. */
export const createRectangle = (center, { west, south, east, north }) => {
  const feetPerLongitude =
    FEET_PER_DEGREE * Math.cos((center.lat * Math.PI) / 180);
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ].map(([x, y]) => [
    center.lng + x / feetPerLongitude,
    center.lat + y / FEET_PER_DEGREE,
  ]);
  return { type: 'Polygon', coordinates: [ring] };
};

const AREAS = [
  { label: 'turf', west: -50, south: -60, east: 30, north: -10 },
  { label: 'bed', west: -50, south: -10, east: 30, north: 0 },
  { label: 'hardscape', west: 30, south: -60, east: 50, north: 0 },
  { label: 'building', west: -30, south: 0, east: 30, north: 40 },
];

/** The fixed response to `POST /measure`: a lawn, a bed, a driveway and a house. */
export const createMeasureResult = center => ({
  type: 'FeatureCollection',
  features: AREAS.map(({ label, ...sides }) => {
    const geometry = createRectangle(center, sides);
    return {
      type: 'Feature',
      geometry,
      properties: {
        label,
        value: measureGeometry(geometry),
        confidence: 0.9,
        needsReview: false,
        areaUnderCanopy: 0,
      },
    };
  }),
  boundary: createRectangle(center, {
    west: -50,
    south: -60,
    east: 50,
    north: 60,
  }),
  boundarySource: 'parcel',
  imageryMetadata: {
    source: 'County aerial survey',
    capturedOn: '2026',
    metersPerPixel: 0.15,
  },
});
