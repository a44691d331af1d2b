import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  COLORS,
  createGeographicTags,
  createRaster,
  getBoundsAround,
  getColorName,
  importRaster,
  listRowColors,
} from './support.js';

const { red, green, blue, white, black } = COLORS;
const CORNER = [-83, 40];
const INSIDE = { lng: -82.9999, lat: 39.9999 };

const server = setUpTestServer();

beforeEach(() => server.dependencies.database('imageryBlocks').delete());

const createQuadrants = (width = 64) =>
  createRaster(
    { width },
    (x, y) =>
      (y < width / 2 ? [red, green] : [blue, white])[x < width / 2 ? 0 : 1],
  );

const createProjectedTags = (epsgCode, [centerX, centerY]) => ({
  GTModelTypeGeoKey: 1,
  ProjectedCSTypeGeoKey: epsgCode,
  ModelPixelScale: [1, 1, 0],
  ModelTiepoint: [32, 32, 0, centerX, centerY, 0],
});

/** Returns the colors about 30 cm northwest, northeast, southwest and southeast. */
const readColorsAround = async (position, radiusDegrees = 6e-6) => {
  const image = await server.dependencies.imagery.readImage({
    bounds: getBoundsAround(position, radiusDegrees),
    width: 2,
    height: 2,
  });
  return [
    [0, 0],
    [1, 0],
    [0, 1],
    [1, 1],
  ].map(pixel => getColorName(image, pixel));
};

/** Reads one row of pixels eastward from CORNER. */
const readStrip = (lengthDegrees, width = 500) =>
  server.dependencies.imagery.readImage({
    bounds: {
      west: -83,
      east: -83 + lengthDegrees,
      north: INSIDE.lat,
      south: INSIDE.lat - lengthDegrees / width,
    },
    width,
    height: 1,
  });

const importColor = (
  samples,
  tags = createGeographicTags(CORNER),
  attribution,
) =>
  importRaster(
    server,
    createRaster({}, () => samples),
    tags,
    attribution,
  );

test.each([
  ['NAD83 UTM', createProjectedTags(26917, [500_000, 4_427_757.22]), [-81, 40]],
  [
    'State Plane feet',
    createProjectedTags(2277, [2_296_583.333, 9_842_500]),
    [-100 - 1 / 3, 29 + 2 / 3],
  ],
  ['Lambert-93', createProjectedTags(2154, [700_000, 6_600_000]), [3, 46.5]],
  [
    'Web Mercator',
    createProjectedTags(3857, [-10_018_754.17, 5_621_521.49]),
    [-90, 45],
  ],
  ['degrees', createGeographicTags([-83.00032, 40.00032]), [-83, 40]],
])('positions a file in %s', async (description, tags, center) => {
  await importRaster(server, createQuadrants(), tags);

  expect(await readColorsAround(center)).toEqual([
    'red',
    'green',
    'blue',
    'white',
  ]);
});

test('positions an overview like the full image', async () => {
  await importRaster(
    server,
    createQuadrants(600),
    createGeographicTags([-83.003, 40.003]),
  );

  expect(await readColorsAround([-83, 40], 5e-5)).toEqual([
    'red',
    'green',
    'blue',
    'white',
  ]);
});

test('averages fine detail when it shrinks an image', async () => {
  await importRaster(
    server,
    createRaster({ width: 600 }, x => (x % 2 ? white : black)),
    createGeographicTags(CORNER),
  );

  const { pixels } = await readStrip(0.005, 130);

  expect(
    pixels.filter(
      (value, index) => index % 4 === 0 && Math.abs(value - 128) > 10,
    ),
  ).toHaveLength(0);
});

test('interpolates when it enlarges an image', async () => {
  await importRaster(
    server,
    createRaster({}, x => (x < 2 ? black : white)),
    createGeographicTags(CORNER),
  );

  const { pixels } = await readStrip(4e-5, 200);

  expect(new Set(pixels).size).toBeGreaterThan(40);
});

test('joins adjacent files without a gap', async () => {
  await importColor(red);
  await importColor(blue, createGeographicTags([-82.99936, 40]));

  expect(listRowColors(await readStrip(0.00128))).toEqual(['red', 'blue']);
});

test('joins the blocks of a large file without a gap', async () => {
  const raster = createRaster({ width: 4_200, height: 32 }, x =>
    x < 4_150 ? red : blue,
  );
  await importRaster(server, raster, createGeographicTags(CORNER));

  expect(listRowColors(await readStrip(0.042, 3_000))).toEqual(['red', 'blue']);
});

test('draws the sharpest file and fills the rest from a coarser one', async () => {
  await importColor(blue, createGeographicTags(CORNER, 2e-5));
  await importColor(red);

  expect(listRowColors(await readStrip(0.002))).toEqual([
    'red',
    'blue',
    'transparent',
  ]);
});

test('prefers the newer of two equally sharp files', async () => {
  await importColor(red, undefined, { capturedOn: '2026-05-01' });
  await importColor(blue, undefined, { capturedOn: '2022' });

  expect(listRowColors(await readStrip(0.0006))).toEqual(['red']);
});

test.each([
  [
    'near-infrared tagged as alpha',
    [...green, 40],
    { PhotometricInterpretation: 2, ExtraSamples: 2 },
  ],
  ['five bands tagged as grayscale', [...green, 40, 0], {}],
])('reads the color of a file with %s', async (description, samples, tags) => {
  await importColor(samples, { ...createGeographicTags(CORNER), ...tags });

  expect(listRowColors(await readStrip(0.0006))).toEqual(['green']);
});

test('makes no-data pixels transparent', async () => {
  await importRaster(
    server,
    createRaster({}, x => (x < 32 ? black : white)),
    { ...createGeographicTags(CORNER), GDAL_NODATA: '0' },
  );

  expect(listRowColors(await readStrip(0.0006))).toEqual([
    'transparent',
    'white',
  ]);
});

test('returns null where there is no imagery', async () => {
  expect(await readStrip(0.001)).toBeNull();
});

test('a second import replaces the attribution and adds no block', async () => {
  await importColor(red);
  await importColor(red, undefined, { source: 'State survey' });

  expect(
    await server.dependencies.database('imageryBlocks').pluck('source'),
  ).toEqual(['State survey']);
});

test('refuses floating-point samples', async () => {
  const tags = { ...createGeographicTags(CORNER), SampleFormat: [3, 3, 3] };

  await expect(importColor(red, tags)).rejects.toThrow('unsigned integers');
});

test('refuses a datum that would be misplaced', async () => {
  await expect(
    importColor(red, createProjectedTags(26717, [500_000, 4_427_757])),
  ).rejects.toThrow('EPSG:26717 is not supported');
});

test.each([
  ['oblique Mercator', 3078, [620_000, 240_000]],
  ['equidistant cylindrical', 4087, [-9_239_518, 4_429_529]],
  ['Mercator with a standard parallel', 5641, [5_000_000, 9_000_000]],
  ['west and south axes', 2048, [50_000, 3_750_000]],
  ['a datum shift', 7375, [650_000, 2_610_000]],
])('refuses %s', async (description, epsgCode, center) => {
  await expect(
    importColor(red, createProjectedTags(epsgCode, center)),
  ).rejects.toThrow(`EPSG:${epsgCode} is not supported`);
});

test('refuses meters in a file that has only a geographic key', async () => {
  const tags = {
    ...createGeographicTags([-9_239_518, 4_865_942], 1),
    GTModelTypeGeoKey: 32_767,
  };

  await expect(importColor(red, tags)).rejects.toThrow(
    'its corner (-9239518, 4865942) is outside the range',
  );
});
