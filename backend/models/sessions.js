import { getCurrentInstant, getInstantAfter } from '../utils/instants.js';
import { createRandomToken, hashText } from '../utils/tokens.js';
import { USER_COLUMNS } from './users.js';

const IDLE_LIFETIME_DAYS = 90;
const DAY_MS = 86_400_000;

/** Returns the bearer token. Only its hash is stored. */
export const createSession = async (database, userId) => {
  const token = createRandomToken();
  await database('sessions').insert({
    tokenHash: hashText(token),
    userId,
    expiresAt: getInstantAfter({ days: IDLE_LIFETIME_DAYS }),
  });
  return token;
};

/** `user` is null for a removed member, and `company` before one is joined. */
export const findSession = async (database, token) => {
  const tokenHash = hashText(token);
  const row = await database('sessions')
    .leftJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('companies', 'companies.id', 'users.companyId')
    .where({ tokenHash })
    .where('expiresAt', '>', getCurrentInstant())
    .first(
      'expiresAt',
      'timeZone',
      ...USER_COLUMNS.map(name => `users.${name}`),
    )
    // A prepared statement: planning the joins takes longer than running them.
    .options({ name: 'find_session' });
  if (!row) {
    return null;
  }
  const { expiresAt, timeZone, ...user } = row;
  return {
    tokenHash,
    expiresAt,
    user: user.id && user,
    company: user.companyId && { id: user.companyId, timeZone },
  };
};

/** Extends the session's lifetime, with at most one write a day. */
export const renewSession = async (database, { tokenHash, expiresAt }) => {
  if (Date.parse(expiresAt) - Date.now() < (IDLE_LIFETIME_DAYS - 1) * DAY_MS) {
    await database('sessions')
      .where({ tokenHash })
      .update({ expiresAt: getInstantAfter({ days: IDLE_LIFETIME_DAYS }) });
  }
};

export const deleteSession = (database, token) =>
  database('sessions')
    .where({ tokenHash: hashText(token) })
    .delete();

export const deleteUserSessions = (
  database,
  userId,
  { exceptToken = '' } = {},
) =>
  database('sessions')
    .where({ userId })
    .whereNot({ tokenHash: hashText(exceptToken) })
    .delete();

/** The sessions then answer `membership_ended`, which clears a phone's cache. */
export const detachUserSessions = (database, userId) =>
  database('sessions').where({ userId }).update({ userId: null });
