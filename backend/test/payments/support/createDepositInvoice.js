import {
  createAcceptedProposal,
  reloadDocument,
} from '../../support/documents.js';

/** Returns an issued invoice of $777.60 with a deposit of $194.40. */
export const createDepositInvoice = async owner => {
  const { invoiceId } = await createAcceptedProposal(owner, { depositPct: 25 });
  return reloadDocument(owner, { id: invoiceId });
};
