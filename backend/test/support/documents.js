import supertest from 'supertest';
import { getDocumentType } from '../../services/documents/documentTypes.js';
import { getSuccessBody } from './accounts.js';
import { createInvoice, createProposal } from './records.js';

const getApiPath = document =>
  `/${getDocumentType(document).recordType}/${document.id}`;

/** Returns the stored state of a proposal or invoice. */
export const reloadDocument = (api, document) =>
  getSuccessBody(api.get(getApiPath(document)));

/** Returns the pending response of sending a proposal or invoice. */
export const postSend = (api, document, fields = {}) =>
  api.post(`${getApiPath(document)}/send`, {
    version: document.version,
    expectedTotal: document.total,
    ...fields,
  });

export const createSentProposal = async (api, fields, sendFields) =>
  getSuccessBody(postSend(api, await createProposal(api, fields), sendFields));

export const createSentInvoice = async (api, fields, sendFields) =>
  getSuccessBody(postSend(api, await createInvoice(api, fields), sendFields));

export const postRevision = (api, proposal) =>
  api.post(`/proposals/${proposal.id}/revisions`);

export const postVoid = (api, invoice) =>
  api.post(`/invoices/${invoice.id}/void`);

const postForm = (server, path, entries) =>
  supertest(server.url)
    .post(path)
    .type('form')
    .send(new URLSearchParams(entries).toString());

export const postAcceptance = (
  server,
  { publicToken },
  { acceptedName = 'Pat Morgan', selectedItemIds = [] } = {},
) =>
  postForm(server, `/p/${publicToken}/accept`, [
    ['acceptedName', acceptedName],
    ...selectedItemIds.map(id => ['selectedItemIds', id]),
  ]);

export const postDecline = (server, { publicToken }, form = {}) =>
  postForm(server, `/p/${publicToken}/decline`, form);

export const createAcceptedProposal = async (api, fields, form) => {
  const proposal = await createSentProposal(api, fields);
  await postAcceptance(api.server, proposal, form).expect(303);
  return reloadDocument(api, proposal);
};

/** Returns the texts on the timeline of a document's client, newest first. */
export const readTimeline = async (api, { clientId }) => {
  const { items } = await getSuccessBody(
    api.get(`/activities?clientId=${clientId}`),
  );
  return items.map(({ text }) => text);
};
