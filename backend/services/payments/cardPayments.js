import { formatMoney } from '../../domain/formatting.js';
import { subtractAmount } from '../../domain/money.js';
import { calculateOutstandingBalance } from '../../domain/statuses.js';
import { catchRefusal } from '../../integrations/stripe/ProcessorError.js';
import { getCheckoutScope, updateCheckouts } from '../../models/checkouts.js';
import { getRecord } from '../../models/records.js';
import { insertRefund } from '../../models/refunds.js';
import {
  buildCardPaymentNotice,
  buildReceipt,
} from '../../views/emails/paymentEmails.js';
import { runCompanyWrite } from '../companyWrite.js';
import { addDocumentEntry } from '../documents/documentTimeline.js';
import { queueClientEmail, queueOwnerEmail } from '../emails/queueEmails.js';
import { addPayment, findCardPayment } from './ledger.js';
import { scheduleReconciliation } from './scheduleReconciliation.js';

// Stands for a session that the processor no longer lets this server read.
const INACCESSIBLE_SESSION = { status: 'expired', isPaid: false };

const requestExcessRefund = async (write, invoice, session, amount) => {
  await insertRefund(write, {
    paymentIntentId: session.paymentIntentId,
    amount,
    status: 'requested',
  });
  await addDocumentEntry(write, invoice, {
    event: 'payment_refunded',
    text: `${formatMoney(amount, invoice.currency)} overpayment refunded on ${invoice.number}`,
  });
  await scheduleReconciliation(write, session.id);
};

/** Records the whole charge. Whatever exceeds the balance counts as refunded. */
const recordCardPayment = async (write, invoiceId, session) => {
  const chargedInvoice = await getRecord(write, 'invoices', invoiceId);
  const balance = calculateOutstandingBalance([chargedInvoice]);
  const excess = Math.max(subtractAmount(session.amount, balance), 0);
  const { invoice, payment } = await addPayment(write, chargedInvoice, {
    amount: session.amount,
    method: 'card',
    externalId: session.paymentIntentId,
    paidAt: write.now,
    refundedAmount: excess,
  });
  if (excess > 0) {
    await requestExcessRefund(write, invoice, session, excess);
  }
  const { company } = write;
  await queueClientEmail(
    write,
    invoice,
    buildReceipt(company, invoice, payment),
  );
  await queueOwnerEmail(
    write,
    buildCardPaymentNotice(company, invoice, payment),
  );
};

/**
 * Applies a session from a signed webhook or from the processor's API. Safe to
 * repeat and in any order: a payment intent is recorded once.
 */
export const applySession = async (database, checkout, session) => {
  if (session.status === 'open') {
    return;
  }
  await runCompanyWrite(getCheckoutScope(database, checkout), async write => {
    const { isPaid, paymentIntentId } = session;
    await updateCheckouts(
      write,
      { id: checkout.id },
      { status: 'closed', ...(isPaid && { paymentIntentId }) },
    );
    if (isPaid && !(await findCardPayment(write, paymentIntentId))) {
      await recordCardPayment(write, checkout.invoiceId, session);
    }
  });
};

/** Applies and returns the processor's session, expiring it first if stale. */
export const synchronizeCheckout = async (
  { database, paymentGateway },
  checkout,
) => {
  const { accountId, id } = checkout;
  if (checkout.status === 'stale') {
    // Refused when the session is already paid or expired.
    await catchRefusal(paymentGateway.expireSession(accountId, id));
  }
  const session =
    (await catchRefusal(paymentGateway.getSession(accountId, id))) ??
    INACCESSIBLE_SESSION;
  await applySession(database, checkout, session);
  return session;
};
