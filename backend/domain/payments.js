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

/** Returns the part of a payment that is not reversed, refunded or charged back. */
export const getNetAmount = ({
  amount,
  refundedAmount,
  chargebackAmount = 0,
  reversedAt,
}) => {
  // A chargeback can include a part that was already refunded.
  const returnedAmount = sumAmounts([refundedAmount, chargebackAmount]);
  return reversedAt ? 0 : Math.max(subtractAmount(amount, returnedAmount), 0);
};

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
