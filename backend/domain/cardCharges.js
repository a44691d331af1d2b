import { getDepositDue } from './deposits.js';
import { calculateOutstandingBalance } from './statuses.js';

// The processor reports the minimum of any other currency when it is charged.
const MINIMUM_CHARGES = { USD: 0.5, CAD: 0.5, EUR: 0.5, AUD: 0.5, GBP: 0.3 };
const MAXIMUM_CHARGE = 999_999.99;
// Two decimals in ISO 4217, but none at the processor.
const UNSUPPORTED_CURRENCIES = ['MGA'];

/**
 * Returns 0 when that portion is already paid.
 * @param {'deposit' | 'balance'} portion
 */
export const getChargeAmount = (invoice, portion) => {
  const balance = calculateOutstandingBalance([invoice]);
  return portion === 'deposit'
    ? Math.min(getDepositDue(invoice), balance)
    : balance;
};

/** Returns why a card cannot be charged `amount`, as a notice code, or null. */
export const findChargeRefusal = (amount, currency) => {
  if (UNSUPPORTED_CURRENCIES.includes(currency)) {
    return 'card_unavailable';
  }
  if (amount < (MINIMUM_CHARGES[currency] ?? 0)) {
    return 'amount_too_small';
  }
  return amount > MAXIMUM_CHARGE ? 'amount_too_large' : null;
};
