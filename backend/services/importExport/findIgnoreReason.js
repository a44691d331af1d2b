import { isEqual } from 'es-toolkit';
import { LIMITS } from '../../domain/limits.js';
import { parseCellAmount } from '../csv/cellNumbers.js';

const TOTAL_LABEL = /^(?:grand |sub)?totals?:?$/i;
const REPORT_TIMESTAMP = /^[a-z]{3,6}day, [a-z]+ \d{1,2}, \d{4} \d/i;
const HORIZONTAL_RULE = /^[-=_*`~]{3,}$/;

/** A phone number without punctuation is above the limit. */
const isAmount = text => parseCellAmount(text) <= LIMITS.amount;

/**
 * Returns why a row below the header describes no record, or null if it does.
 * @param {string[]} headers
 * @param {string[]} cells
 * @param {Record<string, string>} values The cells of the imported columns.
 */
export const findIgnoreReason = (headers, cells, values) => {
  const [firstCell, ...otherCells] = cells.filter(Boolean);
  const isFooter = pattern =>
    pattern.test(firstCell) &&
    (!Object.values(values).some(Boolean) || otherCells.every(isAmount));

  if (isFooter(TOTAL_LABEL)) {
    return 'Looks like a row of totals. If it isn’t, add it in the app.';
  }
  if (isFooter(REPORT_TIMESTAMP)) {
    return 'The date of the report.';
  }
  if (HORIZONTAL_RULE.test(cells.join(''))) {
    return 'A dividing line.';
  }
  return isEqual(cells, headers) ? 'Repeats the column headings.' : null;
};
