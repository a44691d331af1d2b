import { formatMoney } from '../../domain/formatting.js';
import { subtractAmount, sumAmounts } from '../../domain/money.js';
import { catchRefusal } from '../../integrations/stripe/ProcessorError.js';
import { getCheckoutScope } from '../../models/checkouts.js';
import { updateRecord } from '../../models/records.js';
import {
  findRefunds,
  insertRefund,
  updateRefund,
} from '../../models/refunds.js';
import { buildFailedRefundNotice } from '../../views/emails/paymentEmails.js';
import { runCompanyWrite } from '../companyWrite.js';
import { addDocumentEntry } from '../documents/documentTimeline.js';
import { queueOwnerEmail } from '../emails/queueEmails.js';
import { findCardPayment, updateAmountPaid } from './ledger.js';

const sumUnfailedRefunds = refunds =>
  sumAmounts(
    refunds
      .filter(({ status }) => status !== 'failed')
      .map(({ amount }) => amount),
  );

/** A negative `change` of the refunded amount is a refund that failed. */
const reportRefundChange = async (write, invoice, change) => {
  const amount = Math.abs(change);
  await addDocumentEntry(write, invoice, {
    event: 'payment_refunded',
    text: `${formatMoney(amount, invoice.currency)} ${change > 0 ? 'refunded' : 'refund failed'} on ${invoice.number}`,
  });
  if (change < 0) {
    await queueOwnerEmail(write, buildFailedRefundNotice(invoice, amount));
  }
};

const updateRefundedAmount = async (write, paymentIntentId) => {
  const payment = await findCardPayment(write, paymentIntentId);
  const refunds = await findRefunds(write, { paymentIntentId });
  // A requested refund can overlap one from the dashboard until it is created.
  const refundedAmount = Math.min(sumUnfailedRefunds(refunds), payment.amount);
  const change = subtractAmount(refundedAmount, payment.refundedAmount);
  if (change !== 0) {
    await updateRecord(write, 'payments', payment.id, { refundedAmount });
    const invoice = await updateAmountPaid(write, payment.invoiceId);
    await reportRefundChange(write, invoice, change);
  }
};

/** Failure is final, so an outdated report of the same refund changes nothing. */
const storeRefund = async (write, paymentIntentId, { refundId, ...fields }) => {
  const refunds = await findRefunds(write, { paymentIntentId });
  const storedRefund = refunds.find(
    ({ id, externalId }) => id === refundId || externalId === fields.externalId,
  );
  if (!storedRefund) {
    await insertRefund(write, { ...fields, paymentIntentId });
  } else if (storedRefund.status !== 'failed') {
    await updateRefund(write, storedRefund.id, fields);
  }
  await updateRefundedAmount(write, paymentIntentId);
};

/** Refunds no more than what `reportedRefunds` left of the charge. */
const createRequestedRefund = async (
  paymentGateway,
  checkout,
  request,
  reportedRefunds,
) => {
  const amount = Math.min(
    request.amount,
    subtractAmount(checkout.amount, sumUnfailedRefunds(reportedRefunds)),
  );
  const refund =
    amount > 0 &&
    (await catchRefusal(
      paymentGateway.createRefund(checkout.accountId, { ...request, amount }),
    ));
  return refund || { refundId: request.id, status: 'failed' };
};

/**
 * Stores the processor's refunds of a paid checkout, then creates the refund of
 * its excess if that is still only requested. In that order, it is not created
 * twice even after its idempotency key has lapsed.
 */
export const synchronizeRefunds = async (
  { database, paymentGateway },
  checkout,
) => {
  const { accountId, paymentIntentId } = checkout;
  const scope = getCheckoutScope(database, checkout);
  const saveRefund = refund =>
    runCompanyWrite(scope, write =>
      storeRefund(write, paymentIntentId, refund),
    );

  const reportedRefunds =
    (await catchRefusal(
      paymentGateway.listRefunds(accountId, paymentIntentId),
    )) ?? [];
  for (const refund of reportedRefunds) {
    await saveRefund(refund);
  }
  const [request] = await findRefunds(scope, {
    paymentIntentId,
    status: 'requested',
  });
  if (request) {
    await saveRefund(
      await createRequestedRefund(
        paymentGateway,
        checkout,
        request,
        reportedRefunds,
      ),
    );
  }
};
