import {
  formatDocumentNumber,
  formatMoney,
} from '../../../../backend/domain/formatting';

export const NOTE_TYPES = [
  { value: 'note', label: 'Note', icon: 'note-text' },
  { value: 'call', label: 'Call', icon: 'phone' },
  { value: 'visit', label: 'Visit', icon: 'map-marker' },
  { value: 'email', label: 'Email', icon: 'email' },
];

// Events of one write share an instant, and happen in this order.
const EVENT_ORDER = [
  'proposal_viewed',
  'proposal_accepted',
  'invoice_created',
  'invoice_sent',
  'payment_recorded',
];

const compareNewestFirst = (first, second) =>
  Date.parse(second.at) - Date.parse(first.at) ||
  EVENT_ORDER.indexOf(second.event) - EVENT_ORDER.indexOf(first.event);

const isDraft = document => document.status === 'draft';

const createDraftEntry = ({ draft, documentName, currency }) => ({
  id: draft.id,
  type: 'system',
  event: 'draft',
  at: draft.updatedAt,
  text: `Draft ${documentName}${draft.number ? ` ${formatDocumentNumber(draft)}` : ''} · ${formatMoney(draft.total, currency)}`,
});

/** Returns the activities, newest first, with an entry of the same shape for each draft. */
export const buildTimeline = ({
  activities,
  proposals,
  invoices,
  currency,
}) => {
  const mentionedInvoiceIds = new Set(
    activities.map(activity => activity.invoiceId),
  );
  const proposalEntries = proposals.filter(isDraft).map(draft => ({
    ...createDraftEntry({ draft, documentName: 'estimate', currency }),
    proposalId: draft.id,
  }));
  const invoiceEntries = invoices
    .filter(invoice => isDraft(invoice) && !mentionedInvoiceIds.has(invoice.id))
    .map(draft => ({
      ...createDraftEntry({ draft, documentName: 'invoice', currency }),
      invoiceId: draft.id,
    }));

  return [...activities, ...proposalEntries, ...invoiceEntries].sort(
    compareNewestFirst,
  );
};

/** Returns the `[routeName, params]` that a system entry opens, or null. */
export const getEntryRoute = ({ event, proposalId, invoiceId }) => {
  if (invoiceId) {
    return ['InvoiceDetail', { invoiceId }];
  }
  return proposalId
    ? [event === 'draft' ? 'EstimateBuilder' : 'ProposalDetail', { proposalId }]
    : null;
};
