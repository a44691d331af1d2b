/** What differs between the two kinds of document, by record type. */
export const DOCUMENT_TYPES = {
  proposals: {
    noun: 'proposal',
    draftNoun: 'estimate',
    dateField: 'validUntil',
    dateLabel: 'Valid until',
    reminderHint: 'One email if the client hasn’t answered.',
  },
  invoices: {
    noun: 'invoice',
    draftNoun: 'invoice',
    dateField: 'dueDate',
    dateLabel: 'Due date',
    reminderHint: 'On the due date, then 7 and 14 days after, until it’s paid.',
  },
};
