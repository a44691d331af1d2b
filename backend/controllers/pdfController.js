import { formatDocumentNumber } from '../domain/formatting.js';
import { findCompany } from '../models/companies.js';
import { getRecord } from '../models/records.js';
import { renderDocumentPdf } from '../services/documents/renderDocumentPdf.js';

const sendPdf = async (response, { scope, document }) => {
  const pdf = await renderDocumentPdf(response.app.locals, scope, document);
  response.attachment(`${formatDocumentNumber(document)}.pdf`).send(pdf);
};

export const getDocumentPdf = recordType => async (request, response) => {
  const { scope, params } = request;
  const company = await findCompany(scope.database, scope.company.id);
  await sendPdf(response, {
    scope: { ...scope, company },
    document: await getRecord(scope, recordType, params.id),
  });
};

export const getPublicPdf = (request, response) =>
  sendPdf(response, request.publicLink);
