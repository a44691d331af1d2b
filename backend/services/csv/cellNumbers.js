import { parseNumberInput } from '../../domain/numberInput.js';

const SCIENTIFIC_NOTATION = /^-?\d(?:[.,]\d+)?e[+-]?\d+$/i;
const FORMATTED_INTEGER = /^(?:\d{1,3}(?:[,.\s]\d{3})+|\d+[.,]00?)$/;

export const isScientificNotation = text => SCIENTIFIC_NOTATION.test(text);

/** As parseNumberInput, with the notations that only software writes. */
export const parseCellNumber = (text, decimalSeparator = '.') => {
  const plainText = text.normalize('NFKC').replace('\u2212', '-');
  return isScientificNotation(plainText)
    ? Number(plainText.replace(',', '.'))
    : parseNumberInput(plainText, decimalSeparator);
};

/** Restores a house number, postcode or phone saved as `1,145` or `1145.0`. */
export const removeNumberFormatting = text =>
  FORMATTED_INTEGER.test(text) ? text.replace(/[.,]00?$|\D/g, '') : text;
