import { beforeEach, describe, expect, test } from 'vitest';
import { createOwner } from '../support/accounts.js';
import {
  createAcceptedProposal,
  createSentInvoice,
  createSentProposal,
  postVoid,
} from '../support/documents.js';
import {
  createInvoice,
  createProposal,
  SAMPLE_ITEMS,
} from '../support/records.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  buildSingleLine,
  enableCardPayments,
  insertPayment,
  readPage,
} from './fixtures.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

describe.each([
  ['proposal', createSentProposal, createProposal],
  ['invoice', createSentInvoice, createInvoice],
])('the %s page', (typeName, createSentDocument, createDraft) => {
  test('prints the marked-up price and none of its parts', async () => {
    const document = await createSentDocument(owner, {
      items: [
        {
          description: 'Tree',
          qty: 2,
          unit: 'each',
          unitPrice: 431.17,
          markupPct: 17.35,
          unitCost: 263.91,
        },
      ],
    });

    const html = await readPage(server, document);

    expect(html).toContain('2 each × $505.98');
    expect(html).not.toMatch(/431\.17|17\.35|263\.91|markup|unitCost/i);
  });

  test('is under 50 KB with 60 lines', async () => {
    const document = await createSentDocument(owner, {
      items: Array(60).fill(SAMPLE_ITEMS[0]),
    });

    expect(Buffer.byteLength(await readPage(server, document))).toBeLessThan(
      50_000,
    );
  });

  test('does not exist for a draft', async () => {
    expect(await readPage(server, await createDraft(owner))).toContain(
      'This link does not work',
    );
  });

  test('keeps its token out of the log', async () => {
    const document = await createSentDocument(owner);

    await readPage(server, document);
    await server.runJobs();

    expect(server.logLines.join()).not.toContain(document.publicToken);
  });
});

describe('paying on the invoice page', () => {
  const readPayButtons = async invoice =>
    (await readPage(server, invoice)).match(/Pay [^<]+(?=<\/button>)/g) ?? [];

  test('shows instructions and no button with no payment account', async () => {
    await owner.patch('/company', { paymentInstructions: 'Mail a check.' });
    const invoice = await createSentInvoice(owner);

    expect(await readPage(server, invoice)).toContain('Mail a check.');
    expect(await readPayButtons(invoice)).toEqual([]);
  });

  test('offers the balance after a partial payment', async () => {
    await enableCardPayments(owner);
    const invoice = await createSentInvoice(owner);
    await insertPayment(owner, invoice, { amount: 300 });

    expect(await readPayButtons(invoice)).toEqual(['Pay $477.60 by card']);
  });

  test('offers the deposit or the full balance', async () => {
    await enableCardPayments(owner);
    const { invoiceId } = await createAcceptedProposal(owner, {
      depositPct: 25,
    });
    const { body: invoice } = await owner.get(`/invoices/${invoiceId}`);

    expect(await readPayButtons(invoice)).toEqual([
      'Pay $194.40 deposit',
      'Pay $777.60 in full',
    ]);
  });

  test.each([
    [0.49, 'USD', 0],
    [0.5, 'USD', 1],
    [999_999.99, 'USD', 1],
    [1_000_000, 'USD', 0],
    [9.99, 'MXN', 0],
    [1_000_000, 'HUF', 1],
    [5_000, 'MGA', 0],
  ])('offers %d %s with %i button', async (total, currency, expectedCount) => {
    await owner.patch('/company', { currency }).expect(200);
    await enableCardPayments(owner);
    const invoice = await createSentInvoice(owner, buildSingleLine(total));

    expect(await readPayButtons(invoice)).toHaveLength(expectedCount);
  });

  test.each([
    [0.49, 'The balance is too small to pay by card.'],
    [1_000_000, 'The balance is too large to pay by card.'],
  ])('says why a card cannot pay %d', async (total, expectedText) => {
    await enableCardPayments(owner);
    const invoice = await createSentInvoice(owner, buildSingleLine(total));

    expect(await readPage(server, invoice)).toContain(expectedText);
  });

  test('offers only the deposit of a balance that is too large', async () => {
    await enableCardPayments(owner);
    const { invoiceId } = await createAcceptedProposal(owner, {
      ...buildSingleLine(1_000_000),
      depositPct: 25,
    });
    const { body: invoice } = await owner.get(`/invoices/${invoiceId}`);

    expect(await readPayButtons(invoice)).toEqual(['Pay $250,000.00 deposit']);
  });

  test('offers nothing on a void invoice', async () => {
    await enableCardPayments(owner);
    const invoice = await createSentInvoice(owner);
    await postVoid(owner, invoice);

    expect(await readPayButtons(invoice)).toEqual([]);
  });

  test('stays open after the client is deleted', async () => {
    await enableCardPayments(owner);
    const invoice = await createSentInvoice(owner);
    await owner.delete(`/clients/${invoice.clientId}`).expect(204);

    expect(await readPayButtons(invoice)).toEqual(['Pay $777.60 by card']);
  });

  test('explains an unavailable card processor', async () => {
    const html = await readPage(
      server,
      await createSentInvoice(owner),
      '?notice=card_unavailable',
    );

    expect(html).toContain('Card payments are unavailable');
  });

  test('confirms no payment from the URL alone', async () => {
    const html = await readPage(
      server,
      await createSentInvoice(owner),
      '?notice=payment_received',
    );

    expect(html).not.toContain('Payment received');
  });
});

test.each(['/p/unknown', '/i/unknown/pdf', '/p/%00', '/p/'])(
  '%s is a 404 page',
  async path => {
    const response = await server.request.get(path);

    expect(response).toMatchObject({ status: 404, type: 'text/html' });
  },
);

test('a server error is a page without details', async () => {
  const proposal = await createSentProposal(owner);
  await server.dependencies
    .database('proposals')
    .where({ id: proposal.id })
    .update({ frozenDetails: {} });

  const html = await readPage(server, proposal);

  expect(html).toContain('Something went wrong on our side');
  expect(html).not.toContain('TypeError');
});
