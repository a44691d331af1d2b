import { acceptanceSchema, declineSchema } from '../../domain/answerSchemas.js';
import { validateInput } from '../../domain/fieldSchemas.js';
import { selectOptionalLines } from '../../domain/optionalLines.js';
import { getCountedLines } from '../../domain/pricing.js';
import { getProposalDisplayStatus } from '../../domain/statuses.js';
import { ValidationError } from '../../domain/ValidationError.js';
import { getRecord, getToday, updateRecord } from '../../models/records.js';
import {
  buildAcceptanceConfirmation,
  buildAcceptanceNotice,
  buildDeclineNotice,
} from '../../views/emails/answerEmails.js';
import { queueClientEmail, queueOwnerEmail } from '../emails/queueEmails.js';
import { insertProposalInvoice } from './convertProposal.js';
import { addDocumentEntry } from './documentTimeline.js';
import { formatDocumentTitle } from './documentTypes.js';
import { issueInvoice } from './issueInvoice.js';
import { assertAwaitingReply, buildStatusChange } from './proposalStatus.js';

const changeStatus = async (write, proposal, { status, ...fields }) => {
  await addDocumentEntry(write, proposal, {
    event: `proposal_${status}`,
    text: [`${formatDocumentTitle(proposal)} ${status}`, fields.declineReason]
      .filter(Boolean)
      .join(' · '),
  });
  return updateRecord(write, 'proposals', proposal.id, {
    ...fields,
    ...buildStatusChange(write, proposal, status),
  });
};

const issueDepositInvoice = async (write, proposal) =>
  issueInvoice(
    write,
    await insertProposalInvoice(write, proposal, { dueDate: null }),
  );

const findIssuedInvoice = async (write, { invoiceId }) => {
  const invoice = invoiceId && (await getRecord(write, 'invoices', invoiceId));
  return invoice?.issuedAt ? invoice : null;
};

export const recordView = async (write, proposalId) => {
  const proposal = await getRecord(write, 'proposals', proposalId);
  if (getProposalDisplayStatus(proposal, getToday(write)) === 'sent') {
    await changeStatus(write, proposal, { status: 'viewed' });
  }
};

/**
 * Accepts once; a repeat changes nothing.
 * @param {{ acceptedName: string, selectedItemIds: string[] }} input
 * @returns The document to show next: the deposit invoice, else the proposal.
 */
export const recordAcceptance = async (write, proposalId, input) => {
  const current = await getRecord(write, 'proposals', proposalId);
  if (current.status === 'accepted') {
    return (await findIssuedInvoice(write, current)) ?? current;
  }
  assertAwaitingReply(write, current);
  const { acceptedName } = validateInput(acceptanceSchema, input);
  const selection = selectOptionalLines(current, input.selectedItemIds);
  if (getCountedLines(selection.items).length === 0) {
    throw new ValidationError('selectedItemIds', 'Choose at least one item.');
  }

  const proposal = await changeStatus(write, current, {
    ...selection,
    status: 'accepted',
    acceptedName,
    answeredAt: write.now,
  });
  const invoice =
    proposal.depositPct > 0 ? await issueDepositInvoice(write, proposal) : null;
  await queueClientEmail(
    write,
    proposal,
    buildAcceptanceConfirmation(proposal, invoice),
  );
  await queueOwnerEmail(write, buildAcceptanceNotice(proposal, invoice));
  return invoice ?? proposal;
};

/** Declines once; a repeat changes nothing. Returns the proposal. */
export const recordDecline = async (write, proposalId, input) => {
  const current = await getRecord(write, 'proposals', proposalId);
  if (current.status === 'declined') {
    return current;
  }
  assertAwaitingReply(write, current);
  const proposal = await changeStatus(write, current, {
    status: 'declined',
    declineReason: validateInput(declineSchema, input).declineReason,
    answeredAt: write.now,
  });
  await queueOwnerEmail(write, buildDeclineNotice(proposal));
  return proposal;
};
