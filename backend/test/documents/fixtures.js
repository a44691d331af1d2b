import { getPagePath } from '../../services/documents/documentTypes.js';
import { addPayment } from '../../services/payments/ledger.js';
import { SAMPLE_ITEMS } from '../support/records.js';
import { runDirectWrite } from '../support/runDirectWrite.js';

/** $777.60 with tax; $885.60 with aeration, and $993.60 with mowing. */
export const ITEMS_WITH_OPTIONS = [
  ...SAMPLE_ITEMS,
  {
    id: 'aeration',
    description: 'Aeration',
    qty: 1,
    unit: 'each',
    unitPrice: 100,
    isOptional: true,
  },
  {
    id: 'mowing',
    description: 'Mowing',
    qty: 4,
    unit: 'visit',
    unitPrice: 50,
    isOptional: true,
  },
];

/** Returns the fields of a document whose total is `unitPrice`. */
export const buildSingleLine = unitPrice => ({
  items: [
    { description: 'Labor', qty: 1, unit: 'each', unitPrice, isTaxable: false },
  ],
});

export const readPage = async (server, document, query = '') =>
  (await server.request.get(`${getPagePath(document)}${query}`)).text;

export const enableCardPayments = ({ server, company }) =>
  server.dependencies
    .database('companies')
    .where({ id: company.id })
    .update({ paymentAccountStatus: 'connected' });

/** Stores a payment on an issued invoice, without the card processor. */
export const insertPayment = (api, invoice, fields) =>
  runDirectWrite(api, write =>
    addPayment(write, invoice, {
      method: 'cash',
      paidAt: write.now,
      ...fields,
    }),
  );
