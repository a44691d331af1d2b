import { expect, test } from 'vitest';
import { getDateInZone } from '../../domain/dates.js';
import {
  calculateOutstandingBalance,
  getInvoiceStatus,
  getProposalStatus,
} from '../../domain/statuses.js';

const INSTANT = '2027-03-01T12:00:00Z';
const INVOICE = {
  total: 777.6,
  amountPaid: 0,
  issuedAt: INSTANT,
  dueDate: '2027-03-15',
};

test.each([
  ['sent', '2027-03-16T06:59:00Z', 'sent'],
  ['sent', '2027-03-16T07:00:00Z', 'expired'],
  ['viewed', '2027-03-16T07:00:00Z', 'expired'],
  ['accepted', '2027-03-16T07:00:00Z', 'accepted'],
  ['draft', '2027-03-16T07:00:00Z', 'draft'],
])(
  'a %s proposal, valid until March 15 in Los Angeles, at %s is %s',
  (status, instant, expected) => {
    const today = getDateInZone('America/Los_Angeles', instant);

    expect(getProposalStatus({ status, validUntil: '2027-03-15' }, today)).toBe(
      expected,
    );
  },
);

test.each([
  ['sent', {}],
  ['sent', { dueDate: null }],
  ['draft', { issuedAt: null, dueDate: '2027-03-14' }],
  ['partially_paid', { amountPaid: 300 }],
  ['overdue', { amountPaid: 300, dueDate: '2027-03-14' }],
  ['paid', { amountPaid: 777.6, dueDate: '2027-03-14' }],
  ['void', { amountPaid: 777.6, voidedAt: INSTANT }],
])('on March 15 an invoice is %s with %o', (expected, changes) => {
  expect(getInvoiceStatus({ ...INVOICE, ...changes }, '2027-03-15')).toBe(
    expected,
  );
});

test('the outstanding balance leaves out drafts and void invoices', () => {
  const invoices = [
    { ...INVOICE, amountPaid: 300 },
    { ...INVOICE, issuedAt: null },
    { ...INVOICE, voidedAt: INSTANT },
  ];

  expect(calculateOutstandingBalance(invoices)).toBe(477.6);
});
