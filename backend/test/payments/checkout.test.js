import { describe, expect, test } from 'vitest';
import { TEST_CARDS } from '../../dev/cardProcessor/testCards.js';
import { buildSingleLine } from '../documents/fixtures.js';
import { createOwner } from '../support/accounts.js';
import { createSentInvoice, postVoid } from '../support/documents.js';
import {
  createConnectedOwner,
  postPayment,
  postReversal,
  startCheckout,
} from '../support/payments.js';
import { createDepositInvoice } from './support/createDepositInvoice.js';
import { setUpCardPayments } from './support/setUpCardPayments.js';

const fixture = setUpCardPayments();
const { server } = fixture;

const listOpenAmounts = () =>
  fixture.listSessions('open').map(session => session.amount_total);

const loadPage = async url => (await fetch(url)).text();

const loadSuccessPage = ({ id, success_url }) =>
  loadPage(success_url.replace('{CHECKOUT_SESSION_ID}', id));

describe('starting a checkout', () => {
  test('charges the balance in cents', async () => {
    await fixture.startCheckout();

    expect(fixture.listSessions('open')).toMatchObject([
      { amount_total: 77760, currency: 'usd' },
    ]);
  });

  test('gives two concurrent tabs the one open session', async () => {
    const [first, second] = await Promise.all([
      fixture.startCheckout(),
      fixture.startCheckout(),
    ]);

    expect(second.url).toBe(first.url);
    expect(fixture.listSessions('open')).toMatchObject([{ url: first.url }]);
  });

  test('replaces a session that has expired', async () => {
    fixture.processor.sessions.expireSession(
      (await fixture.startCheckout()).sessionId,
    );

    await fixture.startCheckout();

    expect(listOpenAmounts()).toEqual([77760]);
  });

  test('records an unreported payment instead of charging again', async () => {
    await fixture.payAtProcessor();

    await fixture.startCheckout();

    expect(listOpenAmounts()).toEqual([]);
    expect((await fixture.reloadInvoice()).status).toBe('paid');
  });

  test('opens no session for a void invoice', async () => {
    await postVoid(fixture.owner, fixture.invoice);

    const { url } = await fixture.startCheckout();

    expect(await loadPage(url)).toContain('This invoice is void');
  });

  test.each([
    [0.49, 'amount_too_small'],
    [0.5, null],
    [999_999.99, null],
    [1_000_000, 'amount_too_large'],
  ])(
    'answers a total of %d with the notice %s',
    async (total, expectedNotice) => {
      await fixture.resetInvoice(buildSingleLine(total));

      expect((await fixture.startCheckout()).notice).toBe(expectedNotice);
    },
  );

  test.each([
    ['a minimum that only the processor knows', 'JMD', 0.2, 'amount_too_small'],
    [
      'a currency that has no cents at the processor',
      'MGA',
      5000,
      'card_unavailable',
    ],
  ])('reports %s', async (_name, currency, total, expectedNotice) => {
    const owner = await createConnectedOwner(server, { currency });
    const invoice = await createSentInvoice(owner, buildSingleLine(total));

    expect((await startCheckout(server, invoice)).notice).toBe(expectedNotice);
  });

  test('is unavailable for a company with no payment account', async () => {
    const invoice = await createSentInvoice(await createOwner(server));

    expect((await startCheckout(server, invoice)).notice).toBe(
      'card_unavailable',
    );
  });

  test('tells the client when the processor is down', async () => {
    fixture.processor.setAvailable(false);

    const { url } = await fixture.startCheckout();

    expect(await loadPage(url)).toContain('Card payments are unavailable');
  });

  test('records nothing for a declined card', async () => {
    const { url } = await fixture.startCheckout();

    await fetch(url, {
      method: 'POST',
      body: new URLSearchParams({ cardNumber: TEST_CARDS.declined }),
    });
    await fixture.runReconciliation();

    expect(await fixture.listPayments()).toEqual([]);
  });
});

describe('an open session', () => {
  test.each([
    ['a cash payment', ({ owner, invoice }) => postPayment(owner, invoice)],
    [
      'a reversal',
      async ({ owner, listPayments }) =>
        postReversal(owner, (await listPayments())[0]),
    ],
    ['a void', ({ owner, invoice }) => postVoid(owner, invoice)],
  ])('is expired by %s', async (_name, changeBalance) => {
    await postPayment(fixture.owner, fixture.invoice);
    await fixture.startCheckout();

    await changeBalance(fixture);
    await server.runJobs();

    expect(fixture.listSessions('expired')).toHaveLength(1);
  });

  test('is replaced by one for the new balance after a cash payment', async () => {
    await fixture.startCheckout();
    await postPayment(fixture.owner, fixture.invoice);

    await fixture.startCheckout();

    expect(listOpenAmounts()).toEqual([47760]);
  });
});

describe('a deposit', () => {
  test('is charged first, and the rest afterwards', async () => {
    fixture.invoice = await createDepositInvoice(fixture.owner);

    await fixture.payAtProcessor('deposit');
    await fixture.deliverEvents();
    await fixture.payAtProcessor('balance');
    await fixture.deliverEvents();

    expect(await fixture.listPayments()).toMatchObject([
      { amount: 583.2 },
      { amount: 194.4 },
    ]);
  });

  test('has its session replaced when the client chooses to pay in full', async () => {
    fixture.invoice = await createDepositInvoice(fixture.owner);
    await fixture.startCheckout('deposit');

    await fixture.startCheckout('balance');

    expect(listOpenAmounts()).toEqual([77760]);
  });

  test('is not charged again from a stale page', async () => {
    fixture.invoice = await createDepositInvoice(fixture.owner);
    await fixture.payAtProcessor('deposit');
    await fixture.deliverEvents();

    expect((await fixture.startCheckout('deposit')).notice).toBe(
      'payment_received',
    );
  });
});

describe('returning from checkout', () => {
  test('shows one payment, both before and after the webhook', async () => {
    const session = await fixture.payAtProcessor();

    expect(await loadSuccessPage(session)).toContain('Paid in full');
    await fixture.deliverEvents();
    expect(await loadSuccessPage(session)).toContain('Paid in full');
    expect(await fixture.listPayments()).toHaveLength(1);
  });

  test('records nothing for a session that is not paid', async () => {
    await fixture.startCheckout();

    await loadSuccessPage(fixture.listSessions('open')[0]);

    expect(await fixture.listPayments()).toEqual([]);
  });

  test('says that the payment is being confirmed when the processor is down', async () => {
    const session = await fixture.payAtProcessor();
    fixture.processor.setAvailable(false);

    expect(await loadSuccessPage(session)).toContain(
      'We are confirming your payment',
    );
  });
});
