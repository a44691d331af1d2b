import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { tryLockImports } from '../../models/importExport.js';
import { importAddressRows } from '../geodata/support.js';
import { createEstimator, createOwner } from '../support/accounts.js';
import { createClient } from '../support/records.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { importClients, listRecords, listValues, postCsv } from './support.js';

const SAMPLE_FILE = [
  'Name,Email,Address,Tags',
  'Sam Lee,sam@example.com,1 Birch Ln,weekly',
];

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

test('a dry run saves nothing', async () => {
  const response = await postCsv(owner, 'clients', SAMPLE_FILE).query({
    dryRun: true,
  });

  expect(response.body.createdCount).toBe(1);
  expect(await listRecords(owner, 'clients')).toEqual([]);
});

test('describes each column with its field and a sample', async () => {
  const { columns } = await importClients(owner, [
    'Customer,Tags',
    'Sam Lee,',
    'Ana Ruiz,weekly',
  ]);

  expect(columns).toEqual([
    { header: 'Customer', field: 'Name', sampleValue: 'Sam Lee' },
    { header: 'Tags', field: null, sampleValue: 'weekly' },
  ]);
});

test('describes a column that has values and no header', async () => {
  const { columns } = await importClients(owner, ['Name,,', 'Sam Lee,,weekly']);

  expect(columns.slice(1)).toEqual([
    { header: 'Column 3', field: null, sampleValue: 'weekly' },
  ]);
});

test('a second run changes nothing', async () => {
  await importClients(owner, SAMPLE_FILE);

  expect(await importClients(owner, SAMPLE_FILE)).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 1,
  });
});

test('a repeated Idempotency-Key returns the first result', async () => {
  const sendFile = () =>
    postCsv(owner, 'clients', SAMPLE_FILE).set('Idempotency-Key', 'first');
  await sendFile();

  expect((await sendFile()).body.createdCount).toBe(1);
});

test('a file with one Windows-1252 row saves nothing', async () => {
  await postCsv(
    owner,
    'clients',
    Buffer.from('Name\nSam Lee\nJosé Ruiz', 'latin1'),
  ).expect(422);

  expect(await listRecords(owner, 'clients')).toEqual([]);
});

test('search finds an existing client by an imported address', async () => {
  await createClient(owner, { name: 'Sam Lee', email: 'sam@example.com' });
  await importClients(owner, SAMPLE_FILE);

  expect((await owner.get('/clients?q=birch')).body.items).toHaveLength(1);
});

test('locates only the addresses that the address table knows', async () => {
  await importAddressRows(server, ['-81.52,41.05,1,BIRCH LN,AKRON,OH,44301']);

  const result = await importClients(owner, [
    'Name,Address,City',
    'Sam Lee,1 Birch Lane,Akron',
    'Ana Ruiz,2 Elm St,Akron',
  ]);

  expect(await listValues(owner, 'properties', 'lat')).toEqual([41.05, null]);
  expect(result.unlocatedCount).toBe(1);
});

test("keeps the file's longitude at the latitude of a known address", async () => {
  await importAddressRows(server, ['-81.52,41.05,9,ASH CT,AKRON,OH,44301']);

  await importClients(owner, [
    'Name,Address,City,Latitude,Longitude',
    'Sam Lee,9 Ash Ct,Akron,41.05,-81.521',
  ]);

  expect(await listValues(owner, 'properties', 'lng')).toEqual([-81.521]);
});

test('reports an invalid row by its spreadsheet number and imports the rest', async () => {
  const result = await importClients(owner, [
    'My clients',
    '',
    'Name,Email',
    'Sam Lee,sam at home',
    'Ana Ruiz,',
  ]);

  expect(result).toMatchObject({
    createdCount: 1,
    errors: [
      {
        row: 4,
        field: 'email',
        message: '“sam at home”: Enter an email like name@company.com.',
      },
    ],
  });
});

test.each([
  ['without an id', ''],
  ['of an export', '7'],
])(
  'refuses a phone number in scientific notation in a row %s',
  async (description, id) => {
    const result = await importClients(owner, [
      'Name,Phone,Yardmark ID',
      `Sam Lee,1.33056E+10,${id}`,
    ]);

    expect(result.errors).toMatchObject([{ row: 2, field: 'phone' }]);
  },
);

test('counts every invalid row and describes the first 200', async () => {
  const result = await importClients(owner, [
    'Name,Phone',
    ...range(250).map(index => `,${index}`),
  ]);

  expect([result.errorCount, result.errors.length]).toEqual([250, 200]);
});

test('commits a large file in several transactions', async () => {
  await importClients(owner, [
    'Name',
    ...range(450).map(index => `Client ${index}`),
  ]);

  const sequences = await listValues(owner, 'clients', 'changeSequence');
  expect([sequences.length, new Set(sequences).size]).toEqual([450, 3]);
});

test('refuses a second import while one is running', async () => {
  const response = await server.dependencies.database.transaction(
    async transaction => {
      await tryLockImports(transaction, owner.company.id);
      return postCsv(owner, 'clients', SAMPLE_FILE);
    },
  );

  expect(response.body.code).toBe('import_in_progress');
});

test('does not match the clients of another company', async () => {
  await importClients(await createOwner(server), SAMPLE_FILE);

  expect((await importClients(owner, SAMPLE_FILE)).createdCount).toBe(1);
});

test('refuses an estimator', async () => {
  const response = await postCsv(
    await createEstimator(owner),
    'clients',
    SAMPLE_FILE,
  );

  expect(response.status).toBe(403);
});
