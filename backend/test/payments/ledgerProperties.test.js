import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDepositInvoice } from './support/createDepositInvoice.js';
import {
  listRefunds,
  runStep,
  stepArbitrary,
} from './support/ledgerOperations.js';
import { setUpCardPayments } from './support/setUpCardPayments.js';

const RUN_PARAMETERS = { seed: 20270109, numRuns: 40 };
const TEST_TIMEOUT_MS = 600_000;

const fixture = setUpCardPayments();

const convertToCents = amount => Math.round(amount * 100);

const sumNetCents = payments =>
  sumBy(payments, ({ amount, refundedAmount, reversedAt }) =>
    reversedAt ? 0 : convertToCents(amount) - convertToCents(refundedAmount),
  );

const listCardPayments = async () =>
  (await fixture.listPayments()).filter(({ method }) => method === 'card');

const expectAmountPaidToEqualNetPayments = async () => {
  const { amountPaid } = await fixture.reloadInvoice();
  expect(convertToCents(amountPaid)).toBe(
    sumNetCents(await fixture.listPayments()),
  );
};

const expectEveryCapturedCentRecorded = async () => {
  const captured = fixture.listSessions('complete').map(session => [
    session.payment_intent,
    {
      cents: session.amount_total,
      refundedCents: fixture.processor.charges.getCharge(
        fixture.owner.company.paymentAccountId,
        session.payment_intent,
      ).amount_refunded,
    },
  ]);
  const recorded = (await listCardPayments()).map(payment => [
    payment.externalId,
    {
      cents: convertToCents(payment.amount),
      refundedCents: convertToCents(payment.refundedAmount),
    },
  ]);
  expect(new Map(recorded)).toEqual(new Map(captured));
};

const expectNoExcessKept = async () => {
  const { amountPaid, status } = await fixture.reloadInvoice();
  expect(amountPaid).toBeLessThanOrEqual(777.6);
  if (status === 'void') {
    expect(sumNetCents(await listCardPayments())).toBe(0);
  }
};

/** Delivers every event again, newest first, and finishes the pending refunds. */
const finishPendingWork = async events => {
  const { webhooks } = fixture.processor;
  for (const event of [...events, ...webhooks.takeEvents()].reverse()) {
    await webhooks.deliverEvent(event);
  }
  await fixture.runReconciliation();
  await fixture.deliverEvents();
};

const checkSteps = async steps => {
  fixture.invoice = await createDepositInvoice(fixture.owner);
  const context = { ...fixture, events: [] };
  for (const step of steps) {
    await runStep(context, step);
    await expectAmountPaidToEqualNetPayments();
    expect(fixture.listSessions('open').length).toBeLessThanOrEqual(1);
  }
  await finishPendingWork(context.events);
  await expectAmountPaidToEqualNetPayments();
  await expectEveryCapturedCentRecorded();
  if (listRefunds(fixture).every(({ status }) => status !== 'failed')) {
    await expectNoExcessKept();
  }
};

test(
  'accounts for every cent in any interleaving of payments, refunds and webhooks',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 5, maxLength: 12 }),
        checkSteps,
      ),
      RUN_PARAMETERS,
    ),
  TEST_TIMEOUT_MS,
);
