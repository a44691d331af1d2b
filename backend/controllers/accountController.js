import {
  accountSchema,
  passwordChangeSchema,
} from '../domain/accountSchemas.js';
import { validateInput } from '../domain/fieldSchemas.js';
import { updateUser } from '../models/users.js';
import { removeAccount } from '../services/accounts/accounts.js';
import {
  createWrongPasswordError,
  hashPassword,
  isOwnPassword,
  replacePassword,
} from '../services/accounts/passwords.js';
import { runAccountWrite } from './requestWrites.js';

export const getAccount = (request, response) => {
  response.json(request.scope.user);
};

export const updateAccount = async (request, response) => {
  const { displayName } = validateInput(accountSchema, request.body);
  response.json(
    await runAccountWrite(request, ({ database, user }) =>
      updateUser(database, user.id, { displayName }),
    ),
  );
};

export const changePassword = async (request, response) => {
  const input = validateInput(passwordChangeSchema, request.body);
  const passwordHash = await hashPassword(input.newPassword);
  const isVerified = await isOwnPassword(request.scope, input.currentPassword);
  await runAccountWrite(request, write => {
    // Inside the write, so that a repeat of a successful change is not refused.
    if (!isVerified) {
      throw createWrongPasswordError('currentPassword');
    }
    return replacePassword(write.database, write.user.id, {
      passwordHash,
      exceptToken: request.sessionToken,
    });
  });
  response.status(204).end();
};

export const deleteAccount = async (request, response) => {
  if (!(await isOwnPassword(request.scope, request.body.password))) {
    throw createWrongPasswordError('password');
  }
  await removeAccount(request.scope);
  response.status(204).end();
};
