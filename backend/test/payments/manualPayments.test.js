import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createEstimator, createOwner } from '../support/accounts.js';
import {
  createSentInvoice,
  postVoid,
  readTimeline,
  reloadDocument,
} from '../support/documents.js';
import { readEmails } from '../support/inbox.js';
import {
  listPayments,
  postPayment,
  postReversal,
} from '../support/payments.js';
import { createInvoice } from '../support/records.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let owner;
let invoice;

beforeAll(async () => {
  owner = await createOwner(server);
});

beforeEach(async () => {
  invoice = await createSentInvoice(owner);
});

const findReceipt = async () =>
  (await readEmails(server, invoice.recipientEmail)).find(({ subject }) =>
    subject.startsWith('Receipt'),
  );

describe('recording a payment', () => {
  test('leaves $477.60 owed after $300.00 on $777.60', async () => {
    const response = await postPayment(owner, invoice).expect(201);

    expect(response.body).toMatchObject({
      status: 'partially_paid',
      amountPaid: 300,
      balance: 477.6,
    });
  });

  test('marks the invoice paid when the payments reach its total', async () => {
    await postPayment(owner, invoice, { amount: 777.3 });

    const response = await postPayment(owner, invoice, { amount: 0.3 });

    expect(response.body).toMatchObject({ status: 'paid', balance: 0 });
  });

  test.each([
    ['amount', 777.61, 'That is more than the $777.60 still owed.'],
    ['amount', 0, 'Enter an amount above 0.'],
    ['amount', -5, 'Enter an amount above 0.'],
    ['amount', 10.005, 'Use at most 2 decimal places.'],
    ['paidOn', '2999-01-01', 'Choose today or an earlier day.'],
    ['paidOn', '0027-01-01', 'Choose Jan 1, 2000 or a later day.'],
  ])('rejects %s %s', async (field, value, message) => {
    const response = await postPayment(owner, invoice, {
      [field]: value,
    }).expect(422);

    expect(response.body.errors).toEqual([{ field, message }]);
  });

  test('accepts one of two concurrent payments that together overpay', async () => {
    const responses = await Promise.all([
      postPayment(owner, invoice, { amount: 500 }),
      postPayment(owner, invoice, { amount: 500 }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  test('records a retried request once', async () => {
    await postPayment(owner, invoice).set('Idempotency-Key', invoice.id);
    await postPayment(owner, invoice).set('Idempotency-Key', invoice.id);

    expect(await listPayments(owner, invoice)).toHaveLength(1);
  });

  test('refuses a second payment that expects the earlier balance', async () => {
    await postPayment(owner, invoice, { expectedBalance: 777.6 }).expect(201);

    const response = await postPayment(owner, invoice, {
      expectedBalance: 777.6,
    });

    expect(response.body).toMatchObject({
      code: 'balance_changed',
      current: { balance: 477.6 },
    });
  });

  test('issues a draft', async () => {
    const response = await postPayment(owner, await createInvoice(owner));

    expect(response.body.status).toBe('partially_paid');
  });

  test('does not issue a draft when the payment is rejected', async () => {
    const draft = await createInvoice(owner);

    await postPayment(owner, draft, { amount: 1000 }).expect(422);

    expect((await reloadDocument(owner, draft)).status).toBe('draft');
  });

  test('refuses a void invoice', async () => {
    await postVoid(owner, invoice);

    const response = await postPayment(owner, invoice);

    expect(response.body.code).toBe('invoice_void');
  });

  test("dates an earlier check at noon in the company's time zone", async () => {
    await postPayment(owner, invoice, {
      method: 'check',
      paidOn: '2026-07-01',
      reference: ' 1042 ',
    });

    expect(await listPayments(owner, invoice)).toMatchObject([
      {
        method: 'check',
        paidAt: '2026-07-01T19:00:00.000Z',
        reference: '1042',
      },
    ]);
  });

  test("dates a payment by the company's day of paidAt", async () => {
    await postPayment(owner, invoice, { paidAt: '2026-07-02T03:00:00Z' });

    expect(await listPayments(owner, invoice)).toMatchObject([
      { paidAt: '2026-07-01T19:00:00.000Z' },
    ]);
  });

  test('adds a timeline entry', async () => {
    await postPayment(owner, invoice);

    expect(await readTimeline(owner, invoice)).toContain(
      `$300.00 cash payment on ${invoice.number}`,
    );
  });

  test('emails a receipt with the amount and the remaining balance', async () => {
    await postPayment(owner, invoice);

    expect((await findReceipt()).text).toMatch(
      /\$300\.00 cash payment.*Balance due.*\$477\.60/s,
    );
  });

  test('emails no receipt when shouldEmailReceipt is false', async () => {
    await postPayment(owner, invoice, { shouldEmailReceipt: false }).expect(
      201,
    );

    expect(await findReceipt()).toBeUndefined();
  });
});

describe('reversing a payment', () => {
  let payment;

  beforeEach(async () => {
    await postPayment(owner, invoice);
    [payment] = await listPayments(owner, invoice);
  });

  test('restores the balance', async () => {
    const response = await postReversal(owner, payment);

    expect(response.body).toMatchObject({ status: 'sent', balance: 777.6 });
  });

  test('keeps the payment, with the first reason given', async () => {
    await postReversal(owner, payment, 'Bounced');
    await postReversal(owner, payment, 'Second attempt').expect(200);

    expect(await listPayments(owner, invoice)).toMatchObject([
      { amount: 300, reversalReason: 'Bounced' },
    ]);
  });

  test('requires a reason', async () => {
    const response = await postReversal(owner, payment, '  ');

    expect(response.body.errors).toEqual([
      { field: 'reason', message: 'Enter a reason.' },
    ]);
  });

  test('is refused to an estimator', async () => {
    const response = await postReversal(await createEstimator(owner), payment);

    expect(response.status).toBe(403);
  });
});
