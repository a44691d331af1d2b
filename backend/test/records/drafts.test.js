import { beforeAll, describe, expect, test } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { setCurrentTime } from '../support/clock.js';
import {
  createClient,
  createInvoice,
  createMeasurement,
  createProperty,
  createProposal,
  SAMPLE_ITEMS,
} from '../support/records.js';
import { createRectangle } from '../support/shapes.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
});

const readProposal = async (api, { id }) =>
  (await api.get(`/proposals/${id}`)).body;

const editProposal = (proposal, changes) =>
  owner.put(`/proposals/${proposal.id}`, { ...proposal, ...changes });

describe('totals', () => {
  test('recomputes the totals that the app sent', async () => {
    const proposal = await createProposal(owner, {
      items: SAMPLE_ITEMS.map(line => ({ ...line, lineTotal: 1 })),
      total: 2,
    });

    expect(proposal).toMatchObject({ subtotal: 720, tax: 57.6, total: 777.6 });
  });

  test('allows a discount equal to the lines', async () => {
    const proposal = await createProposal(owner, { discount: 720 });

    expect(proposal.total).toBe(0);
  });

  test('rejects a discount above the lines', async () => {
    const response = await editProposal(await createProposal(owner), {
      discount: 720.01,
    });

    expect(response.body.errors).toEqual([
      { field: 'discount', message: 'The discount can be at most $720.00.' },
    ]);
  });

  test('rejects a quantity of zero', async () => {
    const response = await editProposal(await createProposal(owner), {
      items: [{ ...SAMPLE_ITEMS[0], qty: 0 }],
    });

    expect(response.body.errors[0].field).toBe('items[0].qty');
  });

  test('applies a new company tax rate to drafts', async () => {
    const api = await createOwner(server);
    const proposal = await createProposal(api);

    await api.patch('/company', { taxRatePct: 10 });

    expect(await readProposal(api, proposal)).toMatchObject({
      total: 792,
      version: 1,
    });
  });

  test('removes the tax from drafts when the client becomes exempt', async () => {
    const client = await createClient(owner);
    const invoice = await createInvoice(owner, { clientId: client.id });

    await owner.put(`/clients/${client.id}`, { ...client, isTaxExempt: true });

    expect((await owner.get(`/invoices/${invoice.id}`)).body.total).toBe(720);
  });
});

describe('numbers and dates', () => {
  test('numbers concurrent drafts without a gap or repeat', async () => {
    const api = await createOwner(server);

    const proposals = await Promise.all(
      [1, 2, 3].map(() => createProposal(api)),
    );

    expect(proposals.map(({ number }) => number).sort()).toEqual([
      'P-0001',
      'P-0002',
      'P-0003',
    ]);
  });

  test('counts invoices separately from proposals', async () => {
    const api = await createOwner(server);
    await createProposal(api);

    expect((await createInvoice(api)).number).toBe('INV-0001');
  });

  test('never reuses the number of a deleted draft', async () => {
    const api = await createOwner(server);
    await api.delete(`/proposals/${(await createProposal(api)).id}`);

    expect((await createProposal(api)).number).toBe('P-0002');
  });

  test("defaults validUntil to 30 days from the company's today", async () => {
    setCurrentTime('2027-02-14T03:00:00Z');
    const api = await createOwner(server, { timeZone: 'America/Los_Angeles' });

    expect((await createProposal(api)).validUntil).toBe('2027-03-15');
  });

  test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'keeps a due date through three saves in %s',
    async timeZone => {
      const api = await createOwner(server, { timeZone });
      let invoice = await createInvoice(api, { dueDate: '2027-03-15' });

      for (let saveCount = 0; saveCount < 3; saveCount += 1) {
        invoice = (await api.put(`/invoices/${invoice.id}`, invoice)).body;
      }

      expect(invoice.dueDate).toBe('2027-03-15');
    },
  );
});

describe('linked quantities', () => {
  const createLinkedProposal = async () => {
    const property = await createProperty(owner);
    const shape = await createMeasurement(owner, { propertyId: property.id });
    const proposal = await createProposal(owner, {
      property,
      items: [
        {
          description: 'Sod',
          unit: 'sqft',
          unitPrice: 1.75,
          measurementIds: [shape.id],
        },
      ],
    });
    return { shape, proposal };
  };

  test('follows an edit of the shape without a new version', async () => {
    const { shape, proposal } = await createLinkedProposal();

    await owner.put(`/measurements/${shape.id}`, {
      ...shape,
      geometry: createRectangle({ width: 50, height: 40 }),
    });

    expect(await readProposal(owner, proposal)).toMatchObject({
      items: [{ qty: 2000, lineTotal: 3500 }],
      version: 1,
    });
  });

  test('keeps the typed discount while the shape is too small for it', async () => {
    const { shape, proposal } = await createLinkedProposal();
    await editProposal(proposal, { discount: 500 });
    const shapePath = `/measurements/${shape.id}`;
    await owner.put(shapePath, {
      ...shape,
      geometry: createRectangle({ width: 10, height: 10 }),
    });

    await owner.put(shapePath, { ...shape, version: 2 });

    expect(await readProposal(owner, proposal)).toMatchObject({
      discount: 500,
      subtotal: 17_000,
    });
  });

  test('keeps the quantity and flags the line when its shape is deleted', async () => {
    const { shape, proposal } = await createLinkedProposal();

    await owner.delete(`/measurements/${shape.id}`);

    const { items } = await readProposal(owner, proposal);
    expect(items).toMatchObject([
      { qty: 10_000, measurementIds: [], hasDeletedShapes: true },
    ]);
  });

  test('rejects a cubic yard line that has shapes and no depth', async () => {
    const { proposal } = await createLinkedProposal();

    const response = await editProposal(proposal, {
      items: [{ ...proposal.items[0], unit: 'yd3' }],
    });

    expect(response.body.errors).toEqual([
      { field: 'items[0].quantityRule.depthInches', message: 'Enter a depth.' },
    ]);
  });

  test('links a shape by its id in uppercase', async () => {
    const { shape, proposal } = await createLinkedProposal();

    const response = await editProposal(proposal, {
      items: [
        { ...proposal.items[0], measurementIds: [shape.id.toUpperCase()] },
      ],
    });

    expect(response.body.items[0].measurementIds).toEqual([shape.id]);
  });
});

describe('listing', () => {
  test('finds a document by number and client name', async () => {
    const api = await createOwner(server);
    await createProposal(api);
    await createProposal(api);

    const { body } = await api
      .get('/proposals')
      .query({ q: 'oak P-0002', status: 'draft' });

    expect(body.items.map(({ number }) => number)).toEqual(['P-0002']);
  });

  test('leaves out documents in other statuses', async () => {
    await createInvoice(owner);

    const { body } = await owner.get('/invoices?status=sent&status=overdue');

    expect(body.items).toEqual([]);
  });
});
