import { PROPOSAL_REMINDER_DAYS } from '../../../backend/domain/reminders';

/** What differs between the two kinds of document, by record type. */
export const DOCUMENT_TYPES = {
  proposals: {
    title: 'Proposal',
    idParam: 'proposalId',
    noun: 'proposal',
    draftNoun: 'estimate',
    dateField: 'validUntil',
    dateLabel: 'Valid until',
    reminderHint: `One email after ${PROPOSAL_REMINDER_DAYS} days without an answer.`,
  },
  invoices: {
    title: 'Invoice',
    idParam: 'invoiceId',
    noun: 'invoice',
    draftNoun: 'invoice',
    dateField: 'dueDate',
    dateLabel: 'Due date',
    reminderHint: 'On the due date, then 7 and 14 days after, until it’s paid.',
  },
};
