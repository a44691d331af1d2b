import { findRecord, findRecords } from '../../models/records.js';
import { buildInvoiceView } from '../../views/invoiceView.js';
import { buildProposalView } from '../../views/proposalView.js';
import { getDocumentType } from './documentTypes.js';
import { loadCurrentDetails } from './freezeDocument.js';

const VIEW_LOADERS = {
  proposals: async (scope, proposal, context) =>
    buildProposalView(proposal, {
      ...context,
      invoice:
        proposal.invoiceId &&
        (await findRecord(scope, 'invoices', proposal.invoiceId)),
    }),

  invoices: async (scope, invoice, context) =>
    buildInvoiceView(invoice, {
      ...context,
      payments: await findRecords(scope, 'payments', { invoiceId: invoice.id }),
    }),
};

/**
 * Returns what the document's page and PDF show.
 * @param {object} scope Its `company` is the whole row.
 */
export const loadDocumentView = async (
  scope,
  document,
  { noticeCode } = {},
) => {
  const loadView = VIEW_LOADERS[getDocumentType(document).recordType];
  const frozenDetails =
    document.frozenDetails ?? (await loadCurrentDetails(scope, document));
  return loadView(
    scope,
    { ...document, frozenDetails },
    { company: scope.company, now: scope.now, noticeCode },
  );
};
