import {
  findIdempotencyKey,
  insertIdempotencyKey,
} from '../models/idempotencyKeys.js';
import { lockUser } from '../models/users.js';
import { runCompanyWrite } from '../services/companyWrite.js';
import { createNotFoundError, HttpError } from '../utils/HttpError.js';
import { hashText } from '../utils/tokens.js';

/** The key commits with the write, under a lock that queues a repeat. */
const runOncePerKey = async (request, write, operation) => {
  const key = request.get('Idempotency-Key');
  if (!key) {
    return operation(write);
  }
  // The secret keeps a stored hash from being a fast hash of a password.
  const requestHash = hashText(
    [
      request.app.locals.config.signingSecret,
      request.method,
      request.originalUrl,
      request.rawBody,
    ].join(' '),
  );
  const previous = await findIdempotencyKey(write, key);
  if (previous && previous.requestHash !== requestHash) {
    throw new HttpError(
      409,
      'idempotency_key_reused',
      'An earlier attempt was already saved with other values.',
    );
  }
  if (previous) {
    return previous.result;
  }
  const result = await operation(write);
  await insertIdempotencyKey(write, { key, requestHash, result });
  return result;
};

/** Runs `operation` under the company lock, once per Idempotency-Key. */
export const runRequestWrite = (request, operation) =>
  runCompanyWrite(request.scope, write =>
    runOncePerKey(request, write, operation),
  );

/** As runRequestWrite, under the user's lock: for writes with no company. */
export const runAccountWrite = (request, operation) =>
  request.scope.database.transaction(async database => {
    const user = await lockUser(database, request.scope.user.id);
    if (!user) {
      throw createNotFoundError('account');
    }
    return runOncePerKey(
      request,
      { ...request.scope, database, user },
      operation,
    );
  });
