import { describe, expect, test, vi } from 'vitest';
import { createAutoMeasurer } from '../../imagery/createAutoMeasurer.js';
import { analyzeLot } from '../../imagery/lot/analyzeLot.js';
import { CLASS_COUNT } from '../../imagery/segmentation/landCover.js';
import { createRectangle, getPosition } from '../support/shapes.js';

const PIN = { lat: 40, lng: -83 };
const METADATA = {
  source: 'County survey',
  capturedOn: '2024',
  metersPerPixel: 0.3,
};
const PARCEL = createRectangle({ width: 80, height: 120 });
const USER_BOUNDARY = createRectangle({ width: 100, height: 100 });

const classifyAsTurf = async ({ width, height }) =>
  new Float32Array(CLASS_COUNT * width * height).fill(1, 0, width * height);

const readWhiteImage = async ({ width, height }) => ({
  pixels: new Uint8Array(width * height * 4).fill(255),
  width,
  height,
  metadata: METADATA,
});

const createLawnMeasurer = ({
  parcel = null,
  readImage = readWhiteImage,
} = {}) =>
  createAutoMeasurer({
    imagery: { readImage },
    findParcel: async () => parcel,
    inferenceClient: { runJob: job => analyzeLot(classifyAsTurf, job) },
  });

describe('boundary', () => {
  test("prefers the user's boundary to the parcel", async () => {
    const result = await createLawnMeasurer({ parcel: PARCEL }).measureLot({
      ...PIN,
      boundary: USER_BOUNDARY,
    });

    expect(result).toMatchObject({
      boundary: USER_BOUNDARY,
      boundarySource: 'user',
    });
  });

  test('uses the parcel when no boundary is given', async () => {
    const result = await createLawnMeasurer({ parcel: PARCEL }).measureLot(PIN);

    expect(result).toMatchObject({
      boundary: PARCEL,
      boundarySource: 'parcel',
    });
  });

  test('is estimated when there is no parcel', async () => {
    const result = await createLawnMeasurer().measureLot(PIN);

    expect(result).toMatchObject({
      boundary: { type: 'Polygon' },
      boundarySource: 'estimated',
    });
  });

  test('is estimated when the parcel exceeds 50 acres', async () => {
    const parcel = createRectangle({ width: 2_000, height: 2_000 });

    const result = await createLawnMeasurer({ parcel }).measureLot(PIN);

    expect(result.boundarySource).toBe('estimated');
  });

  test('is refused above 50 acres', async () => {
    const boundary = createRectangle({ width: 1_480, height: 1_480 });

    await expect(
      createLawnMeasurer().measureLot({ ...PIN, boundary }),
    ).rejects.toThrow('Auto-measure covers up to 50 acres.');
  });

  test('is refused above 3,000 ft across', async () => {
    const boundary = createRectangle({ width: 3_100, height: 20 });

    await expect(
      createLawnMeasurer().measureLot({ ...PIN, boundary }),
    ).rejects.toThrow('Auto-measure covers lots up to 3,000 ft across.');
  });

  test('is refused when it crosses itself', async () => {
    const ring = [
      [0, 0],
      [100, 100],
      [100, 0],
      [0, 100],
      [0, 0],
    ].map(offset => getPosition(offset));
    const boundary = { type: 'Polygon', coordinates: [ring] };

    await expect(
      createLawnMeasurer().measureLot({ ...PIN, boundary }),
    ).rejects.toThrow('Shape crosses itself');
  });
});

describe('result', () => {
  test.each([26, 40, 61])(
    'gives a 100 ft square of lawn at latitude %i as 10,000 sq ft',
    async lat => {
      const origin = { lat, lng: -83 };
      const boundary = createRectangle({ width: 100, height: 100, origin });

      const { features } = await createLawnMeasurer().measureLot({
        ...origin,
        boundary,
      });

      expect(features.map(feature => feature.properties)).toEqual([
        {
          label: 'turf',
          value: expect.closeTo(10_000, -1),
          confidence: 1,
          needsReview: false,
          areaUnderCanopy: 0,
        },
      ]);
    },
  );

  test("names the imagery's source and date", async () => {
    expect(
      (await createLawnMeasurer().measureLot(PIN)).imageryMetadata,
    ).toEqual(METADATA);
  });

  test.each([
    [1, false],
    [0.5, true],
  ])(
    'with imagery on a fraction %d of the lot, hasImageryGap is %s',
    async (coveredFraction, expected) => {
      const readImage = async request => {
        const image = await readWhiteImage(request);
        image.pixels.fill(0, image.pixels.length * coveredFraction);
        return image;
      };

      const result = await createLawnMeasurer({
        parcel: PARCEL,
        readImage,
      }).measureLot(PIN);

      expect(result.hasImageryGap).toBe(expected);
    },
  );

  test('still holds the parcel when there is no imagery', async () => {
    const result = await createLawnMeasurer({
      parcel: PARCEL,
      readImage: async () => null,
    }).measureLot(PIN);

    expect(result).toEqual({
      type: 'FeatureCollection',
      features: [],
      boundary: PARCEL,
      boundarySource: 'parcel',
      imageryMetadata: null,
    });
  });
});

describe('queue', () => {
  test('refuses the eleventh concurrent request with 503', async () => {
    const measurer = createLawnMeasurer({ parcel: PARCEL });

    const results = await Promise.allSettled(
      Array.from({ length: 11 }, () => measurer.measureLot(PIN)),
    );

    expect(results.filter(result => result.reason)).toMatchObject([
      { reason: { status: 503, retryAfterSeconds: 5 } },
    ]);
  });

  test('reads no imagery for a cancelled request', async () => {
    const readImage = vi.fn(readWhiteImage);

    await createLawnMeasurer({ readImage }).measureLot(PIN, {
      signal: AbortSignal.abort(),
    });

    expect(readImage).not.toHaveBeenCalled();
  });
});
