import { DateTime } from 'luxon';
import { validateInput } from '../../../backend/domain/fieldSchemas.js';
import { subtractAmount, sumAmounts } from '../../../backend/domain/money.js';
import { createPaymentSchema } from '../../../backend/domain/paymentSchemas.js';
import {
  calculateOutstandingBalance,
  getInvoiceStatus,
  isAwaitingReply,
  isInvoiceOutstanding,
} from '../../../backend/domain/statuses.js';
import { assertExpectedBalance } from '../../../backend/services/records/recordConflicts.js';
import { patchRecord, saveRecord } from '../records.js';

const SUMMARY_MONTH_OFFSETS = [5, 4, 3, 2, 1, 0];

const getNow = () => new Date().toISOString();

const sumTotals = documents => sumAmounts(documents.map(({ total }) => total));

const issueInvoice = (database, id, fields) =>
  patchRecord(database, 'invoices', id, {
    issuedAt: database.getRecord('invoices', id).issuedAt ?? getNow(),
    ...fields,
  });

const sumCollected = (database, monthOffset) => {
  const month = DateTime.fromISO(database.getToday())
    .minus({ months: monthOffset })
    .toFormat('yyyy-MM');
  const payments = database
    .findRecords('payments', { reversedAt: null })
    .filter(({ paidAt }) => paidAt.startsWith(month));
  return { month, amount: sumAmounts(payments.map(({ amount }) => amount)) };
};

export const paymentRoutes = {
  createPayLink(database, { id, origin }) {
    const invoice = issueInvoice(database, id);
    return { url: `${origin}/i/${invoice.publicToken}`, invoice };
  },

  voidInvoice(database, { id }) {
    const invoice = patchRecord(database, 'invoices', id, {
      voidedAt: getNow(),
    });
    if (invoice.proposalId) {
      patchRecord(database, 'proposals', invoice.proposalId, {
        invoiceId: null,
      });
    }
    return invoice;
  },

  recordPayment(database, { id, body }) {
    const invoice = database.getRecord('invoices', id);
    assertExpectedBalance(invoice, body);
    const { amount, method, reference } = validateInput(
      createPaymentSchema(invoice, database.getToday()),
      body,
    );
    saveRecord(database, 'payments', {
      invoiceId: id,
      clientId: invoice.clientId,
      amount,
      method,
      reference,
      paidAt: body.paidOn ? `${body.paidOn}T12:00:00.000Z` : getNow(),
    });
    return issueInvoice(database, id, {
      amountPaid: sumAmounts([invoice.amountPaid, amount]),
    });
  },

  reversePayment(database, { id, body }) {
    const { invoiceId, amount } = patchRecord(database, 'payments', id, {
      reversedAt: getNow(),
      reversalReason: body.reason,
    });
    const { amountPaid } = database.getRecord('invoices', invoiceId);
    return patchRecord(database, 'invoices', invoiceId, {
      amountPaid: subtractAmount(amountPaid, amount),
    });
  },

  getJobsSummary(database) {
    const today = database.getToday();
    const proposals = database.findRecords('proposals');
    const awaiting = proposals.filter(proposal =>
      isAwaitingReply(proposal, today),
    );
    const answered = proposals.filter(({ answeredAt }) =>
      answeredAt?.startsWith(today.slice(0, 7)),
    );
    const won = answered.filter(({ status }) => status === 'accepted');
    return {
      awaitingReplyTotal: sumTotals(awaiting),
      awaitingReplyCount: awaiting.length,
      wonThisMonthTotal: sumTotals(won),
      wonThisMonthCount: won.length,
      answeredThisMonthCount: answered.length,
    };
  },

  getInvoicesSummary(database) {
    const outstanding = database
      .findRecords('invoices')
      .filter(isInvoiceOutstanding);
    const overdue = outstanding.filter(
      invoice => getInvoiceStatus(invoice, database.getToday()) === 'overdue',
    );
    return {
      outstandingTotal: calculateOutstandingBalance(outstanding),
      outstandingCount: outstanding.length,
      overdueTotal: calculateOutstandingBalance(overdue),
      overdueCount: overdue.length,
      collectedByMonth: SUMMARY_MONTH_OFFSETS.map(offset =>
        sumCollected(database, offset),
      ),
    };
  },

  getPaymentAccount: database => ({
    status: database.company.paymentAccountStatus,
    isProcessorConfigured: true,
  }),

  createOnboardingLink: (database, { origin }) => ({
    url: `${origin}/payment-account/return`,
  }),
};
