import { beforeAll, beforeEach } from 'vitest';
import { reconcilePayments } from '../../../services/payments/reconciliation.js';
import { createSentInvoice, reloadDocument } from '../../support/documents.js';
import {
  createConnectedOwner,
  listPayments,
  startCheckout,
} from '../../support/payments.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

/**
 * Returns a fixture with the `server`, its card `processor`, a connected `owner`
 * and, new for each test, a sent `invoice` of $777.60. Webhooks stay queued until
 * a test delivers them.
 */
export const setUpCardPayments = () => {
  const server = setUpTestServer();
  const fixture = {
    server,
    startCheckout: portion => startCheckout(server, fixture.invoice, portion),
    /** Pays at the processor only, and returns the session. */
    payAtProcessor: async portion =>
      fixture.processor.sessions.paySession(
        (await fixture.startCheckout(portion)).sessionId,
      ),
    deliverEvents: () => fixture.processor.webhooks.deliverQueuedEvents(),
    runReconciliation: () => reconcilePayments(server.dependencies),
    reloadInvoice: () => reloadDocument(fixture.owner, fixture.invoice),
    listPayments: () => listPayments(fixture.owner, fixture.invoice),
    listSessions: status =>
      fixture.processor.sessions.listSessions({
        client_reference_id: fixture.invoice.id,
        status,
      }),
    /** `amount` is in cents. */
    refundInDashboard: ({ payment_intent }, amount) =>
      fixture.processor.charges.createRefund(
        fixture.owner.company.paymentAccountId,
        { payment_intent, amount },
      ),
    resetInvoice: async fields => {
      fixture.processor.setAvailable(true);
      fixture.processor.webhooks.takeEvents();
      fixture.invoice = await createSentInvoice(fixture.owner, fields);
    },
  };

  beforeAll(async () => {
    fixture.processor = server.standIns.cardProcessor;
    fixture.owner = await createConnectedOwner(server);
  });
  beforeEach(() => fixture.resetInvoice());
  return fixture;
};
