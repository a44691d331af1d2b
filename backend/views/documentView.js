import { getDateInZone } from '../domain/dates.js';
import {
  formatDate,
  formatDocumentNumber,
  formatMoney,
  formatNumber,
  formatQuantity,
  formatShapeSize,
  formatUnitPrice,
} from '../domain/formatting.js';
import { getLabelColor, getLabelName } from '../domain/labels.js';
import { getPrintedUnitPrice } from '../domain/lineItems.js';
import {
  formatDocumentTitle,
  getDocumentType,
  getPagePath,
} from '../services/documents/documentTypes.js';
import { buildBrandView } from './brandView.js';

export const formatInstantDate = (instant, { timeZone }) =>
  formatDate(getDateInZone(timeZone, instant));

/** Holds only what a client may see: no markup, cost or price before markup. */
export const buildLineView = (line, currency) => ({
  description: line.description,
  quantity: formatQuantity(line.qty, line.unit),
  unitPrice: formatUnitPrice(getPrintedUnitPrice(line), currency),
  amount: formatMoney(line.lineTotal, currency),
});

const buildLegendEntry = ({ label, kind, value }) => ({
  color: getLabelColor({ label, kind }),
  name: getLabelName(label),
  size: formatShapeSize({ kind, value }),
});

const buildSubtotalRows = document => {
  const { itemsTotal, discount, subtotal, tax, currency } = document;
  const discountRows = [
    { label: 'Items', value: formatMoney(itemsTotal, currency) },
    { label: 'Discount', value: `−${formatMoney(discount, currency)}` },
  ];
  return [
    ...(discount > 0 ? discountRows : []),
    { label: 'Subtotal', value: formatMoney(subtotal, currency) },
    {
      label: `Tax ${formatNumber(document.taxRatePct)}%`,
      value: formatMoney(tax, currency),
    },
  ];
};

/** Returns the part of the view that proposals and invoices share. */
export const buildDocumentView = document => {
  const { company, client, propertyAddress, labelTotals } =
    document.frozenDetails;
  return {
    brand: buildBrandView(company),
    title: formatDocumentTitle(document),
    typeName: getDocumentType(document).typeName,
    number: formatDocumentNumber(document),
    pagePath: getPagePath(document),
    clientName: client.name,
    billingAddress: client.billingAddress,
    propertyAddress,
    snapshotUrl: document.snapshotUrl,
    legend: labelTotals.map(buildLegendEntry),
    subtotalRows: buildSubtotalRows(document),
    total: formatMoney(document.total, document.currency),
    notes: document.notes,
    terms: company.terms,
  };
};
