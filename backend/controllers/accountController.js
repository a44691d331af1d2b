import {
  accountSchema,
  passwordChangeSchema,
} from '../domain/accountSchemas.js';
import { validateInput } from '../domain/fieldSchemas.js';
import { updateUser } from '../models/users.js';
import { removeAccount } from '../services/accounts/accounts.js';
import {
  assertOwnPassword,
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
  await runAccountWrite(request, async write => {
    await assertOwnPassword(write, input.currentPassword, 'currentPassword');
    await replacePassword(write.database, write.user.id, {
      password: input.newPassword,
      exceptToken: request.sessionToken,
    });
  });
  response.status(204).end();
};

export const deleteAccount = async (request, response) => {
  await assertOwnPassword(request.scope, request.body.password, 'password');
  await removeAccount(request.scope);
  response.status(204).end();
};
