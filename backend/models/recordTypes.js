import {
  getInvoiceBalance,
  getInvoiceStatus,
  getProposalStatus,
} from '../domain/statuses.js';

/**
 * The synced tables. `presentRow(row, today)` converts a row to the API's
 * record, and lists are ordered by `orderColumn`, which defaults to createdAt.
 */
export const RECORD_TYPES = {
  clients: { recordName: 'client' },
  properties: { recordName: 'property' },
  measurements: { recordName: 'shape' },
  priceItems: { recordName: 'price item' },
  lineItemTemplates: { recordName: 'package' },
  proposals: {
    recordName: 'proposal',
    presentRow: (row, today) => ({
      ...row,
      status: getProposalStatus(row, today),
      pdfUrl: `/proposals/${row.id}/pdf`,
    }),
  },
  invoices: {
    recordName: 'invoice',
    presentRow: (row, today) => ({
      ...row,
      status: getInvoiceStatus(row, today),
      balance: getInvoiceBalance(row),
      pdfUrl: `/invoices/${row.id}/pdf`,
    }),
  },
  payments: { recordName: 'payment', orderColumn: 'paidAt' },
  activities: { recordName: 'note', orderColumn: 'at' },
};
