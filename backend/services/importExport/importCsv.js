import { setImmediate } from 'node:timers/promises';
import { chunk, countBy } from 'es-toolkit';
import { ValidationError } from '../../domain/ValidationError.js';
import { tryLockImports } from '../../models/importExport.js';
import { createBoundedQueue } from '../../utils/createBoundedQueue.js';
import { HttpError } from '../../utils/HttpError.js';
import { readUpload } from './readUpload.js';

/**
 * @typedef {object} Importer
 * @property {import('./readUpload.js').ColumnRule[]} columnRules
 * @property {(keys: string[]) => boolean} hasRequiredColumns
 * @property {string} missingHeaderMessage
 * @property {(scope: object, upload: object) => Promise<ImportPlan>} createPlan
 * @property {(scope: object, entries: object[]) => Promise<number | void>} saveEntries
 *   Commits one batch, and returns its count of unlocated properties, if any.
 *
 * @typedef {object} ImportPlan Matches rows to the company's records in memory.
 * @property {(values: object) => void} addRow Throws a ValidationError.
 * @property {() => { outcome: 'created' | 'updated' | 'unchanged' }[]} getEntries
 *   One for each record that the rows describe.
 */

const MAXIMUM_REPORTED_ERRORS = 200;
// Other requests get a turn between slices, and the company lock between batches.
const ROWS_PER_SLICE = 25;
const RECORDS_PER_BATCH = 200;

const runQueued = createBoundedQueue({ concurrency: 2, maximumWaiting: 8 });

const addRowToPlan = (plan, { rowNumber, values, defect }) => {
  if (defect) {
    return [{ row: rowNumber, field: null, message: defect }];
  }
  try {
    plan.addRow(values);
    return [];
  } catch (error) {
    if (error instanceof ValidationError) {
      return [{ row: rowNumber, ...error.errors[0] }];
    }
    throw error;
  }
};

const runImport = async (scope, importer, bytes, isDryRun) => {
  const upload = await readUpload(bytes, importer);
  const plan = await importer.createPlan(scope, upload);
  const errors = [];
  for (const rows of chunk(upload.rows, ROWS_PER_SLICE)) {
    errors.push(...rows.flatMap(row => addRowToPlan(plan, row)));
    await setImmediate();
  }

  const entries = plan.getEntries();
  const entriesToSave = isDryRun
    ? []
    : entries.filter(entry => entry.outcome !== 'unchanged');
  let unlocatedCount = 0;
  for (const batch of chunk(entriesToSave, RECORDS_PER_BATCH)) {
    unlocatedCount += (await importer.saveEntries(scope, batch)) ?? 0;
  }

  const {
    created = 0,
    updated = 0,
    unchanged = 0,
  } = countBy(entries, entry => entry.outcome);
  return {
    columns: upload.columns,
    rowCount: upload.rows.length,
    createdCount: created,
    updatedCount: updated,
    unchangedCount: unchanged,
    unlocatedCount,
    errorCount: errors.length,
    errors: errors.slice(0, MAXIMUM_REPORTED_ERRORS),
  };
};

/** Two imports of one file at the same time would each add its records. */
const runExclusively = (scope, operation) =>
  scope.database.transaction(async transaction => {
    if (!(await tryLockImports(transaction, scope.company.id))) {
      throw new HttpError(
        409,
        'import_in_progress',
        'Another import is still running. Try again when it has finished.',
      );
    }
    return operation();
  });

/**
 * Returns the API's ImportResult. An interrupted import keeps the batches that
 * it committed, and running it again adds the rest.
 * @param {Importer} importer
 */
export const importCsv = (scope, importer, bytes, { isDryRun }) =>
  runQueued(() =>
    isDryRun
      ? runImport(scope, importer, bytes, isDryRun)
      : runExclusively(scope, () =>
          runImport(scope, importer, bytes, isDryRun),
        ),
  );
