import { calculateAmountPaid, formatPayment } from '../../domain/payments.js';
import {
  findRecords,
  insertRecord,
  updateRecord,
} from '../../models/records.js';
import { addDocumentEntry } from '../documents/documentTimeline.js';
import { expireOpenCheckouts } from './expireOpenCheckouts.js';

/** Recomputes `amountPaid` after a change of payments. Returns the invoice. */
export const updateAmountPaid = async (write, invoiceId) => {
  const payments = await findRecords(write, 'payments', { invoiceId });
  await expireOpenCheckouts(write, invoiceId);
  return updateRecord(write, 'invoices', invoiceId, {
    amountPaid: calculateAmountPaid(payments),
  });
};

/** Returns the new `payment` and the updated `invoice`. */
export const addPayment = async (write, invoice, fields) => {
  const payment = await insertRecord(write, 'payments', {
    ...fields,
    invoiceId: invoice.id,
    clientId: invoice.clientId,
  });
  await addDocumentEntry(write, invoice, {
    event: 'payment_recorded',
    text: `${formatPayment(payment, invoice.currency)} on ${invoice.number}`,
  });
  return { payment, invoice: await updateAmountPaid(write, invoice.id) };
};

export const findCardPayment = async (scope, paymentIntentId) =>
  (await findRecords(scope, 'payments', { externalId: paymentIntentId }))[0];
