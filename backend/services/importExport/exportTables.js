import { get } from 'es-toolkit/compat';
import { getDateInZone } from '../../domain/dates.js';
import { getNetAmount, PAYMENT_METHOD_NAMES } from '../../domain/payments.js';
import {
  calculateOutstandingBalance,
  getInvoiceStatus,
  STATUS_NAMES,
} from '../../domain/statuses.js';
import {
  readClientPages,
  readInvoicePages,
  readPaymentPages,
  readPriceItemPages,
} from '../../models/importExport.js';
import { getToday } from '../../models/records.js';
import { PRICE_ITEM_COLUMNS } from './priceItems/priceItemColumns.js';

const formatLocalDate = (scope, instant) =>
  instant && getDateInZone(scope.company.timeZone, instant);

/** Yields one row for each property, and one for a client that has none. */
async function* readClientRowPages(scope) {
  for await (const page of readClientPages(scope)) {
    yield page.flatMap(({ client, properties }) =>
      (properties.length > 0 ? properties : [{}]).map(property => ({
        client,
        property,
      })),
    );
  }
}

/** Each column maps its header to `(row, scope) => value`. */
export const EXPORT_TABLES = {
  clients: {
    readPages: readClientRowPages,
    columns: {
      Name: ({ client }) => client.name,
      Email: ({ client }) => client.email,
      Phone: ({ client }) => client.phone,
      'Billing address': ({ client }) => client.billingAddress,
      'Property address': ({ property }) => property.address,
      Latitude: ({ property }) => property.lat,
      Longitude: ({ property }) => property.lng,
      'Tax exempt': ({ client }) => client.isTaxExempt,
      Notes: ({ client }) => client.notes,
      'Yardmark ID': ({ client }) => client.id,
    },
  },

  'price-items': {
    readPages: readPriceItemPages,
    columns: Object.fromEntries(
      PRICE_ITEM_COLUMNS.map(({ key, label }) => [
        label,
        item => get(item, key),
      ]),
    ),
  },

  invoices: {
    readPages: readInvoicePages,
    columns: {
      Invoice: invoice => invoice.number,
      Client: invoice => invoice.clientName,
      Status: (invoice, scope) =>
        STATUS_NAMES[getInvoiceStatus(invoice, getToday(scope))],
      Issued: (invoice, scope) => formatLocalDate(scope, invoice.issuedAt),
      Due: invoice => invoice.dueDate,
      Currency: invoice => invoice.currency,
      Items: invoice => invoice.itemsTotal,
      Discount: invoice => invoice.discount,
      Subtotal: invoice => invoice.subtotal,
      Tax: invoice => invoice.tax,
      Total: invoice => invoice.total,
      Paid: invoice => invoice.amountPaid,
      Outstanding: invoice => calculateOutstandingBalance([invoice]),
    },
  },

  payments: {
    readPages: readPaymentPages,
    columns: {
      Date: (payment, scope) => formatLocalDate(scope, payment.paidAt),
      Invoice: payment => payment.invoiceNumber,
      Client: payment => payment.clientName,
      Method: payment => PAYMENT_METHOD_NAMES[payment.method],
      Reference: payment => payment.reference ?? payment.externalId,
      Currency: payment => payment.currency,
      Amount: payment => payment.amount,
      Refunded: payment => payment.refundedAmount,
      Net: getNetAmount,
      Reversed: (payment, scope) => formatLocalDate(scope, payment.reversedAt),
      'Reversal reason': payment => payment.reversalReason,
      'Charged back': payment => payment.chargebackAmount,
    },
  },
};
