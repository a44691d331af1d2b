import { addDays } from '../../../backend/domain/dates';
import { getProposalDisplayStatus } from '../../../backend/domain/statuses';
import {
  formatRelativeDate,
  formatShortDate,
  formatTimeAgo,
} from '../../utils/relativeTime';

const EXPIRY_WARNING_DAY_COUNT = 7;

const describeUnanswered = (
  { validUntil, statusHistory, sentAt, updatedAt },
  today,
) => {
  if (validUntil <= addDays(today, EXPIRY_WARNING_DAY_COUNT)) {
    return `Expires ${formatRelativeDate(validUntil, today)}`;
  }
  const viewedAt = statusHistory.find(({ status }) => status === 'viewed')?.at;
  return viewedAt
    ? `Opened ${formatTimeAgo(viewedAt)}`
    : `Sent ${formatTimeAgo(sentAt ?? updatedAt)}`;
};

/** Returns the most useful fact about where a proposal stands, such as `Ready to invoice`. */
export const describeProgress = (proposal, today) => {
  switch (getProposalDisplayStatus(proposal, today)) {
    case 'draft':
      return `Edited ${formatTimeAgo(proposal.updatedAt)}`;
    case 'accepted':
      return proposal.invoiceId ? 'Invoiced' : 'Ready to invoice';
    case 'declined':
      return `Answered ${formatTimeAgo(proposal.answeredAt ?? proposal.updatedAt)}`;
    case 'expired':
      return `No answer by ${formatShortDate(proposal.validUntil)}`;
    case 'replaced':
      return 'Revised';
    default:
      return describeUnanswered(proposal, today);
  }
};
