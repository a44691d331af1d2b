import { getRecord } from '../models/records.js';
import { convertProposalToInvoice } from '../services/documents/convertProposal.js';
import { getPagePath } from '../services/documents/documentTypes.js';
import { issueInvoice } from '../services/documents/issueInvoice.js';
import { startRevision } from '../services/documents/revisions.js';
import {
  sendInvoiceToClient,
  sendProposalToClient,
} from '../services/documents/sendDocuments.js';
import { markInvoiceVoid } from '../services/documents/voidInvoice.js';
import { runRequestWrite } from './requestWrites.js';

const runDocumentCommand = (request, command) =>
  runRequestWrite(request, write =>
    command(write, request.params.id, request.body),
  );

export const sendProposal = async (request, response) => {
  response.json(await runDocumentCommand(request, sendProposalToClient));
};

export const createRevision = async (request, response) => {
  response.status(201).json(await runDocumentCommand(request, startRevision));
};

export const convertProposal = async (request, response) => {
  response.json(await runDocumentCommand(request, convertProposalToInvoice));
};

export const sendInvoice = async (request, response) => {
  response.json(await runDocumentCommand(request, sendInvoiceToClient));
};

export const createPayLink = async (request, response) => {
  const invoice = await runDocumentCommand(request, async (write, id) =>
    issueInvoice(write, await getRecord(write, 'invoices', id)),
  );
  const { publicUrl } = request.app.locals.config;
  response.json({ url: `${publicUrl}${getPagePath(invoice)}`, invoice });
};

export const voidInvoice = async (request, response) => {
  response.json(await runDocumentCommand(request, markInvoiceVoid));
};
