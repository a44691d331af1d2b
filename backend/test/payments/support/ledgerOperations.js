import fc from 'fast-check';
import { expect } from 'vitest';
import { postVoid } from '../../support/documents.js';
import { postPayment, postReversal } from '../../support/payments.js';

const selectItem = (items, index) => items[index % items.length];

const expectNoServerError = async pendingResponse =>
  expect((await pendingResponse).status).toBeLessThan(500);

/** Returns the processor's refunds on the fixture's invoice. */
export const listRefunds = ({ listSessions, processor }) =>
  listSessions('complete').flatMap(session =>
    processor.charges.listRefunds(session.payment_intent),
  );

/** Each takes the fixture with `events`, every webhook so far, and its input. */
const OPERATIONS = {
  recordCash: ({ owner, invoice }, { cents }) =>
    expectNoServerError(
      postPayment(owner, invoice, {
        amount: cents / 100,
        shouldEmailReceipt: false,
      }),
    ),

  reversePayment: async ({ owner, listPayments }, { index }) => {
    const payment = selectItem(await listPayments(), index);
    if (payment) {
      await expectNoServerError(postReversal(owner, payment));
    }
  },

  voidInvoice: ({ owner, invoice }) =>
    expectNoServerError(postVoid(owner, invoice)),

  startCheckout: ({ startCheckout }, { portion }) => startCheckout(portion),

  payOpenSession: ({ listSessions, processor }) => {
    listSessions('open').forEach(({ id }) => processor.sessions.paySession(id));
  },

  refundCharge: (
    { listSessions, owner, processor, refundInDashboard },
    { index, cents },
  ) => {
    const session = selectItem(listSessions('complete'), index);
    const charge =
      session &&
      processor.charges.getCharge(
        owner.company.paymentAccountId,
        session.payment_intent,
      );
    if (charge && !charge.refunded) {
      refundInDashboard(
        session,
        Math.min(cents, charge.amount - charge.amount_refunded),
      );
    }
  },

  failRefund: (context, { index }) => {
    const refund = selectItem(listRefunds(context), index);
    if (refund) {
      context.processor.charges.failRefund(refund.id);
    }
  },

  deliverAnyEvent: async ({ events, processor: { webhooks } }, { index }) => {
    events.push(...webhooks.takeEvents());
    const event = selectItem(events, index);
    if (event) {
      expect(await webhooks.deliverEvent(event)).toBe(204);
    }
  },

  runReconciliation: ({ runReconciliation }) => runReconciliation(),
};

const createOperationArbitrary = weightsByName =>
  fc.record({
    name: fc.oneof(
      ...Object.entries(weightsByName).map(([name, weight]) => ({
        arbitrary: fc.constant(name),
        weight,
      })),
    ),
    cents: fc.integer({ min: 1, max: 77_760 }),
    index: fc.nat(20),
    portion: fc.constantFrom('deposit', 'balance'),
  });

/** A step is one change at the processor, then concurrent work on the server. */
export const stepArbitrary = fc.record({
  processorOperation: createOperationArbitrary({
    payOpenSession: 4,
    refundCharge: 3,
    failRefund: 1,
  }),
  serverOperations: fc.array(
    createOperationArbitrary({
      recordCash: 8,
      reversePayment: 4,
      voidInvoice: 1,
      startCheckout: 10,
      deliverAnyEvent: 8,
      runReconciliation: 2,
    }),
    { minLength: 1, maxLength: 3 },
  ),
});

export const runStep = async (
  context,
  { processorOperation, serverOperations },
) => {
  const runOperation = operation =>
    OPERATIONS[operation.name](context, operation);
  runOperation(processorOperation);
  await Promise.all(serverOperations.map(runOperation));
};
