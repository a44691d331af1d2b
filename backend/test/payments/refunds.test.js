import { beforeEach, describe, expect, test } from 'vitest';
import { postVoid } from '../support/documents.js';
import { readSubjects } from '../support/inbox.js';
import { postPayment } from '../support/payments.js';
import { setUpCardPayments } from './support/setUpCardPayments.js';

const fixture = setUpCardPayments();
const { server } = fixture;
let session;

beforeEach(async () => {
  session = await fixture.payAtProcessor();
});

const listRefunds = () =>
  fixture.processor.charges.listRefunds(session.payment_intent);

const readOwnerSubjects = () => readSubjects(server, fixture.owner.user.email);

describe("a refund from the processor's dashboard", () => {
  test('reopens the refunded part of the balance', async () => {
    await fixture.deliverEvents();

    fixture.refundInDashboard(session, 10_000);
    await fixture.deliverEvents();

    expect(await fixture.reloadInvoice()).toMatchObject({
      status: 'partially_paid',
      balance: 100,
    });
  });

  test('is recorded when its event arrives before that of the payment', async () => {
    const { webhooks } = fixture.processor;
    const [paidEvent] = webhooks.takeEvents();
    fixture.refundInDashboard(session, 10_000);

    await fixture.deliverEvents();
    await webhooks.deliverEvent(paidEvent);

    expect(await fixture.listPayments()).toMatchObject([
      { amount: 777.6, refundedAmount: 100 },
    ]);
  });

  test('no longer counts once it fails', async () => {
    const refund = fixture.refundInDashboard(session, 10_000);
    await fixture.deliverEvents();

    fixture.processor.charges.failRefund(refund.id);
    await fixture.deliverEvents();

    expect((await fixture.reloadInvoice()).status).toBe('paid');
  });

  test.each([
    [77_759, 409],
    [77_760, 200],
  ])('of %i cents makes Void answer %i', async (amount, expectedStatus) => {
    fixture.refundInDashboard(session, amount);
    await fixture.deliverEvents();

    expect((await postVoid(fixture.owner, fixture.invoice)).status).toBe(
      expectedStatus,
    );
  });
});

describe('a charge reported after $300.00 in cash', () => {
  beforeEach(async () => {
    await postPayment(fixture.owner, fixture.invoice).expect(201);
    await fixture.deliverEvents();
  });

  test('is recorded in full, with the excess counted as refunded', async () => {
    expect((await fixture.listPayments())[0]).toMatchObject({
      amount: 777.6,
      refundedAmount: 300,
    });
  });

  test('has $300.00 refunded, once', async () => {
    await Promise.all([server.runJobs(), fixture.runReconciliation()]);
    await fixture.deliverEvents();

    expect(listRefunds()).toMatchObject([{ amount: 30_000 }]);
    expect((await fixture.reloadInvoice()).amountPaid).toBe(777.6);
  });

  test('is reported to the owner', async () => {
    expect(await readOwnerSubjects()).toContain(
      `Oak Ridge HOA overpaid ${fixture.invoice.number}: $300.00 is being refunded`,
    );
  });

  test('has only the rest refunded when the owner refunded most of it first', async () => {
    fixture.refundInDashboard(session, 70_000);

    await server.runJobs();

    expect(listRefunds()).toMatchObject([
      { amount: 70_000 },
      { amount: 7_760 },
    ]);
  });

  test('leads to another email to the owner when its refund fails', async () => {
    await server.runJobs();

    fixture.processor.charges.failRefund(listRefunds()[0].id);
    await fixture.deliverEvents();

    expect(await readOwnerSubjects()).toContain(
      `The $300.00 refund on ${fixture.invoice.number} failed`,
    );
  });
});

test('refunds in full a charge reported after the invoice was voided', async () => {
  await postVoid(fixture.owner, fixture.invoice).expect(200);

  await server.runJobs();

  expect(listRefunds()).toMatchObject([{ amount: 77_760 }]);
});
