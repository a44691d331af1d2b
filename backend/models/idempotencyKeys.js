import { getInstantAfter } from '../utils/instants.js';

export const findIdempotencyKey = ({ database, user }, key) =>
  database('idempotencyKeys')
    .where({ userId: user.id, key })
    .first('requestHash', 'result');

export const insertIdempotencyKey = (
  { database, user },
  { key, requestHash, result },
) =>
  database('idempotencyKeys').insert({
    userId: user.id,
    key,
    requestHash,
    result: JSON.stringify(result ?? null),
    expiresAt: getInstantAfter({ days: 30 }),
  });
