import {
  formatDate,
  formatDocumentNumber,
  formatMoney,
} from '../../domain/formatting.js';
import { calculateOutstandingBalance } from '../../domain/statuses.js';
import {
  formatDocumentTitle,
  getPagePath,
} from '../../services/documents/documentTypes.js';

const formatSubject = document =>
  `${formatDocumentTitle(document)} from ${document.frozenDetails.company.name}`;

/** Returns null for 0, which leaves the fact out. */
const formatPositiveAmount = (amount, currency) =>
  amount > 0 ? formatMoney(amount, currency) : null;

export const buildProposalSummary = (proposal, additionalFacts = []) => ({
  imageUrl: proposal.snapshotUrl,
  highlight: {
    label: 'Total',
    value: formatMoney(proposal.total, proposal.currency),
  },
  facts: [
    { label: 'Proposal', value: formatDocumentNumber(proposal) },
    { label: 'Property', value: proposal.frozenDetails.propertyAddress },
    {
      label: 'Deposit',
      value: formatPositiveAmount(proposal.depositAmount, proposal.currency),
    },
    ...additionalFacts,
  ],
});

export const buildProposalEmail = (proposal, message) => ({
  ...buildProposalSummary(proposal, [
    { label: 'Valid until', value: formatDate(proposal.validUntil) },
  ]),
  subject: formatSubject(proposal),
  heading:
    proposal.revision > 1 ? 'Your updated proposal' : 'Your proposal is ready',
  paragraphs: [
    message ||
      'Thank you for the chance to work on your property. You can review the details and accept online, or reply with any questions.',
  ],
  action: { label: 'View proposal', path: getPagePath(proposal) },
});

export const buildBalanceFact = invoice => ({
  label: 'Balance due',
  value: formatMoney(calculateOutstandingBalance([invoice]), invoice.currency),
});

export const buildInvoiceEmail = (invoice, message) => ({
  subject: formatSubject(invoice),
  heading: invoice.balance > 0 ? 'Your invoice is ready' : 'Your paid invoice',
  paragraphs: [
    message ||
      'Thank you for your business. You can see the details online, or reply with any questions.',
  ],
  imageUrl: invoice.snapshotUrl,
  highlight: buildBalanceFact(invoice),
  facts: [
    { label: 'Invoice', value: invoice.number },
    { label: 'Property', value: invoice.frozenDetails.propertyAddress },
    {
      label: 'Already paid',
      value: formatPositiveAmount(invoice.amountPaid, invoice.currency),
    },
    { label: 'Due', value: formatDate(invoice.dueDate) },
  ],
  action: {
    label: invoice.balance > 0 ? 'View and pay invoice' : 'View invoice',
    path: getPagePath(invoice),
  },
});

export const buildProposalReminder = proposal => ({
  ...buildProposalEmail(
    proposal,
    `Your proposal is open until ${formatDate(proposal.validUntil)}. If you have questions or would like something changed, just reply.`,
  ),
  subject: `Reminder: ${formatSubject(proposal)}`,
  heading: 'Still thinking it over?',
});

export const buildInvoiceReminder = invoice => {
  const dueState = invoice.status === 'overdue' ? 'past due' : 'due today';
  return {
    ...buildInvoiceEmail(
      invoice,
      'This is a friendly reminder about your invoice. If your payment is already on its way, thank you.',
    ),
    subject: `Reminder: ${formatSubject(invoice)} is ${dueState}`,
    heading: `Your invoice is ${dueState}`,
  };
};
