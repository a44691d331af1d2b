import { formatPayment, getDisputeState } from '../../domain/payments.js';
import { getCheckoutScope } from '../../models/checkouts.js';
import { getRecord, updateRecord } from '../../models/records.js';
import { buildDisputeNotice } from '../../views/emails/paymentEmails.js';
import { runCompanyWrite } from '../companyWrite.js';
import { addDocumentEntry } from '../documents/documentTimeline.js';
import { queueOwnerEmail } from '../emails/queueEmails.js';
import { findCardPayment } from './ledger.js';

const storeDisputeStatus = async (write, paymentIntentId, disputeStatus) => {
  const previous = await findCardPayment(write, paymentIntentId);
  const payment = await updateRecord(write, 'payments', previous.id, {
    disputeStatus,
  });
  const state = getDisputeState(disputeStatus);
  if (state === getDisputeState(previous.disputeStatus)) {
    return;
  }
  const invoice = await getRecord(write, 'invoices', payment.invoiceId);
  const subject = `${formatPayment(payment, invoice.currency)} on ${invoice.number}`;
  await addDocumentEntry(write, invoice, {
    event: 'payment_disputed',
    text:
      state === 'open'
        ? `${subject} disputed`
        : `Dispute ${state} · ${subject}`,
  });
  await queueOwnerEmail(write, buildDisputeNotice(invoice, payment));
};

/** Retrieves the current status, because events arrive in any order. */
export const synchronizeDispute = async (
  { database, paymentGateway },
  checkout,
  disputeId,
) => {
  const status = await paymentGateway.getDisputeStatus(
    checkout.accountId,
    disputeId,
  );
  await runCompanyWrite(getCheckoutScope(database, checkout), write =>
    storeDisputeStatus(write, checkout.paymentIntentId, status),
  );
};
