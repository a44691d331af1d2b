import { getDefaultTermDate } from '../../domain/dates.js';
import { validateInput } from '../../domain/fieldSchemas.js';
import { formatDate, formatMoney } from '../../domain/formatting.js';
import { sendRequestSchema } from '../../domain/pricingSchemas.js';
import { ValidationError } from '../../domain/ValidationError.js';
import { refreshClientSearchText } from '../../models/clientSearch.js';
import { assertOwnMedia } from '../../models/media.js';
import { getRecord, getToday, updateRecord } from '../../models/records.js';
import {
  buildInvoiceEmail,
  buildProposalEmail,
} from '../../views/emails/documentEmails.js';
import { queueDocumentEmail } from '../emails/queueEmails.js';
import { assertMatchesPreview } from '../records/recordConflicts.js';
import { addDocumentEntry } from './documentTimeline.js';
import { formatDocumentTitle, getDocumentType } from './documentTypes.js';
import { freezeDocument } from './freezeDocument.js';
import { issueInvoice } from './issueInvoice.js';
import { assertAwaitingReply, buildStatusChange } from './proposalStatus.js';
import { supersedeEarlierRevisions } from './revisions.js';

const assertDateNotPassed = (write, draft, field) => {
  if (draft[field] < getToday(write)) {
    throw new ValidationError(
      field,
      `${formatDate(draft[field])} has passed. Choose a new date.`,
    );
  }
};

const attachSnapshot = async (write, draft, snapshotUrl) => {
  if (snapshotUrl) {
    await assertOwnMedia(write, snapshotUrl, 'snapshotUrl');
    await updateRecord(write, getDocumentType(draft).recordType, draft.id, {
      snapshotUrl,
    });
  }
};

const saveClientEmail = async (write, client, email) => {
  await updateRecord(write, 'clients', client.id, {
    email,
    version: client.version + 1,
  });
  await refreshClientSearchText(write, client.id);
};

const emailDocument = async (write, document, input, buildEmail) => {
  const client = await getRecord(write, 'clients', document.clientId);
  const { recipientEmail, message } = validateInput(sendRequestSchema, {
    recipientEmail: input.recipientEmail?.trim() || client.email,
    message: input.message,
  });
  if (!client.email) {
    await saveClientEmail(write, client, recipientEmail);
  }
  const { recordType } = getDocumentType(document);
  const sentDocument = await updateRecord(write, recordType, document.id, {
    recipientEmail,
    sentAt: write.now,
    deliveryStatus: 'queued',
    remindersEnabled:
      input.remindersEnabled ??
      (document.sentAt ? document : write.company).remindersEnabled,
  });
  await queueDocumentEmail(
    write,
    sentDocument,
    buildEmail(sentDocument, message),
  );
  await addDocumentEntry(write, document, {
    event: recordType === 'proposals' ? 'proposal_sent' : 'invoice_sent',
    text: `${formatDocumentTitle(document)} ${document.sentAt ? 'sent again' : 'sent'} · ${formatMoney(document.total, document.currency)}`,
  });
  return sentDocument;
};

/** @param {object} input A SendRequest. */
export const sendProposalToClient = async (write, proposalId, input) => {
  let proposal = await getRecord(write, 'proposals', proposalId);
  assertMatchesPreview(proposal, input);
  if (proposal.status === 'draft') {
    await supersedeEarlierRevisions(write, proposal);
    assertDateNotPassed(write, proposal, 'validUntil');
    await attachSnapshot(write, proposal, input.snapshotUrl);
    proposal = await freezeDocument(
      write,
      proposal,
      buildStatusChange(write, proposal, 'sent'),
    );
  }
  assertAwaitingReply(write, proposal);
  return emailDocument(write, proposal, input, buildProposalEmail);
};

/** @param {object} input A SendRequest. */
export const sendInvoiceToClient = async (write, invoiceId, input) => {
  const invoice = await getRecord(write, 'invoices', invoiceId);
  assertMatchesPreview(invoice, input);
  if (invoice.status === 'draft') {
    assertDateNotPassed(write, invoice, 'dueDate');
    await attachSnapshot(write, invoice, input.snapshotUrl);
  }
  await issueInvoice(write, invoice);
  if (!invoice.dueDate) {
    await updateRecord(write, 'invoices', invoiceId, {
      dueDate: getDefaultTermDate(getToday(write)),
    });
  }
  return emailDocument(write, invoice, input, buildInvoiceEmail);
};
