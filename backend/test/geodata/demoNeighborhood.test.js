import { beforeAll, expect, test } from 'vitest';
import { loadDemoNeighborhood } from '../../dev/neighborhood/loadDemoNeighborhood.js';
import { findGeometryError } from '../../domain/shapeValidation.js';
import { findParcelAt } from '../../models/parcels.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let lots;

beforeAll(async () => {
  lots = await loadDemoNeighborhood(server.dependencies);
});

test('every boundary and shape is valid', () => {
  const geometries = lots.flatMap(lot => [
    lot.boundary,
    ...lot.shapes.map(shape => shape.geometry),
  ]);

  expect(geometries.map(findGeometryError).filter(Boolean)).toEqual([]);
});

test('29 of the 40 lots have a parcel', async () => {
  const parcels = await Promise.all(
    lots.map(lot => findParcelAt(server.dependencies.database, lot)),
  );

  expect([parcels.filter(Boolean).length, lots.length]).toEqual([29, 40]);
});

test('a lot has imagery', async () => {
  expect(await server.dependencies.imagery.findCoverage(lots[0])).toMatchObject(
    { metersPerPixel: 0.12 },
  );
});

test('a second load returns the same lots', async () => {
  expect(await loadDemoNeighborhood(server.dependencies)).toEqual(lots);
});
