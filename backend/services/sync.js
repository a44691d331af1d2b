import { partition } from 'es-toolkit';
import { findChangeKeys } from '../models/changes.js';
import { findCompany } from '../models/companies.js';
import { findRecordsByIds } from '../models/records.js';
import { takeWithinByteBudget } from '../models/recordSizes.js';
import { RECORD_TYPES } from '../models/recordTypes.js';
import { decodeCursor, encodeCursor } from '../utils/cursors.js';
import { HttpError } from '../utils/HttpError.js';

const PAGE_SIZE = 500;
// A page must arrive within the app's timeout, also over a weak connection.
const PAGE_BYTE_BUDGET = 512 * 1024;
const CURSOR_PATTERN = /^\d{1,15} [\da-f-]{36} \d{1,15}$/;
const MAXIMUM_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** A cursor from before a restore covers changes that the database has lost. */
const assertPositionCurrent = (position, company) => {
  const sequence = Math.max(position.afterSequence, position.firstSyncSequence);
  if (
    sequence > company.changeSequence ||
    sequence < company.restoredSequence
  ) {
    throw new HttpError(
      409,
      'cursor_ahead',
      'The server was restored from a backup. Sync again from the start.',
    );
  }
};

const readPosition = (cursor, company) => {
  const [afterSequence, afterId, firstSyncSequence] = cursor
    ? decodeCursor(cursor, CURSOR_PATTERN)
    : [0, MAXIMUM_UUID, company.changeSequence];
  return {
    afterSequence: Number(afterSequence),
    afterId,
    firstSyncSequence: Number(firstSyncSequence),
  };
};

const loadRecords = async (scope, keys) => {
  const records = {};
  for (const recordType of Object.keys(RECORD_TYPES)) {
    const ids = keys
      .filter(key => key.recordType === recordType)
      .map(key => key.id);
    records[recordType] = await findRecordsByIds(scope, recordType, ids);
  }
  return records;
};

/**
 * Writes commit in `changeSequence` order under the company lock, so every
 * change up to the company's visible sequence is visible too.
 */
export const readSyncPage = async (scope, cursor) => {
  const company = await findCompany(scope.database, scope.company.id);
  const position = readPosition(cursor, company);
  assertPositionCurrent(position, company);
  const finalCursor = encodeCursor([company.changeSequence, MAXIMUM_UUID, 0]);
  const candidateKeys =
    cursor === finalCursor
      ? []
      : await findChangeKeys(scope, {
          ...position,
          lastSequence: company.changeSequence,
          limit: PAGE_SIZE,
        });
  const keys = takeWithinByteBudget(candidateKeys, PAGE_BYTE_BUDGET);
  const [deletedKeys, changedKeys] = partition(keys, key => key.isDeletion);
  const hasMore =
    keys.length === PAGE_SIZE || keys.length < candidateKeys.length;
  const lastKey = keys.at(-1);

  return {
    user: scope.user,
    company,
    records: await loadRecords(scope, changedKeys),
    deletions: deletedKeys.map(
      ({ isDeletion, byteCount, ...deletion }) => deletion,
    ),
    hasMore,
    nextCursor: hasMore
      ? encodeCursor([
          lastKey.changeSequence,
          lastKey.id,
          position.firstSyncSequence,
        ])
      : finalCursor,
  };
};
