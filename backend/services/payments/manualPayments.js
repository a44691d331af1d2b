import { DateTime } from 'luxon';
import { validateInput } from '../../domain/fieldSchemas.js';
import { formatPayment } from '../../domain/payments.js';
import {
  createPaymentSchema,
  reversalSchema,
} from '../../domain/paymentSchemas.js';
import { getRecord, getToday, updateRecord } from '../../models/records.js';
import { HttpError } from '../../utils/HttpError.js';
import { buildReceipt } from '../../views/emails/paymentEmails.js';
import { addDocumentEntry } from '../documents/documentTimeline.js';
import { issueInvoice } from '../documents/issueInvoice.js';
import { queueClientEmail } from '../emails/queueEmails.js';
import { assertExpectedBalance } from '../records/recordConflicts.js';
import { addPayment, updateAmountPaid } from './ledger.js';

/** A payment of an earlier day is dated at noon in the company's time zone. */
const getPaymentInstant = (write, paidOn) =>
  paidOn === getToday(write)
    ? write.now
    : DateTime.fromISO(`${paidOn}T12:00`, {
        zone: write.company.timeZone,
      }).toISO();

/** Records a cash or check payment, and returns the invoice. */
export const recordManualPayment = async (write, invoiceId, input) => {
  const current = await getRecord(write, 'invoices', invoiceId);
  assertExpectedBalance(current, input);
  const issuedInvoice = await issueInvoice(write, current);
  const { amount, method, reference, paidOn, shouldEmailReceipt } =
    validateInput(createPaymentSchema(issuedInvoice, getToday(write)), {
      paidOn:
        input.paidAt &&
        DateTime.fromISO(input.paidAt, {
          zone: write.company.timeZone,
        }).toISODate(),
      ...input,
    });
  const { invoice, payment } = await addPayment(write, issuedInvoice, {
    amount,
    method,
    reference,
    paidAt: getPaymentInstant(write, paidOn),
  });
  if (shouldEmailReceipt) {
    const receipt = buildReceipt(write.company, invoice, payment);
    await queueClientEmail(write, invoice, receipt);
  }
  return invoice;
};

/** Reverses a cash or check payment, once, and returns the invoice. */
export const reverseManualPayment = async (write, paymentId, input) => {
  const payment = await getRecord(write, 'payments', paymentId);
  const { reason } = validateInput(reversalSchema, input);
  if (payment.method === 'card') {
    throw new HttpError(
      409,
      'payment_not_reversible',
      'A card payment cannot be reversed here. Refund it in your Stripe dashboard.',
    );
  }
  if (payment.reversedAt) {
    return getRecord(write, 'invoices', payment.invoiceId);
  }
  await updateRecord(write, 'payments', paymentId, {
    reversedAt: write.now,
    reversalReason: reason,
  });
  const invoice = await updateAmountPaid(write, payment.invoiceId);
  await addDocumentEntry(write, invoice, {
    event: 'payment_reversed',
    text: `${formatPayment(payment, invoice.currency)} on ${invoice.number} reversed · ${reason}`,
  });
  return invoice;
};
