import { beforeEach, expect, test } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { importClients, importPriceItems, postCsv } from './support.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

test.each([
  [
    'Total,',
    '“Total”: Looks like a row of totals. If it isn’t, add it in the app.',
  ],
  [
    '"Monday, March 1, 2027 08:00 AM"',
    '“Monday, March 1, 2027 08:00 AM”: The date of the report.',
  ],
  ['---,---', '“---, ---”: A dividing line.'],
  ['Name,Email', '“Name, Email”: Repeats the column headings.'],
  ['SAM LEE,', 'Duplicate of row 2.'],
])('reports the client row %s', async (line, message) => {
  const result = await importClients(owner, [
    'Name,Email',
    'Sam Lee,sam@example.com',
    line,
  ]);

  expect(result).toMatchObject({
    createdCount: 1,
    ignoredRows: [{ row: 3, message }],
  });
});

test('a dry run reports the rows above the header', async () => {
  const response = await postCsv(owner, 'clients', [
    'Sam Lee,sam@example.com',
    'Name,Email',
  ]).query({ dryRun: true });

  expect(response.body.ignoredRows).toEqual([
    {
      row: 1,
      message: '“Sam Lee, sam@example.com”: Above the column headings.',
    },
  ]);
});

test('a row that adds a property is not a duplicate', async () => {
  const result = await importClients(owner, [
    'Name,Property',
    'Sam Lee,1 Birch Ln',
    'Sam Lee,2 Elm St',
  ]);

  expect(result.ignoredRows).toEqual([]);
});

test('reports a repeated price row', async () => {
  const result = await importPriceItems(owner, [
    'Name,Price',
    'Plowing,90',
    'Plowing,$90.00',
  ]);

  expect(result.ignoredRows).toEqual([
    { row: 3, message: 'Duplicate of row 2.' },
  ]);
});

test('counts every ignored row and describes the first 200', async () => {
  const result = await importClients(owner, `Name\n${'Total\n'.repeat(250)}`);

  expect([result.ignoredCount, result.ignoredRows.length]).toEqual([250, 200]);
});

test('the row count includes ignored rows', async () => {
  const result = await importClients(owner, ['Name', 'Sam Lee', 'Total']);

  expect(result.rowCount).toBe(2);
});
