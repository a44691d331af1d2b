import { expect, test } from 'vitest';
import { insertRecords } from '../../models/records.js';
import { advanceRestoredCompanies } from '../../models/restores.js';
import { createOwner, getSuccessBody } from '../support/accounts.js';
import { createClient, createInvoice } from '../support/records.js';
import { runDirectWrite } from '../support/runDirectWrite.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

const requestSync = (api, cursor) => api.get('/sync').query({ cursor });

/** Returns a function that restores the company's row and finishes the restore. */
const backUpCompany = async ({ company: { id } }) => {
  const { database } = server.dependencies;
  const row = await database('companies').where({ id }).first();
  return async () => {
    await database('companies').where({ id }).update(row);
    await advanceRestoredCompanies(database, 100);
  };
};

test('refuses an older cursor, however many writes follow the restore', async () => {
  const owner = await createOwner(server);
  const restoreCompany = await backUpCompany(owner);
  await createClient(owner);
  const { nextCursor } = await getSuccessBody(requestSync(owner));
  await restoreCompany();
  await createClient(owner);
  await createClient(owner);

  expect((await requestSync(owner, nextCursor)).body.code).toBe('cursor_ahead');
});

test('refuses a cursor from between two restores of one backup', async () => {
  const owner = await createOwner(server);
  const restoreCompany = await backUpCompany(owner);
  await restoreCompany();
  const { nextCursor } = await getSuccessBody(requestSync(owner));
  await restoreCompany();

  expect((await requestSync(owner, nextCursor)).body.code).toBe('cursor_ahead');
});

test('pages through restored records and continues with new ones', async () => {
  const owner = await createOwner(server);
  await runDirectWrite(owner, write =>
    insertRecords(write, 'clients', Array(500).fill({ name: 'Old' })),
  );
  await advanceRestoredCompanies(server.dependencies.database, 100);
  const firstPage = await getSuccessBody(requestSync(owner));
  const lastPage = await getSuccessBody(
    requestSync(owner, firstPage.nextCursor),
  );
  await createClient(owner, { name: 'New' });

  const page = await getSuccessBody(requestSync(owner, lastPage.nextCursor));

  expect(page.records.clients).toMatchObject([{ name: 'New' }]);
});

test('stamps a new write above every lost one', async () => {
  const owner = await createOwner(server);
  const restoreCompany = await backUpCompany(owner);
  const lostClient = await createClient(owner);
  await restoreCompany();

  const client = await createClient(owner);

  expect(client.changeSequence).toBeGreaterThan(lostClient.changeSequence);
});

test('skips the document numbers that lost documents may have used', async () => {
  const owner = await createOwner(server);
  await advanceRestoredCompanies(server.dependencies.database, 100);

  expect((await createInvoice(owner)).number).toBe('INV-0101');
});
