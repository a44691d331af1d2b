import { randomUUID } from 'node:crypto';
import { HttpError } from '../../backend/utils/HttpError.js';

export const createSession = (database, user) => {
  const token = randomUUID();
  database.userIdsByToken.set(token, user.id);
  return { token, user };
};

export const createAccount = (database, { password, ...fields }) => {
  const user = { id: randomUUID(), companyId: null, role: null, ...fields };
  database.accountsById.set(user.id, { user, password });
  return createSession(database, user);
};

export const findAccountByEmail = (database, email) =>
  [...database.accountsById.values()].find(
    ({ user }) => user.email === email.trim().toLowerCase(),
  );

export const updateUser = (database, id, fields) => {
  const account = database.accountsById.get(id);
  account.user = { ...account.user, ...fields };
  return account.user;
};

/** Applies the operation's `security` and `x-required-role` from openapi.yaml. */
export const createAuthenticator = database => (request, response, next) => {
  const operation = request.openapi.schema;
  if (operation.security?.length !== 0) {
    const userId = database.userIdsByToken.get(
      request.get('Authorization')?.replace('Bearer ', ''),
    );
    request.user = database.accountsById.get(userId)?.user;
    if (!request.user) {
      throw new HttpError(
        401,
        userId ? 'membership_ended' : 'unauthenticated',
        'Sign in to continue.',
      );
    }
  }
  if (
    operation['x-required-role'] &&
    request.user.role !== operation['x-required-role']
  ) {
    throw new HttpError(403, 'role_required', 'Only an owner can do this.');
  }
  next();
};
