import { beforeEach, describe, expect, test } from 'vitest';
import { createOwner } from '../support/accounts.js';
import {
  createAcceptedProposal,
  createSentInvoice,
  createSentProposal,
  postSend,
  readTimeline,
  reloadDocument,
} from '../support/documents.js';
import { readEmails, readSubjects } from '../support/inbox.js';
import { uploadImage } from '../support/media.js';
import {
  createClient,
  createInvoice,
  createMeasurement,
  createProperty,
  createProposal,
  SAMPLE_ITEMS,
} from '../support/records.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { readPage } from './fixtures.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

describe('sending a proposal', () => {
  test('marks it sent with its email queued', async () => {
    const proposal = await createSentProposal(owner);

    expect(proposal).toMatchObject({
      status: 'sent',
      deliveryStatus: 'queued',
      statusHistory: [{ status: 'draft' }, { status: 'sent' }],
    });
  });

  test('emails a link to its page', async () => {
    const proposal = await createSentProposal(owner);

    const [email] = await readEmails(server, proposal.recipientEmail);

    expect(email.links).toEqual([`${server.url}/p/${proposal.publicToken}`]);
  });

  test('adds a timeline entry', async () => {
    const proposal = await createSentProposal(owner);

    expect(await readTimeline(owner, proposal)).toEqual([
      'Proposal P-0001 sent · $777.60',
    ]);
  });

  test('freezes everything that its page prints', async () => {
    const client = await createClient(owner);
    const property = await createProperty(owner, { clientId: client.id });
    const shape = await createMeasurement(owner, { propertyId: property.id });
    const proposal = await createSentProposal(owner, {
      property,
      items: [{ ...SAMPLE_ITEMS[0], measurementIds: [shape.id] }],
    });
    const pageAtSend = await readPage(server, proposal);

    await owner
      .patch('/company', { name: 'Renamed', taxRatePct: 20, terms: 'New' })
      .expect(200);
    await owner
      .put(`/clients/${client.id}`, { ...client, name: 'Renamed' })
      .expect(200);
    await owner.delete(`/measurements/${shape.id}`).expect(204);

    expect(await readPage(server, proposal)).toBe(pageAtSend);
  });

  test('locks the currency', async () => {
    await createSentProposal(owner);

    const response = await owner.patch('/company', { currency: 'EUR' });

    expect(response.body.errors[0].field).toBe('currency');
  });

  test('saves the recipient on a client who has no email', async () => {
    const client = await createClient(owner, { email: null });
    const property = await createProperty(owner, { clientId: client.id });

    await createSentProposal(
      owner,
      { property },
      { recipientEmail: ' Pat@Example.com ' },
    );

    const { body } = await owner.get(`/clients/${client.id}`);
    expect(body.email).toBe('pat@example.com');
  });

  test('sends one email for a repeated Idempotency-Key', async () => {
    const draft = await createProposal(owner);

    await postSend(owner, draft).set('Idempotency-Key', 'send');
    const { body } = await postSend(owner, draft).set(
      'Idempotency-Key',
      'send',
    );

    expect(await readEmails(server, body.recipientEmail)).toHaveLength(1);
  });

  test('resends when expectedSentAt is the last send', async () => {
    const proposal = await createSentProposal(owner);

    const response = await postSend(owner, proposal, {
      expectedSentAt: proposal.sentAt,
    });

    expect(response.status).toBe(200);
  });

  test('resends to another address without changing the history', async () => {
    const proposal = await createSentProposal(owner);

    const { body } = await postSend(owner, proposal, {
      recipientEmail: 'board@example.com',
    });

    expect(body.statusHistory).toEqual(proposal.statusHistory);
    expect(await readEmails(server, 'board@example.com')).toHaveLength(1);
  });
});

describe('refusing to send a proposal', () => {
  test.each([
    ['version_conflict', { version: 7 }],
    ['total_changed', { expectedTotal: 700 }],
  ])('answers %s with the current draft', async (code, fields) => {
    const response = await postSend(owner, await createProposal(owner), fields);

    expect(response.body).toMatchObject({
      status: 409,
      code,
      current: { status: 'draft', total: 777.6 },
    });
  });

  test.each([
    ['no lines', 'items', { items: [] }],
    ['a date that has passed', 'validUntil', { validUntil: '2020-01-01' }],
  ])('rejects %s', async (description, field, fields) => {
    const response = await postSend(owner, await createProposal(owner, fields));

    expect(response.body.errors[0].field).toBe(field);
  });

  test('keeps the draft when there is no email address', async () => {
    const client = await createClient(owner, { email: null });
    const property = await createProperty(owner, { clientId: client.id });
    const draft = await createProposal(owner, { property });

    const response = await postSend(owner, draft);

    expect(response.body.errors[0].field).toBe('recipientEmail');
    expect(await reloadDocument(owner, draft)).toEqual(draft);
  });

  test("rejects another company's snapshot", async () => {
    const snapshotUrl = await uploadImage(await createOwner(server));

    const response = await postSend(owner, await createProposal(owner), {
      snapshotUrl,
    });

    expect(response.body.errors[0].field).toBe('snapshotUrl');
  });

  test('rejects a second send that expects an unsent proposal', async () => {
    const fields = { expectedSentAt: null };
    const proposal = await createSentProposal(owner, {}, fields);

    const response = await postSend(owner, proposal, fields);

    expect(response.body).toMatchObject({
      code: 'already_sent',
      current: { status: 'sent' },
    });
  });

  test('rejects an answered proposal', async () => {
    const response = await postSend(owner, await createAcceptedProposal(owner));

    expect(response.body.code).toBe('proposal_closed');
  });
});

describe('issuing an invoice', () => {
  test('sending emails it', async () => {
    const invoice = await createSentInvoice(owner);

    expect(await readSubjects(server, invoice.recipientEmail)).toEqual([
      'Invoice INV-0001 from Northfield Landscape Co.',
    ]);
  });

  test('sending asks for a new due date when it has passed', async () => {
    const draft = await createInvoice(owner, { dueDate: '2020-01-01' });

    const response = await postSend(owner, draft);

    expect(response.body.errors).toEqual([
      {
        field: 'dueDate',
        message: 'Jan 1, 2020 has passed. Choose a new date.',
      },
    ]);
  });

  test('the pay link issues a draft without an email', async () => {
    const draft = await createInvoice(owner);

    const response = await owner.post(`/invoices/${draft.id}/pay-link`);

    expect(response.body).toMatchObject({
      url: `${server.url}/i/${draft.publicToken}`,
      invoice: { status: 'sent', deliveryStatus: null },
    });
  });
});
