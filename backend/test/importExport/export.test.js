import { omit, range } from 'es-toolkit';
import Papa from 'papaparse';
import { beforeEach, expect, test } from 'vitest';
import {
  createEstimator,
  createOwner,
  getSuccessBody,
} from '../support/accounts.js';
import {
  createClient,
  createInvoice,
  createProperty,
} from '../support/records.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  importClients,
  importPriceItems,
  listRecords,
  listValues,
  readExport,
} from './support.js';

const STAMP_FIELDS = [
  'id',
  'companyId',
  'clientId',
  'changeSequence',
  'createdAt',
  'updatedAt',
];

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const readExportRows = async (api, exportType) =>
  Papa.parse(await readExport(api, exportType), {
    header: true,
    skipEmptyLines: true,
  }).data;

const listContents = async (api, resource) =>
  (await listRecords(api, resource)).map(record => omit(record, STAMP_FIELDS));

const createUnusualClients = async () => {
  const client = await createClient(owner, {
    name: '=Łąka "青木", Inc.',
    phone: '+1 330 555 0100; 330 555 0101',
    billingAddress: 'PO Box 4\nAkron OH',
    notes: "'=kept\n- second line",
    isTaxExempt: true,
  });
  await createProperty(owner, { clientId: client.id });
  await createProperty(owner, {
    clientId: client.id,
    address: '2 Elm St',
    lat: null,
    lng: null,
  });
  await createClient(owner, { name: 'Total', billingAddress: '9 Birch Ln' });
};

const createPartlyPaidInvoice = async () => {
  const invoice = await createInvoice(owner);
  await getSuccessBody(
    owner.post(`/invoices/${invoice.id}/payments`, {
      amount: 300,
      method: 'cash',
    }),
  );
};

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)'])(
  'writes %s as text',
  async name => {
    await createClient(owner, { name });

    expect((await readExportRows(owner, 'clients'))[0].Name).toBe(`'${name}`);
  },
);

test('writes a negative longitude as a number', async () => {
  await createProperty(owner, { lng: -83.5 });

  expect((await readExportRows(owner, 'clients'))[0].Longitude).toBe('-83.5');
});

test.each(['clients', 'properties'])(
  'a client export gives another company the same %s',
  async resource => {
    await createUnusualClients();
    const otherOwner = await createOwner(server);

    await importClients(otherOwner, await readExport(owner, 'clients'));

    expect(await listContents(otherOwner, resource)).toEqual(
      await listContents(owner, resource),
    );
  },
);

test('a client export keeps two pins that have the same address', async () => {
  const { id: clientId } = await createClient(owner);
  await createProperty(owner, { clientId, address: 'Dropped pin', lat: 40 });
  await createProperty(owner, { clientId, address: 'Dropped pin', lat: 40.1 });
  const otherOwner = await createOwner(server);

  await importClients(otherOwner, await readExport(owner, 'clients'));

  expect((await listValues(otherOwner, 'properties', 'lat')).sort()).toEqual([
    40, 40.1,
  ]);
});

test('a client export changes nothing in its own company', async () => {
  await createUnusualClients();

  const result = await importClients(owner, await readExport(owner, 'clients'));

  expect(result).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 2,
  });
});

test('a price list export restores deleted items with their rules', async () => {
  const expectedItems = await listContents(owner, 'price-items');
  const file = await readExport(owner, 'price-items');
  for (const { id } of await listRecords(owner, 'price-items')) {
    await owner.delete(`/price-items/${id}`);
  }

  await importPriceItems(owner, file);

  expect(await listContents(owner, 'price-items')).toEqual(expectedItems);
});

test('exports an invoice with its status and balance', async () => {
  await createPartlyPaidInvoice();

  expect(await readExportRows(owner, 'invoices')).toMatchObject([
    {
      Invoice: 'INV-0001',
      Client: 'Oak Ridge HOA',
      Status: 'Partially paid',
      Total: '777.6',
      Outstanding: '477.6',
    },
  ]);
});

test('exports a payment with its invoice and client', async () => {
  await createPartlyPaidInvoice();

  expect(await readExportRows(owner, 'payments')).toMatchObject([
    {
      Invoice: 'INV-0001',
      Client: 'Oak Ridge HOA',
      Method: 'Cash',
      Net: '300',
      'Charged back': '0',
    },
  ]);
});

test('exports every record of several pages once', async () => {
  await importClients(owner, [
    'Name',
    ...range(600).map(index => `Client ${index}`),
  ]);

  const names = (await readExportRows(owner, 'clients')).map(row => row.Name);

  expect([names.length, new Set(names).size]).toEqual([600, 600]);
});

test('leaves out the records of other companies', async () => {
  await createClient(await createOwner(server));

  expect(await readExportRows(owner, 'clients')).toEqual([]);
});

test('refuses an estimator', async () => {
  const estimator = await createEstimator(owner);

  expect((await estimator.get('/exports/clients')).status).toBe(403);
});
