import { LRUCache } from 'lru-cache';
import { lockCompany } from '../models/companies.js';
import { createBoundedQueue } from '../utils/createBoundedQueue.js';
import { createNotFoundError } from '../utils/HttpError.js';
import { getCurrentInstant } from '../utils/instants.js';

// A write holds a pooled connection while it waits for the lock. Without a
// queue, the writes behind one slow write would take every connection.
const queueByCompanyId = new LRUCache({
  max: 1_000,
  memoMethod: () =>
    createBoundedQueue({
      concurrency: 3,
      maximumWaiting: 1_000,
      maximumWaitMs: 15_000,
    }),
});

/**
 * Runs `operation` in a transaction that holds the company's lock. The lock
 * orders all of a company's writes, so nothing slow may run under it.
 * @template Result
 * @param {{ database: import('knex').Knex, company: { id: string }, user?: object, now?: string }} scope
 * @param {(write: import('../models/records.js').Write) => Promise<Result>} operation
 * @returns {Promise<Result>}
 */
export const runCompanyWrite = (scope, operation) => {
  const runInQueue = queueByCompanyId.memo(scope.company.id);
  return runInQueue(() =>
    scope.database.transaction(async transaction => {
      const company = await lockCompany(transaction, scope.company.id);
      if (!company) {
        throw createNotFoundError('company');
      }
      return operation({
        database: transaction,
        company,
        user: scope.user ?? null,
        now: scope.now ?? getCurrentInstant(),
      });
    }),
  );
};
