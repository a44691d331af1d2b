import { mapValues } from 'es-toolkit';
import { getDateInZone } from '../domain/dates.js';
import { createNotFoundError } from '../utils/HttpError.js';
import { RECORD_TYPES } from './recordTypes.js';

/**
 * @typedef {object} Scope Confines queries to one company.
 * @property {import('knex').Knex} database
 * @property {{ id: string, timeZone: string }} company
 * @property {object | null} [user] Null for clients, jobs and webhooks.
 * @property {string} [now] An ISO instant.
 *
 * @typedef {Scope} Write From runCompanyWrite: `database` is the transaction
 *   and `company` is the whole locked row.
 */

export const getToday = scope =>
  getDateInZone(scope.company.timeZone, scope.now);

/** Starts a query on the company's rows. Pass its result to presentRows. */
export const selectRows = (scope, recordType) =>
  scope.database(recordType).where(`${recordType}.companyId`, scope.company.id);

export const presentRows = (scope, recordType, rows) => {
  const { presentRow } = RECORD_TYPES[recordType];
  const today = presentRow && getToday(scope);
  return rows.map(({ searchText, ...row }) => presentRow?.(row, today) ?? row);
};

/** @param {object | Function} conditions An argument of knex's `where`. */
export const findRecords = async (scope, recordType, conditions) =>
  presentRows(
    scope,
    recordType,
    await selectRows(scope, recordType).where(conditions),
  );

export const findRecordsByIds = async (scope, recordType, ids) =>
  ids.length === 0
    ? []
    : findRecords(scope, recordType, query =>
        query.whereRaw('id = any(?)', [ids]),
      );

export const findRecord = async (scope, recordType, id) =>
  (await findRecords(scope, recordType, { id }))[0];

/** As findRecord, but throws 404. */
export const getRecord = async (scope, recordType, id) => {
  const record = await findRecord(scope, recordType, id);
  if (!record) {
    throw createNotFoundError(RECORD_TYPES[recordType].recordName);
  }
  return record;
};

export const countRecords = async (scope, recordType, conditions) => {
  const [{ count }] = await selectRows(scope, recordType)
    .where(conditions)
    .count();
  return count;
};

// Every object or array value belongs to a jsonb column.
const buildStampedRow = (write, fields) => ({
  ...mapValues(fields, value =>
    typeof value === 'object' && value !== null ? JSON.stringify(value) : value,
  ),
  changeSequence: write.company.changeSequence,
  updatedAt: write.now,
});

/** Inserts up to about 1,000 rows. A row whose id is taken is left out. */
export const insertRecords = async (write, recordType, fieldsList) => {
  if (fieldsList.length === 0) {
    return [];
  }
  const rows = await write
    .database(recordType)
    .insert(
      fieldsList.map(fields => ({
        ...buildStampedRow(write, fields),
        companyId: write.company.id,
        createdAt: write.now,
      })),
    )
    .onConflict('id')
    .ignore()
    .returning('*');
  return presentRows(write, recordType, rows);
};

/** Throws 404 when `fields.id` belongs to another company. */
export const insertRecord = async (write, recordType, fields) => {
  const [record] = await insertRecords(write, recordType, [fields]);
  if (!record) {
    throw createNotFoundError(RECORD_TYPES[recordType].recordName);
  }
  return record;
};

/** Stamps the row for sync. `version` changes only if `fields` holds it. */
export const updateRecord = async (write, recordType, id, fields) => {
  const rows = await selectRows(write, recordType)
    .where({ id })
    .update(buildStampedRow(write, fields), '*');
  return presentRows(write, recordType, rows)[0];
};

/** Deletes the matching rows and records their deletion for sync. */
export const deleteRecords = (write, recordType, conditions) =>
  write.database.raw(
    `with deleted as (?)
     insert into deletions (company_id, id, version, record_type, change_sequence)
     select company_id, id, version, ?, ? from deleted`,
    [
      selectRows(write, recordType)
        .where(conditions)
        .delete(['companyId', 'id', 'version']),
      recordType,
      write.company.changeSequence,
    ],
  );

/** Forgets that `id` was deleted. Returns its last version, or 0. */
export const clearDeletion = async (write, recordType, id) => {
  const [deletion] = await selectRows(write, 'deletions')
    .where({ recordType, id })
    .delete(['version']);
  return deletion?.version ?? 0;
};
