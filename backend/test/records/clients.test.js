import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { createOwner } from '../support/accounts.js';
import {
  createClient,
  createInvoice,
  createMeasurement,
  createProperty,
  createProposal,
  putNewRecord,
} from '../support/records.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
});

describe('saving', () => {
  test('creates a client from a name alone', async () => {
    const response = await putNewRecord(owner, 'clients', {
      name: ' Café Peña ',
    });

    expect(response.body).toMatchObject({
      name: 'Café Peña',
      email: null,
      version: 1,
    });
  });

  test('rejects a blank name with a field error', async () => {
    const response = await putNewRecord(owner, 'clients', { name: '  ' });

    expect(response.status).toBe(422);
    expect(response.body.errors).toEqual([
      { field: 'name', message: 'Enter a name.' },
    ]);
  });

  test('rejects a NUL character', async () => {
    const response = await putNewRecord(owner, 'clients', { name: 'A\u0000B' });

    expect(response.status).toBe(422);
  });

  test('answers a stale version with the stored record', async () => {
    const client = await createClient(owner);
    await owner.put(`/clients/${client.id}`, { ...client, name: 'First edit' });

    const response = await owner.put(`/clients/${client.id}`, {
      ...client,
      name: 'Second edit',
    });

    expect(response.status).toBe(409);
    expect(response.body.current).toMatchObject({
      name: 'First edit',
      version: 2,
    });
  });

  test('answers 404 to an update of a deleted client', async () => {
    const client = await createClient(owner);
    await owner.delete(`/clients/${client.id}`);

    const response = await owner.put(`/clients/${client.id}`, client);

    expect(response.status).toBe(404);
  });

  test('continues the version when a deleted id is created again', async () => {
    const { id } = await createClient(owner);
    await owner.delete(`/clients/${id}`);

    const response = await owner.put(`/clients/${id}`, { name: 'Restored' });

    expect(response.body.version).toBe(2);
  });

  test("answers 404 to a create with another company's id", async () => {
    const { id } = await createClient(await createOwner(server));

    const response = await owner.put(`/clients/${id}`, { name: 'Taken' });

    expect(response.status).toBe(404);
  });
});

describe('idempotency', () => {
  const putWithKey = (id, name) =>
    owner.put(`/clients/${id}`, { name }).set('Idempotency-Key', id);

  test('returns the first result to concurrent repeats', async () => {
    const id = randomUUID();

    const responses = await Promise.all(
      [1, 2, 3].map(() => putWithKey(id, 'Once')),
    );

    expect(responses.map(({ body }) => body.version)).toEqual([1, 1, 1]);
  });

  test('refuses a key that was used with another body', async () => {
    const id = randomUUID();
    await putWithKey(id, 'First');

    const response = await putWithKey(id, 'Second');

    expect(response.body.code).toBe('idempotency_key_reused');
  });
});

describe('deleting', () => {
  test('removes a client without invoices with all of its records', async () => {
    const property = await createProperty(owner);
    const { clientId } = property;
    const shape = await createMeasurement(owner, { propertyId: property.id });
    const proposal = await createProposal(owner, { property });
    const note = await putNewRecord(owner, 'activities', {
      clientId,
      text: 'Called',
    });

    await owner.delete(`/clients/${clientId}`);

    const responses = await Promise.all(
      [
        `/clients/${clientId}`,
        `/properties/${property.id}`,
        `/measurements/${shape.id}`,
        `/proposals/${proposal.id}`,
        `/activities/${note.body.id}`,
      ].map(path => owner.get(path)),
    );
    expect(responses.map(({ status }) => status)).toEqual([
      404, 404, 404, 404, 404,
    ]);
  });

  test('keeps a client with invoices as soft-deleted', async () => {
    const { clientId } = await createInvoice(owner);

    await owner.delete(`/clients/${clientId}`);

    const { body } = await owner.get(`/clients/${clientId}`);
    expect(body.deletedAt).toEqual(expect.any(String));
  });

  test('leaves a soft-deleted client out of the list', async () => {
    const { clientId } = await createInvoice(owner);

    await owner.delete(`/clients/${clientId}`);

    const { body } = await owner.get('/clients');
    expect(body.items.map(({ id }) => id)).not.toContain(clientId);
  });

  test('restores a soft-deleted client that is created again', async () => {
    const { clientId } = await createInvoice(owner);
    await owner.delete(`/clients/${clientId}`);

    const response = await owner.put(`/clients/${clientId}`, {
      name: 'Restored',
    });

    expect(response.body).toMatchObject({ name: 'Restored', deletedAt: null });
  });

  test('refuses a deletion that is based on a stale version', async () => {
    const client = await createClient(owner);
    await owner.put(`/clients/${client.id}`, { ...client, name: 'Edited' });

    const response = await owner.delete(`/clients/${client.id}?version=1`);

    expect(response.body.code).toBe('version_conflict');
  });

  test('refuses to delete a property that has a proposal', async () => {
    const { propertyId } = await createProposal(owner);

    const response = await owner.delete(`/properties/${propertyId}`);

    expect(response.body.code).toBe('property_in_use');
  });
});

describe('listing', () => {
  let api;

  beforeAll(async () => {
    api = await createOwner(server);
    const client = await createClient(api, {
      name: 'Café Peña',
      phone: '(614) 555-0142',
    });
    await createProperty(api, { clientId: client.id, address: '77 Maple St' });
    await createClient(api, { name: 'Birchwood Plaza', email: null });
    await createClient(api, { name: 'Lakeside Dental', email: null });
  });

  test.each(['CAFE pena', '614.555.0142', '6145550142', 'maple st'])(
    'finds a client by "%s"',
    async q => {
      const { body } = await api.get('/clients').query({ q });

      expect(body.items.map(({ name }) => name)).toEqual(['Café Peña']);
    },
  );

  test('continues a list at its cursor', async () => {
    const { nextCursor } = (await api.get('/clients?limit=2')).body;

    const { body } = await api
      .get('/clients')
      .query({ limit: 2, cursor: nextCursor });

    expect(body).toMatchObject({
      items: [{ name: 'Café Peña' }],
      nextCursor: null,
    });
  });
});
