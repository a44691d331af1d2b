import {
  findChargeRefusal,
  getChargeAmount,
} from '../../domain/cardCharges.js';
import {
  findCheckout,
  findUnclosedCheckouts,
  insertCheckout,
} from '../../models/checkouts.js';
import { getRecord } from '../../models/records.js';
import { runCompanyWrite } from '../companyWrite.js';
import {
  formatDocumentTitle,
  getPagePath,
} from '../documents/documentTypes.js';
import { synchronizeCheckout } from './cardPayments.js';

/** @typedef {{ checkoutUrl: string } | { notice: string }} CheckoutOutcome */

const MAXIMUM_ATTEMPTS = 3;

const describeCharge = ({ publicUrl }, invoice, amount) => {
  const title = formatDocumentTitle(invoice);
  const pageUrl = `${publicUrl}${getPagePath(invoice)}`;
  return {
    amount,
    currency: invoice.currency,
    invoiceId: invoice.id,
    description: amount < invoice.balance ? `${title} deposit` : title,
    email: invoice.recipientEmail,
    returnUrl: pageUrl,
    cancelUrl: `${pageUrl}?notice=payment_canceled`,
  };
};

/** Reuses the open session if it charges `amount`, and expires every other. */
const resumeCheckout = async (dependencies, invoiceId, amount) => {
  const checkouts = await findUnclosedCheckouts(dependencies.database, {
    invoiceId,
  });
  for (const checkout of checkouts) {
    const status = checkout.amount === amount ? checkout.status : 'stale';
    const session = await synchronizeCheckout(dependencies, {
      ...checkout,
      status,
    });
    if (session.isPaid) {
      return { notice: 'payment_received' };
    }
    if (status === 'open' && session.status === 'open') {
      return { checkoutUrl: session.url };
    }
  }
  return null;
};

/** Stores the checkout as stale if another tab or a payment came first. */
const storeCheckout = async (write, checkout, portion) => {
  const { invoiceId } = checkout;
  const invoice = await getRecord(write, 'invoices', invoiceId);
  const isCurrent =
    getChargeAmount(invoice, portion) === checkout.amount &&
    !(await findCheckout(write.database, { invoiceId, status: 'open' }));
  return insertCheckout(write, {
    ...checkout,
    status: isCurrent ? 'open' : 'stale',
  });
};

/** A session can be paid only by its URL, which is returned once it is stored. */
const createCheckout = async (dependencies, scope, invoice, portion) => {
  const amount = getChargeAmount(invoice, portion);
  const accountId = scope.company.paymentAccountId;
  const session = await dependencies.paymentGateway.createSession(
    accountId,
    describeCharge(dependencies.config, invoice, amount),
  );
  const fields = { id: session.id, invoiceId: invoice.id, accountId, amount };
  const checkout = await runCompanyWrite(scope, write =>
    storeCheckout(write, fields, portion),
  );
  if (checkout.status === 'open') {
    return { checkoutUrl: session.url };
  }
  await synchronizeCheckout(dependencies, checkout);
  return null;
};

/** Returns null after losing a race with another tab or a payment. */
const attemptCheckout = async (dependencies, { scope, document }, portion) => {
  const invoice = await getRecord(scope, 'invoices', document.id);
  const amount = getChargeAmount(invoice, portion);
  if (amount === 0) {
    return { notice: 'payment_received' };
  }
  const refusal = findChargeRefusal(amount, invoice.currency);
  if (refusal) {
    return { notice: refusal };
  }
  return (
    (await resumeCheckout(dependencies, invoice.id, amount)) ??
    createCheckout(dependencies, scope, invoice, portion)
  );
};

/**
 * @param {'deposit' | 'balance'} portion
 * @returns {Promise<CheckoutOutcome>} `notice` is a code of invoiceNotices.js.
 */
export const openCheckout = async (dependencies, publicLink, portion) => {
  const { paymentAccountStatus } = publicLink.scope.company;
  if (!dependencies.paymentGateway || paymentAccountStatus !== 'connected') {
    return { notice: 'card_unavailable' };
  }
  for (let attempt = 0; attempt < MAXIMUM_ATTEMPTS; attempt += 1) {
    const outcome = await attemptCheckout(dependencies, publicLink, portion);
    if (outcome) {
      return outcome;
    }
  }
  return { notice: 'card_unavailable' };
};

/** Returns the notice code for a client who returns from checkout, or null. */
export const confirmCheckout = async (dependencies, invoiceId, sessionId) => {
  const checkout = await findCheckout(dependencies.database, {
    id: sessionId,
    invoiceId,
  });
  if (!checkout || !dependencies.paymentGateway) {
    return null;
  }
  const isPaid =
    checkout.paymentIntentId ||
    (await synchronizeCheckout(dependencies, checkout)).isPaid;
  return isPaid ? 'payment_received' : null;
};
