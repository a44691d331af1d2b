import { ValidationError } from '../../domain/ValidationError.js';
import {
  consumePasswordReset,
  deletePasswordResets,
} from '../../models/passwordResets.js';
import { deleteUserSessions } from '../../models/sessions.js';
import { findPasswordHash, findUser, updateUser } from '../../models/users.js';
import { hashText } from '../../utils/tokens.js';
import { runBcryptTask } from './bcryptPool.js';

// bcrypt reads only 72 bytes, so it is given a digest of the whole password.
const digestPassword = password =>
  hashText(`yardmark ${password.normalize('NFKC')}`);

export const hashPassword = password =>
  runBcryptTask('hashDigest', { digest: digestPassword(password) });

/** Returns undefined unless `password` is the current one of `email`. */
export const findUserByCredentials = async (database, { email, password }) => {
  const passwordHash = await findPasswordHash(database, email);
  const isMatch = await runBcryptTask('compareDigest', {
    digest: digestPassword(password),
    passwordHash,
  });
  // The password can be replaced while the comparison waits for a thread.
  return isMatch ? findUser(database, { email, passwordHash }) : undefined;
};

export const isOwnPassword = async ({ database, user }, password) =>
  Boolean(
    await findUserByCredentials(database, { email: user.email, password }),
  );

export const createWrongPasswordError = field =>
  new ValidationError(field, 'That is not your current password.');

/** Also ends the user's reset links, and every session but `exceptToken`. */
export const replacePassword = async (
  database,
  userId,
  { passwordHash, exceptToken },
) => {
  await updateUser(database, userId, { passwordHash });
  await deletePasswordResets(database, userId);
  await deleteUserSessions(database, userId, { exceptToken });
};

/** Returns false when `token` is unknown, used or expired. */
export const resetPasswordWithToken = async (database, { token, password }) => {
  const passwordHash = await hashPassword(password);
  return database.transaction(async transaction => {
    const userId = await consumePasswordReset(transaction, token);
    if (userId) {
      await replacePassword(transaction, userId, { passwordHash });
    }
    return Boolean(userId);
  });
};
