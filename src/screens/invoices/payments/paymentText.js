import { formatMoney } from '../../../../backend/domain/formatting';
import { getDisputeState } from '../../../../backend/domain/payments';
import { formatShortDate, formatTimestamp } from '../../../utils/relativeTime';

const DISPUTE_TEXTS = {
  open: 'Disputed. Respond in Stripe.',
  won: 'Dispute won',
  lost: 'Dispute lost',
  closed: 'Dispute closed',
};

const joinParts = parts => parts.filter(Boolean).join(' · ');

/** A payment recorded for an earlier day has no meaningful time. */
export const describeReceipt = ({ paidAt, createdAt, method, reference }) =>
  joinParts([
    paidAt === createdAt ? formatTimestamp(paidAt) : formatShortDate(paidAt),
    reference && (method === 'check' ? `No. ${reference}` : reference),
  ]);

/** Describes a reversal, refund or dispute. Empty when there is none. */
export const describeAdjustments = (payment, currency) =>
  joinParts([
    payment.reversedAt && `Reversed: ${payment.reversalReason}`,
    payment.refundedAmount > 0 &&
      `${formatMoney(payment.refundedAmount, currency)} refunded`,
    DISPUTE_TEXTS[getDisputeState(payment.disputeStatus)],
    payment.chargebackAmount > 0 &&
      `${formatMoney(payment.chargebackAmount, currency)} charged back`,
  ]);
