import { getDepositDue } from './deposits.js';
import { calculateOutstandingBalance } from './statuses.js';

// The processor reports the minimum of any other currency when it is charged.
const MINIMUM_CHARGES = {
  AED: 2,
  AUD: 0.5,
  BRL: 0.5,
  CAD: 0.5,
  CHF: 0.5,
  CZK: 15,
  DKK: 2.5,
  EUR: 0.5,
  GBP: 0.3,
  HKD: 4,
  HUF: 175,
  MXN: 10,
  MYR: 2,
  NOK: 3,
  NZD: 0.5,
  PLN: 2,
  RON: 2,
  SEK: 3,
  SGD: 0.5,
  THB: 10,
  USD: 0.5,
};
const MAXIMUM_CHARGES = {
  COP: 99_999_999.99,
  HUF: 99_999_999.99,
  IDR: 9_999_999_999.99,
  INR: 9_999_999.99,
};
const DEFAULT_MAXIMUM_CHARGE = 999_999.99;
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
  const maximumCharge = MAXIMUM_CHARGES[currency] ?? DEFAULT_MAXIMUM_CHARGE;
  return amount > maximumCharge ? 'amount_too_large' : null;
};
