import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { insertRecords } from '../../models/records.js';
import { createOwner } from '../support/accounts.js';
import { createClient } from '../support/records.js';
import { runDirectWrite } from '../support/runDirectWrite.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

// Enough to put the named clients past the rows that are searched without an index.
const NEWER_CLIENT_COUNT = 200;

const server = setUpTestServer();
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
  for (const name of [
    '青木太郎',
    'Joaquin Diaz',
    'Raquel Ortiz',
    'Iqbal Diaz',
  ]) {
    await createClient(owner, { name, email: null });
  }
  const newerClients = Array.from({ length: NEWER_CLIENT_COUNT }, () => ({
    id: randomUUID(),
    name: 'Lee',
    searchText: 'lee',
  }));
  await runDirectWrite(owner, write =>
    insertRecords(write, 'clients', newerClients),
  );
});

const getPage = async (query, api = owner) =>
  (await api.get('/clients').query({ limit: 2, ...query })).body;

const getNames = page => page.items.map(({ name }) => name);

test.each([
  ['lee', ['Lee', 'Lee']],
  ['diaz', ['Iqbal Diaz', 'Joaquin Diaz']],
  ['aq', ['Raquel Ortiz', 'Joaquin Diaz']],
  ['j', ['Joaquin Diaz']],
  ['aq iz', ['Raquel Ortiz']],
  ['aq diaz', ['Joaquin Diaz']],
  ['太郎', ['青木太郎']],
  ['qa', []],
])('a search for "%s" finds %j', async (q, expectedNames) => {
  expect(getNames(await getPage({ q }))).toEqual(expectedNames);
});

test('a search continues on its next page', async () => {
  const { nextCursor } = await getPage({ q: 'q' });

  const page = await getPage({ q: 'q', cursor: nextCursor });

  expect(getNames(page)).toEqual(['Joaquin Diaz']);
});

test("a short term finds none of another company's clients", async () => {
  const page = await getPage({ q: 'aq' }, await createOwner(server));

  expect(page.items).toEqual([]);
});
