import { subtractAmount } from './money.js';

/** Returns the part of an invoice's deposit that is still unpaid. */
export const getDepositDue = ({ depositAmount, amountPaid }) =>
  Math.max(subtractAmount(depositAmount, amountPaid), 0);
