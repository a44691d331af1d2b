import { subtractAmount, sumAmounts } from './money.js';

export const STATUS_NAMES = {
  draft: 'Draft',
  sent: 'Sent',
  viewed: 'Viewed',
  accepted: 'Accepted',
  declined: 'Declined',
  expired: 'Expired',
  replaced: 'Replaced',
  partially_paid: 'Partially paid',
  paid: 'Paid',
  overdue: 'Overdue',
  void: 'Void',
};

export const UNANSWERED_STATUSES = ['sent', 'viewed'];

/** `today` is the `YYYY-MM-DD` date in the company's time zone. */
export const getProposalStatus = (proposal, today) =>
  UNANSWERED_STATUSES.includes(proposal.status) && proposal.validUntil < today
    ? 'expired'
    : proposal.status;

/** As getProposalStatus, but `replaced` once a later revision is sent. */
export const getProposalDisplayStatus = (proposal, today) =>
  proposal.supersededById ? 'replaced' : getProposalStatus(proposal, today);

export const isAwaitingReply = (proposal, today) =>
  UNANSWERED_STATUSES.includes(getProposalDisplayStatus(proposal, today));

export const getInvoiceBalance = ({ total, amountPaid = 0 }) =>
  subtractAmount(total, amountPaid);

/** `today` is the `YYYY-MM-DD` date in the company's time zone. */
export const getInvoiceStatus = (invoice, today) => {
  if (invoice.voidedAt) {
    return 'void';
  }
  if (!invoice.issuedAt) {
    return 'draft';
  }
  if (invoice.amountPaid >= invoice.total) {
    return 'paid';
  }
  if (invoice.dueDate && invoice.dueDate < today) {
    return 'overdue';
  }
  return invoice.amountPaid > 0 ? 'partially_paid' : 'sent';
};

export const isInvoiceOutstanding = invoice =>
  Boolean(invoice.issuedAt) &&
  !invoice.voidedAt &&
  invoice.amountPaid < invoice.total;

export const calculateOutstandingBalance = invoices =>
  sumAmounts(invoices.filter(isInvoiceOutstanding).map(getInvoiceBalance));
