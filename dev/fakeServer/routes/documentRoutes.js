import { validateInput } from '../../../backend/domain/fieldSchemas.js';
import { getInvoicedLines } from '../../../backend/domain/optionalLines.js';
import { sendRequestSchema } from '../../../backend/domain/pricingSchemas.js';
import { assertMatchesPreview } from '../../../backend/services/records/recordConflicts.js';
import { HttpError } from '../../../backend/utils/HttpError.js';
import { pickInput } from '../../../src/store/records/recordTypes.js';
import { patchRecord, saveRecord } from '../records.js';

const getSentFields = (type, document, now) => {
  if (type === 'invoices') {
    return { issuedAt: document.issuedAt ?? now };
  }
  return (
    document.status === 'draft' && {
      status: 'sent',
      statusHistory: [...document.statusHistory, { status: 'sent', at: now }],
    }
  );
};

const sendDocument = (database, { id, body, user }, { type, event }) => {
  const document = database.getRecord(type, id);
  const client = database.getRecord('clients', document.clientId);
  const { recipientEmail } = validateInput(sendRequestSchema, {
    recipientEmail: body.recipientEmail ?? client.email,
  });
  assertMatchesPreview(document, body);
  if (!client.email) {
    saveRecord(database, 'clients', { id: client.id, email: recipientEmail });
  }
  const text = `${document.number} sent to ${recipientEmail}`;
  const documentField = type === 'proposals' ? 'proposalId' : 'invoiceId';
  saveRecord(
    database,
    'activities',
    { clientId: client.id, type: 'system', event, text, [documentField]: id },
    user,
  );
  const sentAt = new Date().toISOString();
  return patchRecord(database, type, id, {
    ...getSentFields(type, document, sentAt),
    recipientEmail,
    sentAt,
    deliveryStatus: 'sent',
    snapshotUrl: document.snapshotUrl ?? body.snapshotUrl ?? null,
    remindersEnabled:
      body.remindersEnabled ?? database.company.remindersEnabled,
  });
};

export const documentRoutes = {
  sendProposal: (database, request) =>
    sendDocument(database, request, {
      type: 'proposals',
      event: 'proposal_sent',
    }),

  sendInvoice: (database, request) =>
    sendDocument(database, request, {
      type: 'invoices',
      event: 'invoice_sent',
    }),

  createRevision(database, { id }) {
    const proposal = database.getRecord('proposals', id);
    const { number, revision } = proposal;
    const [draft] = database.findRecords('proposals', {
      number,
      status: 'draft',
    });
    return (
      draft ??
      saveRecord(database, 'proposals', {
        ...pickInput('proposals', proposal),
        number,
        revision: revision + 1,
      })
    );
  },

  convertProposal(database, { id }) {
    const proposal = database.getRecord('proposals', id);
    if (proposal.status !== 'accepted') {
      throw new HttpError(
        409,
        'proposal_not_accepted',
        'Only an accepted proposal can be invoiced.',
      );
    }
    if (proposal.invoiceId) {
      return database.getRecord('invoices', proposal.invoiceId);
    }
    const invoice = saveRecord(database, 'invoices', {
      ...pickInput('invoices', proposal),
      items: getInvoicedLines(proposal),
      proposalId: id,
    });
    patchRecord(database, 'proposals', id, { invoiceId: invoice.id });
    return invoice;
  },
};
