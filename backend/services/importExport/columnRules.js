import { sortBy, uniqBy } from 'es-toolkit';
import { normalizeHeader } from '../csv/readCsvTable.js';

/**
 * @typedef {object} ColumnRule
 * @property {string} key
 * @property {string} label The field that the column fills, as users know it.
 * @property {RegExp} pattern Tests a normalized header.
 */

/** @returns {ColumnRule} */
export const defineColumn = (key, label, pattern) => ({
  key,
  label,
  pattern: new RegExp(`^(?:${pattern})$`),
});

/**
 * Returns the columns to read. When several match rules with the same `key`,
 * that is the column of the earliest rule.
 * @param {string[]} headers
 * @param {import('./importCsv.js').Importer} importer
 * @returns {{ index: number, rule: ColumnRule }[]}
 */
export const matchColumns = (
  headers,
  { columnRules, qualifyHeaders = names => names },
) => {
  const columns = qualifyHeaders(headers.map(normalizeHeader))
    .map((name, index) => ({
      index,
      rule: columnRules.find(rule => rule.pattern.test(name)),
    }))
    .filter(column => column.rule);
  return uniqBy(
    sortBy(columns, [column => columnRules.indexOf(column.rule)]),
    column => column.rule.key,
  );
};
