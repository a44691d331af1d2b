import { parseNumberInput } from '../../domain/numberInput.js';

const SCIENTIFIC_NOTATION = /^-?\d(?:[.,]\d+)?e[+-]?\d+$/i;
const ACCOUNTING_NEGATIVE = /^(\p{Sc}?)\s*\((.+)\)$/u;
const ACCOUNTING_ZERO = /^\p{Sc}?\s*[-–—]\s*\p{Sc}?$/u;
const FORMATTED_INTEGER = /^(?:\d{1,3}(?:[,.\s]\d{3})+|\d+[.,]00?)$/;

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

/** Restores a house number, postcode or phone saved as `1,145` or `1145.0`. */
export const removeNumberFormatting = text =>
  FORMATTED_INTEGER.test(text) ? text.replace(/[.,]00?$|\D/g, '') : text;
