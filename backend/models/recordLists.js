import { getSearchTerms } from '../domain/search.js';
import { UNANSWERED_STATUSES } from '../domain/statuses.js';
import { decodeCursor, encodeCursor } from '../utils/cursors.js';
import { getToday, presentRows, selectRows } from './records.js';
import { findMatchingRows } from './recordSearch.js';
import { RECORD_TYPES } from './recordTypes.js';

const CURSOR_PATTERN = /^[\d:.TZ-]{24} [\da-f-]{36}$/;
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

/** Returns a page, newest first. `parentIds` are filters such as `clientId`. */
export const findRecordPage = async (
  scope,
  recordType,
  { cursor, limit, status = [], q = '', ...parentIds },
) => {
  const { orderColumn = 'createdAt' } = RECORD_TYPES[recordType];
  const query = selectRows(scope, recordType)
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

  const order = [orderColumn, 'id'].map(column => ({ column, order: 'desc' }));
  const terms = getSearchTerms(q);
  // The extra row shows whether another page follows.
  const rowCount = limit + 1;
  const rows =
    terms.length > 0
      ? await findMatchingRows(scope.database, query, {
          terms,
          order,
          rowCount,
        })
      : await query.orderBy(order).limit(rowCount);
  const lastRow = rows[limit - 1];
  return {
    items: presentRows(scope, recordType, rows.slice(0, limit)),
    nextCursor:
      rows.length > limit
        ? encodeCursor([lastRow[orderColumn], lastRow.id])
        : null,
  };
};
