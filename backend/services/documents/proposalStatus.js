import {
  getProposalDisplayStatus,
  UNANSWERED_STATUSES,
} from '../../domain/statuses.js';
import { getToday } from '../../models/records.js';
import { HttpError } from '../../utils/HttpError.js';
import { formatDocumentTitle } from './documentTypes.js';

/** Returns the columns that move a proposal to `status`. */
export const buildStatusChange = (write, proposal, status) => ({
  status,
  statusHistory: [...proposal.statusHistory, { status, at: write.now }],
});

export const assertAwaitingReply = (write, current) => {
  const status = getProposalDisplayStatus(current, getToday(write));
  if (!UNANSWERED_STATUSES.includes(status)) {
    throw new HttpError(
      409,
      'proposal_closed',
      `${formatDocumentTitle(current)} is ${status} and no longer awaits a reply.`,
      { current },
    );
  }
};
