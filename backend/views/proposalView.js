import { getDateInZone } from '../domain/dates.js';
import { getDepositDue } from '../domain/deposits.js';
import { formatDate, formatMoney, formatNumber } from '../domain/formatting.js';
import { getCountedLines } from '../domain/pricing.js';
import {
  getProposalDisplayStatus,
  STATUS_NAMES,
  UNANSWERED_STATUSES,
} from '../domain/statuses.js';
import { getPagePath } from '../services/documents/documentTypes.js';
import {
  buildDocumentView,
  buildLineView,
  formatInstantDate,
} from './documentView.js';

const buildStatusNotice = (proposal, status, company) => {
  const companyName = proposal.frozenDetails.company.name;
  const answeredOn =
    proposal.answeredAt && formatInstantDate(proposal.answeredAt, company);
  const notices = {
    accepted: {
      tone: 'success',
      heading: 'Proposal accepted',
      text: `Accepted by ${proposal.acceptedName} on ${answeredOn}. Thank you! ${companyName} will be in touch.`,
    },
    declined: {
      tone: 'neutral',
      heading: 'Proposal declined',
      text: `Declined on ${answeredOn}. If you change your mind, ask ${companyName} for a new one.`,
    },
    expired: {
      tone: 'warning',
      heading: 'This proposal has expired',
      text: `It was valid until ${formatDate(proposal.validUntil)}. Ask ${companyName} for an updated one.`,
    },
    replaced: {
      tone: 'warning',
      heading: 'This proposal was replaced',
      text: `${companyName} sent a newer version. Use the link in their latest email.`,
    },
  };
  return notices[status];
};

const buildProposalLines = ({ items, currency, status }) =>
  status === 'accepted'
    ? getCountedLines(items).map(line => buildLineView(line, currency))
    : items.map(line => ({
        ...buildLineView(line, currency),
        option: line.isOptional && { id: line.id, isSelected: line.isSelected },
      }));

const buildInvoiceLink = invoice => ({
  path: getPagePath(invoice),
  label: getDepositDue(invoice) > 0 ? 'View and pay deposit' : 'View invoice',
});

/** @param {{ company: object, now: string, invoice?: object }} context */
export const buildProposalView = (proposal, { company, now, invoice }) => {
  const today = getDateInZone(company.timeZone, now);
  const status = getProposalDisplayStatus(proposal, today);
  const isOpen = UNANSWERED_STATUSES.includes(status);
  const validUntil = formatDate(proposal.validUntil);
  const deposit =
    proposal.depositPct > 0 &&
    formatMoney(proposal.depositAmount, proposal.currency);
  const depositLabel = `Deposit ${formatNumber(proposal.depositPct)}%, due on acceptance`;
  return {
    ...buildDocumentView(proposal),
    templateName: 'pages/proposal',
    isOpen,
    chip: !isOpen && { status, name: STATUS_NAMES[status] },
    dateLine: isOpen ? `Valid until ${validUntil}` : STATUS_NAMES[status],
    notice: buildStatusNotice(proposal, status, company),
    clientLabel: 'Prepared for',
    dateRows: [
      {
        label: 'Date',
        value: formatInstantDate(
          proposal.statusHistory.find(entry => entry.status === 'sent')?.at ??
            now,
          company,
        ),
      },
      { label: 'Valid until', value: validUntil },
    ],
    lines: buildProposalLines(proposal),
    closingRows: deposit ? [{ label: depositLabel, value: deposit }] : [],
    deposit,
    isSignable: isOpen || ['draft', 'accepted'].includes(status),
    signature: status === 'accepted' && {
      name: proposal.acceptedName,
      date: formatInstantDate(proposal.answeredAt, company),
    },
    invoiceLink: invoice?.issuedAt && buildInvoiceLink(invoice),
    form: {},
  };
};
