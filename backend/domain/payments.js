import { formatMoney } from './formatting.js';
import { subtractAmount, sumAmounts } from './money.js';

export const PAYMENT_METHOD_NAMES = {
  card: 'Card',
  cash: 'Cash',
  check: 'Check',
};

const DISPUTE_OUTCOMES = {
  won: 'won',
  lost: 'lost',
  prevented: 'closed',
  warning_closed: 'closed',
};

/** Returns the part of a payment that is neither reversed nor refunded. */
export const getNetAmount = ({ amount, refundedAmount, reversedAt }) =>
  reversedAt ? 0 : subtractAmount(amount, refundedAmount);

export const calculateAmountPaid = payments =>
  sumAmounts(payments.map(getNetAmount));

/** `$300.00 cash payment` */
export const formatPayment = ({ amount, method }, currency) =>
  `${formatMoney(amount, currency)} ${method} payment`;

/**
 * @param {string | null} disputeStatus As the card processor reports it.
 * @returns {'open' | 'won' | 'lost' | 'closed' | null}
 */
export const getDisputeState = disputeStatus =>
  disputeStatus ? (DISPUTE_OUTCOMES[disputeStatus] ?? 'open') : null;
