import { beforeAll, describe, expect, test } from 'vitest';
import { createOwner } from '../support/accounts.js';
import {
  createClient,
  createInvoice,
  createProperty,
  createProposal,
} from '../support/records.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

describe.each(['proposals', 'invoices'])('searching %s', recordType => {
  let owner;

  beforeAll(async () => {
    owner = await createOwner(server);
  });

  const createDocumentFor = async name => {
    const client = await createClient(owner, { name });
    const property = await createProperty(owner, { clientId: client.id });
    const document = await (recordType === 'proposals'
      ? createProposal(owner, { property })
      : createInvoice(owner, { clientId: client.id }));
    return { client, document };
  };

  const searchIds = async (q, api = owner) => {
    const { body } = await api.get(`/${recordType}`).query({ q });
    return body.items.map(({ id }) => id);
  };

  const renameClient = (client, name) =>
    owner.put(`/clients/${client.id}`, { ...client, name }).expect(200);

  test("finds a document by the middle of its client's name", async () => {
    const { document } = await createDocumentFor('Birchwood Plaza');

    expect(await searchIds('chwoo')).toEqual([document.id]);
  });

  test("finds a document by its client's new name", async () => {
    const { client, document } = await createDocumentFor('Lakeside Dental');

    await renameClient(client, 'Harborview Dental');

    expect(await searchIds('harborview')).toEqual([document.id]);
  });

  test("no longer finds a document by its client's former name", async () => {
    const { client } = await createDocumentFor('Sunrise Bakery');

    await renameClient(client, 'Corner Bakery');

    expect(await searchIds('sunrise')).toEqual([]);
  });

  test('finds a document by a property that its client added later', async () => {
    const { client, document } = await createDocumentFor('Pat Morgan');

    await createProperty(owner, {
      clientId: client.id,
      address: '9 Juniper Ln',
    });

    expect(await searchIds('juniper')).toEqual([document.id]);
  });

  test("leaves out another company's documents", async () => {
    await createDocumentFor('Quarry Hill HOA');

    expect(await searchIds('quarry', await createOwner(server))).toEqual([]);
  });

  test('keeps the search text out of a response', async () => {
    const { document } = await createDocumentFor('Elm Court');

    expect(document).not.toHaveProperty('searchText');
  });
});
