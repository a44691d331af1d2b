import { HttpError } from '../../utils/HttpError.js';
import { freezeDocument } from './freezeDocument.js';

/** Freezes a draft and opens its page. An issued invoice is returned as is. */
export const issueInvoice = async (write, invoice) => {
  if (invoice.voidedAt) {
    throw new HttpError(409, 'invoice_void', `${invoice.number} is void.`, {
      current: invoice,
    });
  }
  return invoice.issuedAt
    ? invoice
    : freezeDocument(write, invoice, { issuedAt: write.now });
};
