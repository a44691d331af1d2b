import { getInstantAfter } from '../utils/instants.js';
import { selectRows } from './records.js';
import { buildByteCountSql } from './recordSizes.js';
import { RECORD_TYPES } from './recordTypes.js';

const SYNCED_TABLES = [...Object.keys(RECORD_TYPES), 'deletions'];
const FIRST_SYNC_HISTORY_DAYS = 90;

const OPEN_OR_RECENT_INVOICE = `
  invoices.status not in ('paid', 'void') or invoices.updated_at > :since`;

/** The rows that a first sync carries, for the types where it omits some. */
const FIRST_SYNC_CONDITIONS = {
  proposals: `
    updated_at > :since or status = 'draft'
    or (status = 'accepted' and invoice_id is null)
    or (status in ('sent', 'viewed') and valid_until > :since)`,
  invoices: OPEN_OR_RECENT_INVOICE,
  payments: `(
    select ${OPEN_OR_RECENT_INVOICE}
    from invoices where invoices.id = payments.invoice_id)`,
  activities: 'at > :since',
  deletions: 'false',
};

const isFirstSync = range => range.afterSequence <= range.firstSyncSequence;

const selectChangeKeys = (scope, table, range) => {
  const { database } = scope;
  const isDeletion = table === 'deletions';
  const query = selectRows(scope, table)
    .select('id', 'changeSequence', {
      recordType: isDeletion ? 'recordType' : database.raw('?::text', [table]),
      isDeletion: database.raw('?::boolean', [isDeletion]),
      byteCount: database.raw(buildByteCountSql(table)),
    })
    .whereRaw('(change_sequence, id) > (?, ?)', [
      range.afterSequence,
      range.afterId,
    ])
    .where('changeSequence', '<=', range.lastSequence)
    .orderBy(['changeSequence', 'id'])
    .limit(range.limit);

  const condition = FIRST_SYNC_CONDITIONS[table];
  if (condition && isFirstSync(range)) {
    query.whereRaw(`(change_sequence > :firstSyncSequence or ${condition})`, {
      firstSyncSequence: range.firstSyncSequence,
      since: getInstantAfter({ days: -FIRST_SYNC_HISTORY_DAYS }),
    });
  }
  return query;
};

const selectMergedKeys = (scope, tables, range) =>
  scope.database
    .unionAll(
      tables.map(table => selectChangeKeys(scope, table, range)),
      true,
    )
    .orderBy(['changeSequence', 'id'])
    .limit(range.limit);

/**
 * Returns the sequence at which the unfiltered tables alone fill the page.
 * Without this bound, every page would scan all of the omitted history.
 */
const findPageEndSequence = async (scope, range) => {
  const tables = SYNCED_TABLES.filter(table => !FIRST_SYNC_CONDITIONS[table]);
  const [lastKey] = await selectMergedKeys(scope, tables, range)
    .offset(range.limit - 1)
    .limit(1);
  return lastKey?.changeSequence ?? range.lastSequence;
};

/**
 * Returns the keys of changed and deleted records in `(changeSequence, id)`
 * order, each with the approximate `byteCount` of its record.
 * @param {object} range
 * @param {number} range.afterSequence
 * @param {string} range.afterId
 * @param {number} range.lastSequence
 * @param {number} range.firstSyncSequence Old history that was last changed at
 *   or before this sequence is left out.
 * @param {number} range.limit
 */
export const findChangeKeys = async (scope, range) => {
  const lastSequence = isFirstSync(range)
    ? await findPageEndSequence(scope, range)
    : range.lastSequence;
  return selectMergedKeys(scope, SYNCED_TABLES, { ...range, lastSequence });
};
