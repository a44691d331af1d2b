import { setImmediate } from 'node:timers/promises';
import { chunk, sortBy } from 'es-toolkit';
import { formatNumber } from '../../domain/formatting.js';
import { ValidationError } from '../../domain/ValidationError.js';

/**
 * @typedef {object} ImportPlan Matches rows to the company's records in memory.
 * @property {(row: import('./readUpload.js').UploadRow) => number | null} addRow
 *   Returns the number of the earlier row to which this one adds nothing, or
 *   null. Throws a ValidationError.
 * @property {() => { outcome: 'created' | 'updated' | 'unchanged' }[]} getEntries
 *   One for each record that the rows describe.
 */

// Other requests get a turn between slices.
const ROWS_PER_SLICE = 25;

/**
 * Decides what an upload changes, and saves nothing. Each row is part of one of
 * `entries`, or is in `errors` or `ignoredRows`.
 * @param {import('./importCsv.js').Importer} importer
 * @param {import('./readUpload.js').Upload} upload
 */
export const planImport = async (scope, importer, upload) => {
  const plan = await importer.createPlan(scope, upload);
  const errors = [];
  const ignoredRows = [...upload.ignoredRows];

  const addRow = row => {
    if (row.defect) {
      errors.push({ row: row.rowNumber, field: null, message: row.defect });
      return;
    }
    try {
      const earlierRowNumber = plan.addRow(row);
      if (earlierRowNumber) {
        ignoredRows.push({
          row: row.rowNumber,
          message: `Duplicate of row ${formatNumber(earlierRowNumber)}.`,
        });
      }
    } catch (error) {
      if (!(error instanceof ValidationError)) {
        throw error;
      }
      errors.push({ row: row.rowNumber, ...error.errors[0] });
    }
  };

  for (const rows of chunk(upload.rows, ROWS_PER_SLICE)) {
    rows.forEach(addRow);
    await setImmediate();
  }
  return {
    entries: plan.getEntries(),
    errors,
    ignoredRows: sortBy(ignoredRows, ['row']),
  };
};
