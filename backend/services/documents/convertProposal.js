import { pick } from 'es-toolkit';
import { getDefaultTermDate } from '../../domain/dates.js';
import { formatDocumentNumber } from '../../domain/formatting.js';
import { subtractAmount, sumAmounts } from '../../domain/money.js';
import { getCountedLines } from '../../domain/pricing.js';
import {
  findRecords,
  getRecord,
  getToday,
  insertRecord,
  updateRecord,
} from '../../models/records.js';
import { HttpError } from '../../utils/HttpError.js';
import { createDocumentIdentity } from '../records/documentResources.js';
import { addDocumentEntry } from './documentTimeline.js';
import { formatDocumentTitle } from './documentTypes.js';
import { issueInvoice } from './issueInvoice.js';

const CARRIED_FIELDS = [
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
    ...pick(proposal, CARRIED_FIELDS),
    ...(await createDocumentIdentity(write, 'invoices')),
    proposalId: proposal.id,
    dueDate,
    items: getCountedLines(proposal.items).map(line => ({
      ...line,
      isOptional: false,
      isSelected: false,
    })),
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

/** Moves the cash and check payments that still count, and returns their sum. */
const moveManualPayments = async (write, voidInvoice, invoiceId) => {
  const payments = await findRecords(write, 'payments', query =>
    query
      .where({ invoiceId: voidInvoice.id, reversedAt: null })
      .whereNot({ method: 'card' }),
  );
  for (const payment of payments) {
    await updateRecord(write, 'payments', payment.id, { invoiceId });
  }
  const movedAmount = sumAmounts(payments.map(({ amount }) => amount));
  await updateRecord(write, 'invoices', voidInvoice.id, {
    amountPaid: subtractAmount(voidInvoice.amountPaid, movedAmount),
  });
  return movedAmount;
};

const adoptVoidedPayments = async (write, invoice) => {
  const voidInvoices = await findRecords(write, 'invoices', {
    proposalId: invoice.proposalId,
    status: 'void',
  });
  const movedAmounts = [];
  for (const voidInvoice of voidInvoices) {
    movedAmounts.push(await moveManualPayments(write, voidInvoice, invoice.id));
  }
  const amountPaid = sumAmounts(movedAmounts);
  if (amountPaid === 0) {
    return invoice;
  }
  await issueInvoice(write, invoice);
  return updateRecord(write, 'invoices', invoice.id, { amountPaid });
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
  return adoptVoidedPayments(write, invoice);
};
