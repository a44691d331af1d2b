import { formatDocumentNumber } from '../domain/formatting.js';
import { findCompany } from '../models/companies.js';
import { assertOwnMedia } from '../models/media.js';
import { getRecord } from '../models/records.js';
import { renderDocumentPdf } from '../services/documents/renderDocumentPdf.js';

const sendPdf = async (response, { scope, document }) => {
  const pdf = await renderDocumentPdf(response.app.locals, scope, document);
  response.attachment(`${formatDocumentNumber(document)}.pdf`).send(pdf);
};

/** A draft has no stored snapshot, so the app may name one that it uploaded. */
export const getDocumentPdf = recordType => async (request, response) => {
  const { scope, params, query } = request;
  const company = await findCompany(scope.database, scope.company.id);
  const document = await getRecord(scope, recordType, params.id);
  if (document.status === 'draft' && query.snapshotUrl) {
    await assertOwnMedia(scope, query.snapshotUrl, 'snapshotUrl');
    document.snapshotUrl = query.snapshotUrl;
  }
  await sendPdf(response, { scope: { ...scope, company }, document });
};

export const getPublicPdf = (request, response) =>
  sendPdf(response, request.publicLink);
