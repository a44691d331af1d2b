import { expect, test } from 'vitest';
import { postPayment } from '../support/payments.js';
import { setUpCardPayments } from './support/setUpCardPayments.js';

const fixture = setUpCardPayments();

const recordOverpayment = async () => {
  const session = await fixture.payAtProcessor();
  await postPayment(fixture.owner, fixture.invoice);
  await fixture.deliverEvents();
  return session.payment_intent;
};

test('records a payment whose webhook never came', async () => {
  await fixture.payAtProcessor();

  await fixture.runReconciliation();

  expect((await fixture.reloadInvoice()).status).toBe('paid');
});

test('leaves open a session that the client is still filling in', async () => {
  await fixture.startCheckout();

  await fixture.runReconciliation();

  expect(fixture.listSessions('open')).toHaveLength(1);
});

test('expires a session that cash made stale during an outage', async () => {
  await fixture.startCheckout();
  fixture.processor.setAvailable(false);
  await postPayment(fixture.owner, fixture.invoice).expect(201);
  await fixture.server.runJobs();
  await fixture.runReconciliation();
  fixture.processor.setAvailable(true);

  await fixture.runReconciliation();

  expect(fixture.listSessions('expired')).toHaveLength(1);
});

test('creates a refund whose job never ran', async () => {
  const paymentIntentId = await recordOverpayment();

  await fixture.runReconciliation();

  expect(fixture.processor.charges.listRefunds(paymentIntentId)).toMatchObject([
    { amount: 30_000 },
  ]);
});

test('does not repeat a refund that a killed worker created but did not store', async () => {
  const { charges } = fixture.processor;
  const paymentIntentId = await recordOverpayment();
  const request = await fixture.server.dependencies
    .database('refunds')
    .where({ paymentIntentId })
    .first();
  charges.createRefund(fixture.owner.company.paymentAccountId, {
    payment_intent: paymentIntentId,
    amount: 30_000,
    metadata: { refund_id: request.id },
  });

  await fixture.runReconciliation();

  expect(charges.listRefunds(paymentIntentId)).toHaveLength(1);
});
