import { getCurrentInstant, getInstantAfter } from '../utils/instants.js';
import { hashText } from '../utils/tokens.js';

/** Counts one hit on `key` in a fixed window of `windowDuration`. */
export const countHit = async (database, key, windowDuration) => {
  const now = getCurrentInstant();
  const [counter] = await database('rateLimits')
    .insert({ key, hitCount: 1, expiresAt: getInstantAfter(windowDuration) })
    .onConflict('key')
    .merge({
      hitCount: database.raw(
        'case when rate_limits.expires_at > ? then rate_limits.hit_count + 1 else 1 end',
        [now],
      ),
      expiresAt: database.raw(
        'case when rate_limits.expires_at > ? then rate_limits.expires_at else excluded.expires_at end',
        [now],
      ),
    })
    .returning(['hitCount', 'expiresAt']);
  return counter;
};

/** Returns an express-rate-limit store that all server processes share. */
export const createRateLimitStore = (database, prefix, windowDuration) => {
  const getRowKey = key => `${prefix}:${hashText(key)}`;
  const selectCounter = key =>
    database('rateLimits').where({ key: getRowKey(key) });
  return {
    prefix,
    increment: async key => {
      const counter = await countHit(database, getRowKey(key), windowDuration);
      return {
        totalHits: counter.hitCount,
        resetTime: new Date(counter.expiresAt),
      };
    },
    decrement: async key => selectCounter(key).decrement('hitCount'),
    resetKey: async key => selectCounter(key).delete(),
  };
};
