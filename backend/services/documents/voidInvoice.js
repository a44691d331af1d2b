import { getNetAmount } from '../../domain/payments.js';
import { findRecords, getRecord, updateRecord } from '../../models/records.js';
import { HttpError } from '../../utils/HttpError.js';
import { expireOpenCheckouts } from '../payments/expireOpenCheckouts.js';
import { addDocumentEntry } from './documentTimeline.js';
import { formatDocumentTitle } from './documentTypes.js';

const assertNoCardPayment = async (write, invoice) => {
  const cardPayments = await findRecords(write, 'payments', {
    invoiceId: invoice.id,
    method: 'card',
  });
  if (cardPayments.some(payment => getNetAmount(payment) > 0)) {
    throw new HttpError(
      409,
      'invoice_has_card_payment',
      `${invoice.number} has a card payment. Refund it in full before you void the invoice.`,
      { current: invoice },
    );
  }
};

export const markInvoiceVoid = async (write, invoiceId) => {
  const invoice = await getRecord(write, 'invoices', invoiceId);
  if (invoice.voidedAt) {
    return invoice;
  }
  await assertNoCardPayment(write, invoice);
  await expireOpenCheckouts(write, invoiceId);
  if (invoice.proposalId) {
    await updateRecord(write, 'proposals', invoice.proposalId, {
      invoiceId: null,
    });
  }
  await addDocumentEntry(write, invoice, {
    event: 'invoice_voided',
    text: `${formatDocumentTitle(invoice)} voided`,
  });
  return updateRecord(write, 'invoices', invoiceId, { voidedAt: write.now });
};
