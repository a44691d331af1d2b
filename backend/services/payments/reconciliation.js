import { shuffle } from 'es-toolkit';
import {
  findCheckout,
  findCheckoutsAwaitingRefund,
  findUnclosedCheckouts,
} from '../../models/checkouts.js';
import { synchronizeCheckout } from './cardPayments.js';
import { synchronizeRefunds } from './refunds.js';

// Keeps runs from accumulating and occupying every worker during an outage.
const RUN_TIMEOUT_MS = 40_000;

/** Finishes whatever is pending on one checkout: payment, expiry or refund. */
export const reconcileCheckout = async (dependencies, { checkoutId }) => {
  const checkout = await findCheckout(dependencies.database, {
    id: checkoutId,
  });
  if (!checkout || !dependencies.paymentGateway) {
    return;
  }
  if (checkout.status !== 'closed') {
    await synchronizeCheckout(dependencies, checkout);
  } else if (checkout.paymentIntentId) {
    await synchronizeRefunds(dependencies, checkout);
  }
};

/**
 * Recovers from lost webhooks, outages and killed workers. It finds its work in
 * the tables, not the job queue, where a dead worker's job stays locked for hours.
 */
export const reconcilePayments = async dependencies => {
  const { database, logger } = dependencies;
  const timeout = AbortSignal.timeout(RUN_TIMEOUT_MS);
  const checkouts = [
    ...(await findUnclosedCheckouts(database)),
    ...(await findCheckoutsAwaitingRefund(database)),
  ];
  // Shuffled, so that the timeout does not skip the same checkouts in each run.
  for (const { id, invoiceId } of shuffle(checkouts)) {
    if (timeout.aborted) {
      return;
    }
    await reconcileCheckout(dependencies, { checkoutId: id }).catch(error =>
      logger.warn({ err: error, invoiceId }, 'Checkout reconciliation failed'),
    );
  }
};
