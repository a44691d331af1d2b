const CURRENCY_PREFIX = /^(-?)\s*(?:[A-Z]{0,2}[$€£₹]|[A-Z]{3})\s*/;
const SYMBOL_SUFFIX = /\s?[$€£₹%]$/;
const SPACE_GROUP_SEPARATOR = /(\d)[\s'’](?=\d{3}(?!\d))/g;

const PATTERN_BY_DECIMAL_SEPARATOR = {
  '.': /^-?(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d*)?$/,
  ',': /^-?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/,
};

const parseWithSeparator = (text, decimalSeparator) => {
  if (!PATTERN_BY_DECIMAL_SEPARATOR[decimalSeparator].test(text)) {
    return NaN;
  }
  const groupSeparator = decimalSeparator === '.' ? /,/g : /\./g;
  return parseFloat(text.replace(groupSeparator, '').replace(',', '.'));
};

export const getLocaleDecimalSeparator = () =>
  (1.5).toLocaleString().includes(',') ? ',' : '.';

/**
 * Parses a typed number such as `1,250.50`, `$1250.5` or `2,5`.
 * @param {string} text
 * @param {'.' | ','} [decimalSeparator] Decides `1,250` and `1.250`, which are
 *   valid with either separator.
 * @returns {number | null} Null for blank text and NaN for invalid text.
 */
export const parseNumberInput = (
  text,
  decimalSeparator = getLocaleDecimalSeparator(),
) => {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }
  const numberText = trimmedText
    .replace(CURRENCY_PREFIX, '$1')
    .replace(SYMBOL_SUFFIX, '')
    .replace(SPACE_GROUP_SEPARATOR, '$1');
  const value = parseWithSeparator(numberText, decimalSeparator);
  return Number.isNaN(value)
    ? parseWithSeparator(numberText, decimalSeparator === '.' ? ',' : '.')
    : value;
};
