import { formatDocumentNumber } from '../../domain/formatting.js';

const PROPOSAL_TYPE = {
  recordType: 'proposals',
  typeName: 'Proposal',
  idField: 'proposalId',
  pathPrefix: '/p',
};

const INVOICE_TYPE = {
  recordType: 'invoices',
  typeName: 'Invoice',
  idField: 'invoiceId',
  pathPrefix: '/i',
};

export const getDocumentType = document =>
  'revision' in document ? PROPOSAL_TYPE : INVOICE_TYPE;

/** `Proposal P-0007 rev 2`, `Invoice INV-0017` */
export const formatDocumentTitle = document =>
  `${getDocumentType(document).typeName} ${formatDocumentNumber(document)}`;

/** Returns the path of the client's page, relative to PUBLIC_URL. */
export const getPagePath = document =>
  `${getDocumentType(document).pathPrefix}/${document.publicToken}`;
