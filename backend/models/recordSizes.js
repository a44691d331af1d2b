import { selectRows } from './records.js';

/** The columns that can hold more than a few hundred bytes. */
const LARGE_COLUMNS = {
  clients: ['notes'],
  properties: ['boundary'],
  measurements: ['geometry'],
  lineItemTemplates: ['items'],
  proposals: ['items', 'notes', 'frozen_details'],
  invoices: ['items', 'notes', 'frozen_details'],
  activities: ['text'],
};

/** pg_column_size gives a value's compressed size without reading the value. */
export const buildByteCountSql = table =>
  LARGE_COLUMNS[table]
    ?.map(column => `coalesce(pg_column_size(${column}), 0)`)
    .join(' + ') ?? '0';

export const sumStoredBytes = async (scope, recordType, ids) => {
  if (ids.length === 0) {
    return 0;
  }
  const [{ byteCount }] = await selectRows(scope, recordType)
    .whereRaw('id = any(?)', [ids])
    .sum({ byteCount: scope.database.raw(buildByteCountSql(recordType)) });
  return byteCount ?? 0;
};

/**
 * Includes the key that exceeds `byteBudget`, so that a page is never empty.
 * @param {{ byteCount: number }[]} keys
 */
export const takeWithinByteBudget = (keys, byteBudget) => {
  let byteCount = 0;
  for (const [index, key] of keys.entries()) {
    byteCount += key.byteCount;
    if (byteCount > byteBudget) {
      return keys.slice(0, index + 1);
    }
  }
  return keys;
};
