import { convertToSnakeCase } from '../config/database.js';
import { getCurrentInstant, getInstantAfter } from '../utils/instants.js';
import { createRandomToken, hashText } from '../utils/tokens.js';
import { USER_COLUMNS } from './users.js';

const IDLE_LIFETIME_DAYS = 90;
const DAY_MS = 86_400_000;

// Every request runs this, and building and planning it take longer than running
// it. So it is plain SQL, and findSession prepares it.
const FIND_SESSION_SQL = `
  select expires_at as "expiresAt", time_zone as "timeZone",
    ${USER_COLUMNS.map(name => `users.${convertToSnakeCase(name)} as "${name}"`).join(', ')}
  from sessions
  left join users on users.id = sessions.user_id
  left join companies on companies.id = users.company_id
  where token_hash = ? and expires_at > ?`;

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
  const {
    rows: [row],
  } = await database
    .raw(FIND_SESSION_SQL, [tokenHash, getCurrentInstant()])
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
