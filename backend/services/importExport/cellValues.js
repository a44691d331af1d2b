import { getUnitName, UNITS } from '../../domain/units.js';
import {
  parseCellAmount,
  parseCellNumber,
  removeFloatError,
} from '../csv/cellNumbers.js';
import { normalizeHeader } from '../csv/readCsvTable.js';
import { createCellError } from './rowErrors.js';

const TRUE_TEXT = /^(?:true|yes|y|t|x|1|active|taxable)$/i;
const FALSE_TEXT = /^(?:false|no|n|f|0|inactive|non-?taxable)$/i;

const UNIT_PATTERNS = {
  sqft: /^(?:sq|square)(?:ft|foot|feet)$|^(?:sf|ft2)$/,
  ft: /^(?:lin|linear|lineal|ln)?(?:ft|foot|feet)$|^lf$/,
  each: /^(?:each|ea|item|unit|piece|pc)s?$/,
  hour: /^(?:man)?(?:hour|hr|h)s?$/,
  yd3: /^(?:cu|cubic)?(?:yd|yard)s?$|^(?:yd3|cy)$/,
  ton: /^(?:ton|tn)s?$/,
  lb: /^(?:lb|pound)s?$/,
  visit: /^visits?$/,
};

export const parseBooleanCell = (field, text) => {
  if (!TRUE_TEXT.test(text) && !FALSE_TEXT.test(text)) {
    throw createCellError(field, text, 'Enter yes or no.');
  }
  return TRUE_TEXT.test(text);
};

export const parseUnitCell = (field, text) => {
  const name = normalizeHeader(text).replace(/^per/, '');
  const unit = UNITS.find(candidate => UNIT_PATTERNS[candidate].test(name));
  if (!unit) {
    throw createCellError(
      field,
      text,
      `Use one of these units: ${UNITS.map(value => getUnitName(value)).join(', ')}.`,
    );
  }
  return unit;
};

/** `1,250` and `1.250` are valid with either decimal separator. */
const isAmbiguous = text =>
  !Object.is(parseCellNumber(text, '.'), parseCellNumber(text, ','));

/**
 * Returns the decimal separator that a file's other numbers show, or null if
 * that is uncertain. Regions with a decimal comma delimit with semicolons.
 */
export const findDecimalSeparator = (numberTexts, delimiter) => {
  const [hasDot, hasComma] = [/\.\d+\D*$/, /^[^,]*,\d+\D*$/].map(pattern =>
    numberTexts.some(text => pattern.test(text) && !isAmbiguous(text)),
  );
  if (hasDot !== hasComma) {
    return hasDot ? '.' : ',';
  }
  return hasDot || delimiter === ';' ? null : '.';
};

export const parseNumberCell = (field, text, decimalSeparator) => {
  if (!decimalSeparator && isAmbiguous(text)) {
    throw createCellError(
      field,
      text,
      'This could be thousands or decimals. Write it with two or four decimal places.',
    );
  }
  const value = parseCellAmount(text, decimalSeparator ?? '.');
  if (!Number.isFinite(value)) {
    throw createCellError(field, text, 'Enter a number.');
  }
  return removeFloatError(value);
};
