import Big from 'big.js';

/** Rounds a number or Big in major units half up to cents. */
export const roundToCents = amount =>
  Big(amount).round(2, Big.roundHalfUp).toNumber();

/** Returns `percent` of `amount`, rounded to cents. */
export const calculatePercentage = (amount, percent) =>
  roundToCents(Big(amount).times(percent).div(100));

export const sumAmounts = amounts =>
  amounts.reduce((sum, amount) => sum.plus(amount), Big(0)).toNumber();

export const subtractAmount = (amount, subtrahend) =>
  Big(amount).minus(subtrahend).toNumber();

export const convertToMinorUnits = amount =>
  Big(amount).times(100).round(0, Big.roundHalfUp).toNumber();

export const convertToMajorUnits = minorUnits =>
  Big(minorUnits).div(100).toNumber();

export const hasAtMostDecimals = (value, decimalCount) =>
  Big(value).round(decimalCount).eq(value);
