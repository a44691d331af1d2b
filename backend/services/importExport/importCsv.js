import { chunk, countBy } from 'es-toolkit';
import { tryLockImports } from '../../models/importExport.js';
import { createBoundedQueue } from '../../utils/createBoundedQueue.js';
import { HttpError } from '../../utils/HttpError.js';
import { planImport } from './planImport.js';
import { readUpload } from './readUpload.js';

/**
 * @typedef {object} Importer
 * @property {import('./columnRules.js').ColumnRule[]} columnRules
 * @property {(names: string[]) => string[]} [qualifyHeaders] Renames the
 *   normalized headers whose meaning depends on their neighbors.
 * @property {(keys: string[]) => boolean} hasRequiredColumns
 * @property {string} missingHeaderMessage
 * @property {(scope: object, upload: object) => Promise<import('./planImport.js').ImportPlan>} createPlan
 * @property {(scope: object, entries: object[]) => Promise<number | void>} saveEntries
 *   Commits one batch, and returns its count of unlocated properties, if any.
 */

const MAXIMUM_REPORTED_ROWS = 200;
// Other writes get the company lock between batches.
const RECORDS_PER_BATCH = 200;

const runImportTask = createBoundedQueue({ concurrency: 2, maximumWaiting: 8 });

const runImport = async (scope, importer, bytes, isDryRun) => {
  const upload = await readUpload(bytes, importer);
  const { entries, errors, ignoredRows } = await planImport(
    scope,
    importer,
    upload,
  );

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
    rowCount: upload.rows.length + upload.ignoredRows.length,
    createdCount: created,
    updatedCount: updated,
    unchangedCount: unchanged,
    unlocatedCount,
    errorCount: errors.length,
    errors: errors.slice(0, MAXIMUM_REPORTED_ROWS),
    ignoredCount: ignoredRows.length,
    ignoredRows: ignoredRows.slice(0, MAXIMUM_REPORTED_ROWS),
  };
};

/** Two imports of one file at the same time would each add its records. */
const runWithImportLock = (scope, operation) =>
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
  runImportTask(() =>
    isDryRun
      ? runImport(scope, importer, bytes, isDryRun)
      : runWithImportLock(scope, () =>
          runImport(scope, importer, bytes, isDryRun),
        ),
  );
