import { getCurrentInstant, getInstantAfter } from '../utils/instants.js';
import { createRandomToken, hashText } from '../utils/tokens.js';

const selectValidReset = (database, token) =>
  database('passwordResets')
    .where({ tokenHash: hashText(token) })
    .where('expiresAt', '>', getCurrentInstant());

/** Returns a token that is valid for one hour. Only its hash is stored. */
export const createPasswordReset = async (database, userId) => {
  const token = createRandomToken();
  await database('passwordResets').insert({
    tokenHash: hashText(token),
    userId,
    expiresAt: getInstantAfter({ hours: 1 }),
  });
  return token;
};

export const isPasswordResetValid = async (database, token) =>
  Boolean(await selectValidReset(database, token).first('userId'));

/** Deletes a valid token and returns its user's id, else undefined. */
export const consumePasswordReset = async (database, token) => {
  const [reset] = await selectValidReset(database, token).delete(['userId']);
  return reset?.userId;
};

export const deletePasswordResets = (database, userId) =>
  database('passwordResets').where({ userId }).delete();
