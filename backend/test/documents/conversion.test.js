import { beforeEach, describe, expect, test } from 'vitest';
import { createOwner, getSuccessBody } from '../support/accounts.js';
import {
  createAcceptedProposal,
  createSentInvoice,
  createSentProposal,
  postSend,
  postVoid,
  readTimeline,
  reloadDocument,
} from '../support/documents.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { insertPayment, ITEMS_WITH_OPTIONS } from './fixtures.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const postConversion = ({ id }) => owner.post(`/proposals/${id}/invoice`);

const convertProposal = proposal => getSuccessBody(postConversion(proposal));

describe('converting', () => {
  test('keeps the accepted discount and tax rate', async () => {
    const proposal = await createAcceptedProposal(owner, { discount: 120 });
    await owner.patch('/company', { taxRatePct: 20 });

    expect(await convertProposal(proposal)).toMatchObject({
      number: 'INV-0001',
      status: 'draft',
      total: 648,
    });
  });

  test('carries only the chosen options', async () => {
    const proposal = await createAcceptedProposal(
      owner,
      { items: ITEMS_WITH_OPTIONS },
      { selectedItemIds: ['mowing'] },
    );

    const { items } = await convertProposal(proposal);

    expect(items.map(line => line.description)).toEqual([
      'Overseeding',
      'Spring cleanup',
      'Mowing',
    ]);
  });

  test('returns the same invoice twice', async () => {
    const proposal = await createAcceptedProposal(owner);

    const invoices = await Promise.all([
      convertProposal(proposal),
      convertProposal(proposal),
    ]);

    expect(invoices.map(({ number }) => number)).toEqual([
      'INV-0001',
      'INV-0001',
    ]);
  });

  test('refuses an unanswered proposal', async () => {
    const response = await postConversion(await createSentProposal(owner));

    expect(response.body.code).toBe('proposal_not_accepted');
  });
});

describe('converting again after a void', () => {
  const replaceInvoice = async payment => {
    const proposal = await createAcceptedProposal(owner);
    const original = await getSuccessBody(
      postSend(owner, await convertProposal(proposal)),
    );
    await insertPayment(owner, original, payment);
    await postVoid(owner, original).expect(200);
    return { original, replacement: await convertProposal(proposal) };
  };

  test('credits a cash payment to the new invoice', async () => {
    const { replacement } = await replaceInvoice({ amount: 300 });

    expect(replacement).toMatchObject({
      number: 'INV-0002',
      status: 'partially_paid',
      balance: 477.6,
    });
  });

  test('takes the payment off the void invoice', async () => {
    const { original } = await replaceInvoice({ amount: 300, method: 'check' });

    const { body } = await owner.get(`/payments?invoiceId=${original.id}`);
    expect(body.items).toEqual([]);
    expect((await reloadDocument(owner, original)).amountPaid).toBe(0);
  });

  test('leaves a reversed payment behind', async () => {
    const { replacement } = await replaceInvoice({
      amount: 300,
      reversedAt: '2026-03-10T18:00:00Z',
    });

    expect(replacement).toMatchObject({ status: 'draft', amountPaid: 0 });
  });
});

describe('voiding', () => {
  test.each([
    [0, 409],
    [299, 409],
    [300, 200],
  ])(
    'with %d of a 300 card payment refunded answers %d',
    async (refundedAmount, status) => {
      const invoice = await createSentInvoice(owner);
      await insertPayment(owner, invoice, {
        method: 'card',
        amount: 300,
        refundedAmount,
      });

      expect((await postVoid(owner, invoice)).status).toBe(status);
    },
  );

  test('closes the pay link', async () => {
    const invoice = await createSentInvoice(owner);
    await postVoid(owner, invoice);

    const response = await owner.post(`/invoices/${invoice.id}/pay-link`);

    expect(response.body.code).toBe('invoice_void');
  });

  test('twice adds one timeline entry', async () => {
    const invoice = await createSentInvoice(owner);

    await postVoid(owner, invoice);
    await postVoid(owner, invoice);

    expect(await readTimeline(owner, invoice)).toEqual([
      'Invoice INV-0001 voided',
      'Invoice INV-0001 sent · $777.60',
    ]);
  });
});
