import { randomUUID } from 'node:crypto';
import {
  companySchema,
  signUpSchema,
} from '../../../backend/domain/accountSchemas.js';
import { addDays } from '../../../backend/domain/dates.js';
import { validateInput } from '../../../backend/domain/fieldSchemas.js';
import { STARTER_PRICE_ITEMS } from '../../../backend/domain/starterPriceList.js';
import { ValidationError } from '../../../backend/domain/ValidationError.js';
import { HttpError } from '../../../backend/utils/HttpError.js';
import {
  createAccount,
  createSession,
  findAccountByEmail,
  updateUser,
} from '../accounts.js';
import { repriceDrafts, saveRecord } from '../records.js';

const INVITE_LIFETIME_DAYS = 7;

const assertPassword = (database, { user, body }, field) => {
  if (database.accountsById.get(user.id).password !== body[field]) {
    throw new ValidationError(field, 'That is not your current password.');
  }
};

export const accountRoutes = {
  signUp(database, { body }) {
    if (findAccountByEmail(database, body.email)) {
      throw new ValidationError('email', 'That email already has an account.');
    }
    return createAccount(database, validateInput(signUpSchema, body));
  },

  signIn(database, { body }) {
    const account = findAccountByEmail(database, body.email);
    if (account?.password !== body.password) {
      throw new HttpError(
        401,
        'invalid_credentials',
        'That email and password do not match.',
      );
    }
    return createSession(database, account.user);
  },

  signOut: () => {},
  requestPasswordReset: () => {},
  getAccount: (database, { user }) => user,
  updateAccount: (database, { user, body }) =>
    updateUser(database, user.id, body),

  changePassword(database, request) {
    assertPassword(database, request, 'currentPassword');
    database.accountsById.get(request.user.id).password =
      request.body.newPassword;
  },

  deleteAccount(database, request) {
    assertPassword(database, request, 'password');
    database.accountsById.delete(request.user.id);
  },

  createCompany(database, { user, body }) {
    const settings = validateInput(companySchema, body);
    updateUser(database, user.id, {
      companyId: database.company.id,
      role: 'owner',
    });
    STARTER_PRICE_ITEMS.forEach(item =>
      saveRecord(database, 'priceItems', item),
    );
    return database.updateCompany(settings);
  },

  getCompany: database => database.company,

  updateCompany(database, { body }) {
    database.updateCompany(validateInput(companySchema, body));
    repriceDrafts(database);
    return database.company;
  },

  listMembers: database => ({
    items: [...database.accountsById.values()]
      .map(({ user }) => user)
      .filter(user => user.companyId),
  }),

  updateMember: (database, { id, body }) => updateUser(database, id, body),
  removeMember: (database, { id }) => database.accountsById.delete(id),
  listInvites: database => ({ items: [...database.invitesById.values()] }),
  revokeInvite: (database, { id }) => database.invitesById.delete(id),

  createInvite(database, { body }) {
    const invite = {
      id: randomUUID(),
      inviteCode: randomUUID().slice(4, 13).toUpperCase(),
      email: body?.email || null,
      role: body?.role ?? 'estimator',
      expiresAt: `${addDays(database.getToday(), INVITE_LIFETIME_DAYS)}T12:00:00.000Z`,
    };
    database.invitesById.set(invite.id, invite);
    return invite;
  },

  acceptInvite(database, { user, body }) {
    const inviteCode = body.inviteCode.trim().toUpperCase();
    const invite = [...database.invitesById.values()].find(
      candidate => candidate.inviteCode === inviteCode,
    );
    if (!invite) {
      throw new ValidationError(
        'inviteCode',
        'That code is not valid. Ask for a new one.',
      );
    }
    database.invitesById.delete(invite.id);
    updateUser(database, user.id, {
      companyId: database.company.id,
      role: invite.role,
    });
    return database.company;
  },
};
