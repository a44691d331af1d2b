import bcrypt from 'bcryptjs';
import { ValidationError } from '../../domain/ValidationError.js';
import {
  consumePasswordReset,
  deletePasswordResets,
} from '../../models/passwordResets.js';
import { deleteUserSessions } from '../../models/sessions.js';
import { findPasswordHash, updateUser } from '../../models/users.js';
import { hashText } from '../../utils/tokens.js';

const BCRYPT_COST = 10;

// Compared when the email is unknown, so that both cases take the same time.
const UNMATCHABLE_HASH = bcrypt.genSaltSync(BCRYPT_COST).padEnd(60, '.');

// bcrypt reads only 72 bytes, so it is given a digest of the whole password.
const digestPassword = password =>
  hashText(`yardmark ${password.normalize('NFKC')}`);

export const hashPassword = password =>
  bcrypt.hash(digestPassword(password), BCRYPT_COST);

export const isPasswordCorrect = async (database, { email, password }) =>
  bcrypt.compare(
    digestPassword(password),
    (await findPasswordHash(database, email)) ?? UNMATCHABLE_HASH,
  );

export const assertOwnPassword = async (
  { database, user },
  password,
  field,
) => {
  if (!(await isPasswordCorrect(database, { email: user.email, password }))) {
    throw new ValidationError(field, 'That is not your current password.');
  }
};

/** Also ends the user's reset links, and every session but `exceptToken`. */
export const replacePassword = async (
  database,
  userId,
  { password, exceptToken },
) => {
  await updateUser(database, userId, {
    passwordHash: await hashPassword(password),
  });
  await deletePasswordResets(database, userId);
  await deleteUserSessions(database, userId, { exceptToken });
};

/** Returns false when `token` is unknown, used or expired. */
export const resetPasswordWithToken = (database, { token, password }) =>
  database.transaction(async transaction => {
    const userId = await consumePasswordReset(transaction, token);
    if (userId) {
      await replacePassword(transaction, userId, { password });
    }
    return Boolean(userId);
  });
