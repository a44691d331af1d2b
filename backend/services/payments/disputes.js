import { sumAmounts } from '../../domain/money.js';
import { formatPayment, getDisputeState } from '../../domain/payments.js';
import { getCheckoutScope } from '../../models/checkouts.js';
import { getRecord, updateRecord } from '../../models/records.js';
import { buildDisputeNotice } from '../../views/emails/paymentEmails.js';
import { runCompanyWrite } from '../companyWrite.js';
import { addDocumentEntry } from '../documents/documentTimeline.js';
import { queueOwnerEmail } from '../emails/queueEmails.js';
import { findCardPayment, updateAmountPaid } from './ledger.js';

const sumLostDisputes = disputes =>
  sumAmounts(
    disputes
      .filter(({ status }) => status === 'lost')
      .map(({ amount }) => amount),
  );

const reportDisputeState = async (write, payment, state) => {
  const invoice = await getRecord(write, 'invoices', payment.invoiceId);
  const subject = `${formatPayment(payment, invoice.currency)} on ${invoice.number}`;
  await addDocumentEntry(write, invoice, {
    event: 'payment_disputed',
    text:
      state === 'open'
        ? `${subject} disputed`
        : `Dispute ${state} · ${subject}`,
  });
  await queueOwnerEmail(write, buildDisputeNotice(invoice, payment, state));
};

/** `disputes` is newest first. */
const storeDisputes = async (write, previous, disputes) => {
  const payment = await updateRecord(write, 'payments', previous.id, {
    disputeStatus: disputes[0].status,
    // Exchange rates can make a dispute larger than its charge.
    chargebackAmount: Math.min(sumLostDisputes(disputes), previous.amount),
  });
  if (payment.chargebackAmount !== previous.chargebackAmount) {
    await updateAmountPaid(write, payment.invoiceId);
  }
  const state = getDisputeState(payment.disputeStatus);
  if (state !== getDisputeState(previous.disputeStatus)) {
    await reportDisputeState(write, payment, state);
  }
};

/**
 * Stores the processor's current disputes of a paid checkout, because events
 * arrive in any order. It reads them again if the payment changed meanwhile,
 * since a concurrent event may have stored a later outcome.
 */
export const synchronizeDisputes = async (dependencies, checkout) => {
  const { database, paymentGateway } = dependencies;
  const { accountId, paymentIntentId } = checkout;
  const scope = getCheckoutScope(database, checkout);
  const { changeSequence } = await findCardPayment(scope, paymentIntentId);
  const disputes = await paymentGateway.listDisputes(
    accountId,
    paymentIntentId,
  );
  const isStored = await runCompanyWrite(scope, async write => {
    const payment = await findCardPayment(write, paymentIntentId);
    if (payment.changeSequence !== changeSequence) {
      return false;
    }
    await storeDisputes(write, payment, disputes);
    return true;
  });
  if (!isStored) {
    await synchronizeDisputes(dependencies, checkout);
  }
};
