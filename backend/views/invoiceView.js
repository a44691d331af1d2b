import { getDepositDue } from '../domain/deposits.js';
import { formatDate, formatMoney } from '../domain/formatting.js';
import { getNetAmount, PAYMENT_METHOD_NAMES } from '../domain/payments.js';
import { isInvoiceOutstanding, STATUS_NAMES } from '../domain/statuses.js';
import { buildCardOptions } from './cardOptions.js';
import {
  buildDocumentView,
  buildLineView,
  formatInstantDate,
} from './documentView.js';
import { buildInvoiceNotice } from './invoiceNotices.js';

const buildPaymentRows = (invoice, { payments, company }) =>
  payments
    .filter(payment => getNetAmount(payment) > 0)
    .sort((first, second) => first.paidAt.localeCompare(second.paidAt))
    .map(payment => ({
      label: `${PAYMENT_METHOD_NAMES[payment.method]} · ${formatInstantDate(payment.paidAt, company)}`,
      value: formatMoney(getNetAmount(payment), invoice.currency),
    }));

/** Until staff send a deposit invoice, only its deposit is due. */
const selectHeadlineAmount = invoice => {
  if (invoice.status === 'void') {
    return { label: 'Balance due', amount: 0 };
  }
  if (invoice.status === 'paid') {
    return { label: 'Amount paid', amount: invoice.amountPaid };
  }
  if (invoice.dueDate) {
    return { label: 'Balance due', amount: invoice.balance };
  }
  return getDepositDue(invoice) > 0
    ? { label: 'Deposit due', amount: getDepositDue(invoice) }
    : { label: 'Remaining balance', amount: invoice.balance };
};

const buildClosingRows = invoice => {
  const { amountPaid, balance, currency } = invoice;
  const depositDue = getDepositDue(invoice);
  const rows = [
    amountPaid > 0 && {
      label: 'Paid',
      value: `−${formatMoney(amountPaid, currency)}`,
    },
    amountPaid > 0 && {
      label: 'Balance due',
      value: formatMoney(Math.max(balance, 0), currency),
      isEmphasized: true,
    },
    depositDue > 0 && {
      label: 'Deposit due',
      value: formatMoney(depositDue, currency),
    },
  ];
  return invoice.status === 'void' ? [] : rows.filter(Boolean);
};

/** @param {{ company: object, now: string, payments: object[], noticeCode?: string }} context */
export const buildInvoiceView = (invoice, context) => {
  const { company, now, noticeCode } = context;
  const { status, currency } = invoice;
  const { name, paymentInstructions } = invoice.frozenDetails.company;
  const isPayable = isInvoiceOutstanding(invoice);
  const dueDate = invoice.dueDate && formatDate(invoice.dueDate);
  const issuedOn = formatInstantDate(invoice.issuedAt ?? now, company);
  const { label, amount } = selectHeadlineAmount(invoice);
  return {
    ...buildDocumentView(invoice),
    templateName: 'pages/invoice',
    chip: status !== 'sent' && { status, name: STATUS_NAMES[status] },
    dateLine: issuedOn,
    notice: buildInvoiceNotice(invoice, noticeCode),
    clientLabel: 'Bill to',
    dateRows: [
      { label: 'Date', value: issuedOn },
      ...(dueDate ? [{ label: 'Due', value: dueDate }] : []),
    ],
    lines: invoice.items.map(line => buildLineView(line, currency)),
    closingRows: buildClosingRows(invoice),
    paymentRows: buildPaymentRows(invoice, context),
    headline: { label, value: formatMoney(amount, currency) },
    dueLine: isPayable && dueDate && `Due ${dueDate}`,
    progress: isPayable &&
      invoice.amountPaid > 0 && {
        fraction: invoice.amountPaid / invoice.total,
        text: `${formatMoney(invoice.amountPaid, currency)} of ${formatMoney(invoice.total, currency)} paid`,
      },
    needsPayment: isPayable || status === 'draft',
    ...(isPayable && company.paymentAccountStatus === 'connected'
      ? buildCardOptions(invoice)
      : { payButtons: [] }),
    paymentInstructions:
      paymentInstructions || `Contact ${name} to arrange payment.`,
  };
};
