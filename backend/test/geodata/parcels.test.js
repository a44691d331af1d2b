import { beforeEach, expect, test } from 'vitest';
import { findParcelAt } from '../../models/parcels.js';
import { importParcels } from '../../services/geodata/importParcels.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { getPosition } from '../support/shapes.js';
import { writeTestFile } from './support.js';

const server = setUpTestServer();

beforeEach(() => server.dependencies.database('parcels').delete());

/** `start` and `end` are feet east and north of the origin. */
const createSquareRing = (start, end) =>
  [
    [start, start],
    [end, start],
    [end, end],
    [start, end],
    [start, start],
  ].map(point => getPosition(point));

const createPolygon = (...rings) => ({ type: 'Polygon', coordinates: rings });

const LOT = createPolygon(createSquareRing(0, 100));

const importText = async text =>
  importParcels(
    server.dependencies.database,
    await writeTestFile(server, 'geojson', text),
  );

const formatCollection = geometries =>
  JSON.stringify(
    {
      type: 'FeatureCollection',
      features: geometries.map(geometry => ({ type: 'Feature', geometry })),
    },
    null,
    2,
  );

const importGeometries = (...geometries) =>
  importText(formatCollection(geometries));

const findParcel = point => {
  const [lng, lat] = getPosition(point);
  return findParcelAt(server.dependencies.database, { lat, lng });
};

test('finds the parcel around a point', async () => {
  await importGeometries(LOT);

  expect(await findParcel([50, 50])).toEqual(LOT);
});

test('finds no parcel inside a hole', async () => {
  await importGeometries(
    createPolygon(createSquareRing(0, 100), createSquareRing(40, 60)),
  );

  expect(await findParcel([50, 50])).toBeNull();
});

test('prefers the smallest of overlapping parcels', async () => {
  await importGeometries(createPolygon(createSquareRing(-500, 500)), LOT);

  expect(await findParcel([50, 50])).toEqual(LOT);
});

test('returns the part of a MultiPolygon that holds the point', async () => {
  await importGeometries({
    type: 'MultiPolygon',
    coordinates: [[createSquareRing(200, 300)], LOT.coordinates],
  });

  expect(await findParcel([50, 50])).toEqual(LOT);
});

test('a second run adds nothing', async () => {
  await importGeometries(LOT);

  expect((await importGeometries(LOT)).addedCount).toBe(0);
});

test('names projected coordinates as the reason for a skipped parcel', async () => {
  const summary = await importGeometries(
    createPolygon([
      [700_000, 4e6],
      [700_030, 4e6],
      [700_030, 4e6 + 30],
    ]),
  );

  expect([...summary.skipsByReason.keys()]).toEqual([
    'the coordinates are not longitude and latitude (EPSG:4326)',
  ]);
});

test('rejects a truncated file', async () => {
  await expect(
    importText(formatCollection([LOT]).slice(0, -40)),
  ).rejects.toThrow();
});
