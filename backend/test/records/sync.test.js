import { beforeAll, describe, expect, test } from 'vitest';
import { insertRecords } from '../../models/records.js';
import { createOwner, getSuccessBody } from '../support/accounts.js';
import {
  createClient,
  createProperty,
  putNewRecord,
} from '../support/records.js';
import { runDirectWrite } from '../support/runDirectWrite.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

const readPage = (api, cursor) =>
  getSuccessBody(api.get('/sync').query({ cursor }));

const createOldNote = async api =>
  putNewRecord(api, 'activities', {
    clientId: (await createClient(api)).id,
    text: 'Old note',
    at: '2020-01-01T00:00:00Z',
  });

test('starts a new company with the starter price list', async () => {
  const page = await readPage(await createOwner(server));

  expect(page.records.priceItems).toHaveLength(24);
});

test('carries only what changed after the cursor', async () => {
  const owner = await createOwner(server);
  await createClient(owner, { name: 'Before' });
  const { nextCursor } = await readPage(owner);
  await createClient(owner, { name: 'After' });

  const page = await readPage(owner, nextCursor);

  expect(Object.values(page.records).flat()).toMatchObject([{ name: 'After' }]);
});

test('carries deletions', async () => {
  const owner = await createOwner(server);
  const { id } = await createClient(owner);
  const { nextCursor } = await readPage(owner);
  await owner.delete(`/clients/${id}`);

  const page = await readPage(owner, nextCursor);

  expect(page.deletions).toMatchObject([{ recordType: 'clients', id }]);
});

test('pages through records that share one change sequence', async () => {
  const owner = await createOwner(server);
  const clients = Array.from({ length: 700 }, (_, index) => ({
    name: `Client ${index}`,
  }));
  await runDirectWrite(owner, write =>
    insertRecords(write, 'clients', clients),
  );

  const firstPage = await readPage(owner);
  const secondPage = await readPage(owner, firstPage.nextCursor);

  const names = [firstPage, secondPage].flatMap(page =>
    page.records.clients.map(({ name }) => name),
  );
  expect(names.sort()).toEqual(clients.map(({ name }) => name).sort());
});

test('leaves old timeline entries out of a first sync', async () => {
  const owner = await createOwner(server);
  await createOldNote(owner);

  expect((await readPage(owner)).records.activities).toEqual([]);
});

test('carries an old timeline entry that is saved after the first sync', async () => {
  const owner = await createOwner(server);
  const { nextCursor } = await readPage(owner);
  await createOldNote(owner);

  const page = await readPage(owner, nextCursor);

  expect(page.records.activities).toMatchObject([{ text: 'Old note' }]);
});

test("carries nothing of another company's", async () => {
  await createClient(await createOwner(server));

  const page = await readPage(await createOwner(server));

  expect(page.records.clients).toEqual([]);
});

test('rejects a malformed cursor', async () => {
  const owner = await createOwner(server);

  expect((await owner.get('/sync?cursor=abc')).status).toBe(422);
});

describe('with 12 shapes of 5,000 vertices', () => {
  let owner;

  beforeAll(async () => {
    owner = await createOwner(server);
    const ring = Array.from({ length: 5_000 }, (_, index) => {
      const angle = (2 * Math.PI * index) / 5_000;
      return [-83 + Math.cos(angle) / 1_000, 40 + Math.sin(angle) / 1_000];
    });
    const shapes = Array(12).fill({
      propertyId: (await createProperty(owner)).id,
      label: 'turf',
      kind: 'area',
      value: 1,
      geometry: { type: 'Polygon', coordinates: [[...ring, ring[0]]] },
    });
    await runDirectWrite(owner, write =>
      insertRecords(write, 'measurements', shapes),
    );
  });

  test('keeps a page under 1.5 MB', async () => {
    const { text } = await owner.get('/sync').expect(200);

    expect(text.length).toBeLessThan(1_500_000);
  });

  test('delivers every shape over several pages', async () => {
    const pages = [await readPage(owner)];
    while (pages.at(-1).hasMore) {
      pages.push(await readPage(owner, pages.at(-1).nextCursor));
    }

    expect(pages.flatMap(page => page.records.measurements)).toHaveLength(12);
  });
});

test('carries a recent note that follows a full page of clients', async () => {
  const owner = await createOwner(server);
  await runDirectWrite(owner, write =>
    insertRecords(write, 'clients', Array(500).fill({ name: 'Pat Morgan' })),
  );
  const { id: clientId } = await createClient(owner);
  await putNewRecord(owner, 'activities', { clientId, text: 'Recent note' });

  const page = await readPage(owner, (await readPage(owner)).nextCursor);

  expect(page.records.activities).toMatchObject([{ text: 'Recent note' }]);
});
