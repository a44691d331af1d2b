import { formatMoney } from '../../domain/formatting.js';
import { formatPayment, PAYMENT_METHOD_NAMES } from '../../domain/payments.js';
import { getPagePath } from '../../services/documents/documentTypes.js';
import { formatInstantDate } from '../documentView.js';
import { buildBalanceFact } from './documentEmails.js';

const DISPUTE_ADVICE = {
  open: 'Respond in your Stripe dashboard before the deadline shown there, or the bank decides for the client.',
  won: 'The bank decided in your favor, so you keep the money.',
  lost: 'The bank returned the disputed amount to the client, so it no longer counts as paid. Send the invoice again to collect what they owe.',
  closed:
    'It was closed without a decision. Your Stripe dashboard has the details.',
};

const getClientName = invoice => invoice.frozenDetails.client.name;

const buildPaymentSummary = (company, invoice, payment) => ({
  highlight: {
    label: 'Amount paid',
    value: formatMoney(payment.amount, invoice.currency),
  },
  facts: [
    { label: 'Invoice', value: invoice.number },
    { label: 'Date', value: formatInstantDate(payment.paidAt, company) },
    { label: 'Paid by', value: PAYMENT_METHOD_NAMES[payment.method] },
    { label: 'Reference', value: payment.reference },
    buildBalanceFact(invoice),
  ],
});

const describeExcess = ({ currency }, { refundedAmount }) =>
  refundedAmount > 0
    ? [
        `That is ${formatMoney(refundedAmount, currency)} more than was still owed, so the difference is being refunded to the card. It takes 5 to 10 business days to appear.`,
      ]
    : [];

const buildOwnerNotice = (subject, paragraphs) => ({
  subject,
  heading: subject,
  paragraphs,
});

export const buildReceipt = (company, invoice, payment) => {
  const companyName = invoice.frozenDetails.company.name;
  return {
    ...buildPaymentSummary(company, invoice, payment),
    subject: `Receipt for invoice ${invoice.number} from ${companyName}`,
    heading: 'Thank you for your payment',
    paragraphs: [
      `${companyName} received your ${formatPayment(payment, invoice.currency)}.`,
      ...describeExcess(invoice, payment),
    ],
    action: { label: 'View invoice', path: getPagePath(invoice) },
  };
};

export const buildCardPaymentNotice = (company, invoice, payment) => {
  const amount = formatMoney(payment.amount, invoice.currency);
  const excess = formatMoney(payment.refundedAmount, invoice.currency);
  const subject =
    payment.refundedAmount > 0
      ? `${getClientName(invoice)} overpaid ${invoice.number}: ${excess} is being refunded`
      : `${getClientName(invoice)} paid ${amount} on ${invoice.number}`;
  return {
    ...buildPaymentSummary(company, invoice, payment),
    ...buildOwnerNotice(subject, [
      `The ${amount} card payment went to your Stripe account.`,
      ...describeExcess(invoice, payment),
    ]),
  };
};

export const buildFailedRefundNotice = (invoice, amount) =>
  buildOwnerNotice(
    `The ${formatMoney(amount, invoice.currency)} refund on ${invoice.number} failed`,
    [
      `The money did not reach ${getClientName(invoice)}. It is still in your Stripe account and counts as paid on the invoice.`,
      'Contact the client to return it another way.',
    ],
  );

/** @param {keyof DISPUTE_ADVICE} state */
export const buildDisputeNotice = (invoice, payment, state) => ({
  ...buildOwnerNotice(
    state === 'open'
      ? `${getClientName(invoice)} disputed a payment on ${invoice.number}`
      : `Dispute ${state} on ${invoice.number}`,
    [
      `${getClientName(invoice)} disputed the ${formatPayment(payment, invoice.currency)} with their bank.`,
      DISPUTE_ADVICE[state],
    ],
  ),
  highlight:
    state === 'lost'
      ? buildBalanceFact(invoice)
      : {
          label: 'Card payment',
          value: formatMoney(payment.amount, invoice.currency),
        },
  facts: [{ label: 'Invoice', value: invoice.number }],
});

export const buildDisconnectionNotice = () =>
  buildOwnerNotice('Card payments are off', [
    'Your Stripe account was disconnected from Yardmark, so your invoices no longer offer payment by card. You can still record cash and checks.',
    'To connect again, open Settings, then Card payments.',
  ]);
