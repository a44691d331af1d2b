import Big from 'big.js';
import { parseNumberInput } from '../../domain/numberInput.js';

const SCIENTIFIC_NOTATION = /^-?\d(?:[.,]\d+)?e[+-]?\d+$/i;
const ACCOUNTING_NEGATIVE = /^(\p{Sc}?)\s*\((.+)\)$/u;
const ACCOUNTING_ZERO = /^\p{Sc}?\s*[-–—]\s*\p{Sc}?$/u;
const FORMATTED_INTEGER = /^(?:\d{1,3}(?:[,.\s]\d{3})+|\d+[.,]00?)$/;
// The largest amount has 9 digits before the decimal separator and 4 after it.
const SIGNIFICANT_DIGIT_COUNT = 13;
const SIGNIFICANT_DECIMAL_COUNT = 8;

export const isScientificNotation = text => SCIENTIFIC_NOTATION.test(text);

/** As parseNumberInput, with the notations that only software writes. */
export const parseCellNumber = (text, decimalSeparator = '.') => {
  const plainText = text
    .normalize('NFKC')
    .replace('\u2212', '-')
    .replace(ACCOUNTING_NEGATIVE, '-$1$2');
  return isScientificNotation(plainText)
    ? Number(plainText.replace(',', '.'))
    : parseNumberInput(plainText, decimalSeparator);
};

/** As parseCellNumber, with the dash that the Accounting format shows for 0. */
export const parseCellAmount = (text, decimalSeparator) =>
  ACCOUNTING_ZERO.test(text) ? 0 : parseCellNumber(text, decimalSeparator);

/**
 * Removes the floating-point error of a formula's result, as in
 * `42.499999999999993`, or `5.55E-17` for 0.
 */
export const removeFloatError = value =>
  Big(value)
    .prec(SIGNIFICANT_DIGIT_COUNT)
    .round(SIGNIFICANT_DECIMAL_COUNT)
    .toNumber();

/** Restores a house number, postcode or phone saved as `1,145` or `1145.0`. */
export const removeNumberFormatting = text =>
  FORMATTED_INTEGER.test(text) ? text.replace(/[.,]00?$|\D/g, '') : text;
