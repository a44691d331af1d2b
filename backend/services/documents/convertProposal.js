import { pick } from 'es-toolkit';
import { getDefaultTermDate } from '../../domain/dates.js';
import { formatDocumentNumber } from '../../domain/formatting.js';
import { getInvoicedLines } from '../../domain/optionalLines.js';
import {
  findRecords,
  getRecord,
  getToday,
  insertRecord,
  updateRecord,
} from '../../models/records.js';
import { HttpError } from '../../utils/HttpError.js';
import { updateAmountPaid } from '../payments/ledger.js';
import { createDocumentIdentity } from '../records/documentResources.js';
import { addDocumentEntry } from './documentTimeline.js';
import { formatDocumentTitle } from './documentTypes.js';
import { issueInvoice } from './issueInvoice.js';

const COPIED_FIELDS = [
  'clientId',
  'propertyId',
  'currency',
  'taxRatePct',
  'itemsTotal',
  'discount',
  'subtotal',
  'tax',
  'total',
  'depositAmount',
  'snapshotUrl',
  'recipientEmail',
];

/** Returns a new draft invoice with the accepted lines and totals. */
export const insertProposalInvoice = async (write, proposal, { dueDate }) => {
  const invoice = await insertRecord(write, 'invoices', {
    ...pick(proposal, COPIED_FIELDS),
    ...(await createDocumentIdentity(write, 'invoices')),
    proposalId: proposal.id,
    dueDate,
    items: getInvoicedLines(proposal),
  });
  await updateRecord(write, 'proposals', proposal.id, {
    invoiceId: invoice.id,
  });
  await addDocumentEntry(write, invoice, {
    event: 'invoice_created',
    text: `${formatDocumentTitle(invoice)} created from ${formatDocumentNumber(proposal)}`,
  });
  return invoice;
};

/** Moves the cash and check payments that still count. */
const moveManualPayments = async (write, voidInvoice, invoiceId) => {
  const payments = await findRecords(write, 'payments', query =>
    query
      .where({ invoiceId: voidInvoice.id, reversedAt: null })
      .whereNot({ method: 'card' }),
  );
  for (const payment of payments) {
    await updateRecord(write, 'payments', payment.id, { invoiceId });
  }
  await updateAmountPaid(write, voidInvoice.id);
};

const transferVoidInvoicePayments = async (write, invoice) => {
  const voidInvoices = await findRecords(write, 'invoices', {
    proposalId: invoice.proposalId,
    status: 'void',
  });
  for (const voidInvoice of voidInvoices) {
    await moveManualPayments(write, voidInvoice, invoice.id);
  }
  const creditedInvoice = await updateAmountPaid(write, invoice.id);
  return creditedInvoice.amountPaid > 0
    ? issueInvoice(write, creditedInvoice)
    : creditedInvoice;
};

/** Returns the proposal's invoice, which is first created if there is none. */
export const convertProposalToInvoice = async (write, proposalId) => {
  const proposal = await getRecord(write, 'proposals', proposalId);
  if (proposal.status !== 'accepted') {
    throw new HttpError(
      409,
      'proposal_not_accepted',
      'Only an accepted proposal can become an invoice.',
      { current: proposal },
    );
  }
  if (proposal.invoiceId) {
    return getRecord(write, 'invoices', proposal.invoiceId);
  }
  const invoice = await insertProposalInvoice(write, proposal, {
    dueDate: getDefaultTermDate(getToday(write)),
  });
  return transferVoidInvoicePayments(write, invoice);
};
