import { beforeAll, expect, test } from 'vitest';
import { insertRecords } from '../../models/records.js';
import { createOwner } from '../support/accounts.js';
import {
  createProperty,
  putNewRecord,
  SAMPLE_ITEMS,
  SAMPLE_SHAPE_FIELDS,
} from '../support/records.js';
import { runDirectWrite } from '../support/runDirectWrite.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { getPosition } from '../support/shapes.js';

const server = setUpTestServer();
let owner;
let property;

beforeAll(async () => {
  owner = await createOwner(server);
  property = await createProperty(owner);
});

test('refuses a JSON body above 2 MB', async () => {
  const response = await putNewRecord(owner, 'clients', {
    name: 'x'.repeat(2_100_000),
  });

  expect(response.body).toMatchObject({
    status: 413,
    detail: 'That is larger than the limit of 2 MB.',
  });
});

test('delivers a refusal that is decided before the body is read', async () => {
  const response = await server.request
    .post('/media')
    .set('Connection', 'close')
    .attach('file', Buffer.alloc(14_000_000), 'logo.png');

  expect(response.body.code).toBe('unauthenticated');
});

test('refuses a body nested 100,000 deep', async () => {
  const body = `{"name":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;

  const response = await putNewRecord(owner, 'clients').type('json').send(body);

  expect(response.status).toBe(422);
});

test('refuses an infinite page size', async () => {
  expect((await owner.get('/clients?limit=1e400')).status).toBe(422);
});

test('names an unknown query parameter', async () => {
  expect((await owner.get('/clients?color=red')).body.detail).toBe(
    "Unknown query parameter 'color'",
  );
});

test('refuses a document with 501 lines', async () => {
  const response = await putNewRecord(owner, 'invoices', {
    clientId: property.clientId,
    items: Array(501).fill(SAMPLE_ITEMS[0]),
  });

  expect(response.body.errors).toEqual([
    { field: 'items', message: 'This must not have more than 500 items.' },
  ]);
});

test('refuses a line with 5,001 vertices', async () => {
  const coordinates = Array.from({ length: 5_001 }, (_, east) =>
    getPosition([east, 0]),
  );

  const response = await putNewRecord(owner, 'measurements', {
    propertyId: property.id,
    label: 'fence',
    geometry: { type: 'LineString', coordinates },
  });

  expect(response.body.detail).toBe('A shape can have up to 5,000 points.');
});

test("refuses a property's 2,001st shape", async () => {
  const shape = { ...SAMPLE_SHAPE_FIELDS, propertyId: property.id };
  await runDirectWrite(owner, write =>
    insertRecords(write, 'measurements', Array(2_000).fill(shape)),
  );

  const response = await putNewRecord(owner, 'measurements', shape);

  expect(response.body.detail).toBe('A property can have up to 2,000 shapes.');
});
