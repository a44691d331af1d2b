import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { createImageryAccess } from '../../services/geodata/imageryAccess.js';
import { createOwner } from '../support/accounts.js';
import { setCurrentTime } from '../support/clock.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  COLORS,
  createGeographicTags,
  createRaster,
  getBoundsAround,
  importRaster,
} from './support.js';

// The tile whose northwest corner is at 0, 0.
const COVERED_TILE = '22/2097152/2097152';

const server = setUpTestServer();
let owner;
let access;

beforeAll(async () => {
  await importRaster(
    server,
    createRaster({}, () => COLORS.green),
    createGeographicTags([-0.00032, 0.00032]),
  );
  owner = await createOwner(server);
  access = (await owner.get('/imagery/access')).body;
});

const getTile = (tile, token = access.token) =>
  server.request.get(`/imagery/tiles/${tile}`).query({ token });

const getImage = query =>
  server.request.get('/imagery/image').query({
    ...getBoundsAround([0, 0], 0.0002),
    width: 120,
    height: 80,
    token: access.token,
    ...query,
  });

test('the token stays the same for a week', () => {
  setCurrentTime('2027-03-01T08:00:00Z');
  const mondayAccess = createImageryAccess(
    server.dependencies.config,
    owner.company.id,
  );
  setCurrentTime('2027-03-07T20:00:00Z');

  expect(
    createImageryAccess(server.dependencies.config, owner.company.id),
  ).toEqual(mondayAccess);
});

test('describes the imagery at a point', async () => {
  const response = await owner.get('/imagery/coverage?lat=0.0001&lng=0.0001');

  expect(response.body.imageryMetadata).toEqual({
    source: 'County survey',
    capturedOn: '2025',
    metersPerPixel: 1.11,
  });
});

test('reports no coverage elsewhere', async () => {
  expect((await owner.get('/imagery/coverage?lat=10&lng=10')).body).toEqual({
    imageryMetadata: null,
  });
});

test('serves a covered tile as a cacheable JPEG', async () => {
  expect((await getTile(COVERED_TILE)).headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'public, max-age=604800',
  });
});

test('serves a transparent tile where there is no imagery', async () => {
  const { channels } = await sharp((await getTile('20/1/1')).body).stats();

  expect(channels[3].max).toBe(0);
});

test('serves the tile of the whole world', async () => {
  expect((await getTile('0/0/0')).status).toBe(200);
});

test('refuses a tile outside its zoom level', async () => {
  expect((await getTile('2/4/0')).status).toBe(404);
});

test('refuses an altered token', async () => {
  expect((await getTile(COVERED_TILE, `${access.token}x`)).status).toBe(403);
});

test('refuses an expired token', async () => {
  setCurrentTime(access.expiresAt);

  expect((await getImage()).status).toBe(403);
});

test('renders an image at the requested size', async () => {
  expect(await sharp((await getImage()).body).metadata()).toMatchObject({
    width: 120,
    height: 80,
  });
});

test.each([{ east: -1 }, { north: -1 }, { width: 5_000 }])(
  'refuses an image with %o',
  async query => {
    expect((await getImage(query)).status).toBe(422);
  },
);
