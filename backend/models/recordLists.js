import { keyBy } from 'es-toolkit';
import { getSearchTerms } from '../domain/search.js';
import { UNANSWERED_STATUSES } from '../domain/statuses.js';
import { decodeCursor, encodeCursor } from '../utils/cursors.js';
import { findRecordsByIds, getToday, selectRows } from './records.js';
import { findMatchingRows } from './recordSearch.js';
import { buildByteCountSql, takeWithinByteBudget } from './recordSizes.js';
import { RECORD_TYPES } from './recordTypes.js';

const CURSOR_PATTERN = /^[\d:.TZ-]{24} [\da-f-]{36}$/;
const PAGE_BYTE_BUDGET = 4 * 1024 * 1024;
const UNPAID_STATUSES = ['sent', 'partially_paid'];

const filterByProposalStatus = (query, status, today) => {
  if (status === 'expired') {
    query
      .whereIn('status', UNANSWERED_STATUSES)
      .where('validUntil', '<', today);
  } else if (UNANSWERED_STATUSES.includes(status)) {
    query.where({ status }).where('validUntil', '>=', today);
  } else {
    query.where({ status });
  }
  query.whereNull('supersededById');
};

const filterByInvoiceStatus = (query, status, today) => {
  if (status === 'overdue') {
    query.whereIn('status', UNPAID_STATUSES).where('dueDate', '<', today);
  } else if (UNPAID_STATUSES.includes(status)) {
    query.where({ status }).whereRaw('(due_date < ?) is not true', [today]);
  } else {
    query.where({ status });
  }
};

const filterByStatuses = (query, scope, recordType, statuses) => {
  const filterByStatus =
    recordType === 'proposals' ? filterByProposalStatus : filterByInvoiceStatus;
  for (const status of statuses) {
    query.orWhere(group => filterByStatus(group, status, getToday(scope)));
  }
};

/** Returns `{ id, instant, byteCount }` for the first `rowCount` records of a list. */
const findListKeys = (scope, recordType, filters, rowCount) => {
  const { cursor, status = [], q = '', ...parentIds } = filters;
  const { database } = scope;
  const { orderColumn = 'createdAt' } = RECORD_TYPES[recordType];
  const query = selectRows(scope, recordType)
    .select('id', {
      instant: orderColumn,
      byteCount: database.raw(buildByteCountSql(recordType)),
    })
    .where(parentIds)
    .where(group => filterByStatuses(group, scope, recordType, status));
  if (recordType === 'clients') {
    query.whereNull('deletedAt');
  }
  if (cursor) {
    query.whereRaw('(??, id) < (?, ?)', [
      orderColumn,
      ...decodeCursor(cursor, CURSOR_PATTERN),
    ]);
  }

  const order = ['instant', 'id'].map(column => ({ column, order: 'desc' }));
  const terms = getSearchTerms(q);
  return terms.length > 0
    ? findMatchingRows(database, query, { terms, order, rowCount })
    : query.orderBy(order).limit(rowCount);
};

/** Returns a page, newest first. Very large records make it shorter than `limit`. */
export const findRecordPage = async (
  scope,
  recordType,
  { limit, ...filters },
) => {
  // The extra key shows whether another page follows.
  const keys = await findListKeys(scope, recordType, filters, limit + 1);
  const pageKeys = takeWithinByteBudget(keys.slice(0, limit), PAGE_BYTE_BUDGET);
  const ids = pageKeys.map(({ id }) => id);
  const recordsById = keyBy(
    await findRecordsByIds(scope, recordType, ids),
    ({ id }) => id,
  );
  const lastKey = pageKeys.at(-1);
  return {
    // A record can be deleted between the two queries.
    items: ids.map(id => recordsById[id]).filter(Boolean),
    nextCursor:
      keys.length > pageKeys.length
        ? encodeCursor([lastKey.instant, lastKey.id])
        : null,
  };
};
