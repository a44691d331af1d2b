const NUMBER_PREFIXES = { proposals: 'P', invoices: 'INV' };

/** The company's field that holds the next sequence number of each type. */
export const NUMBER_COUNTER_FIELDS = {
  proposals: 'nextProposalNumber',
  invoices: 'nextInvoiceNumber',
};

/**
 * `P-0007`, `INV-0012`
 * @param {'proposals' | 'invoices'} recordType
 */
export const buildDocumentNumber = (recordType, sequenceNumber) =>
  `${NUMBER_PREFIXES[recordType]}-${String(sequenceNumber).padStart(4, '0')}`;
