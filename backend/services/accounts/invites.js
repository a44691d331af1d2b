import { randomInt } from 'node:crypto';
import { ValidationError } from '../../domain/ValidationError.js';
import { findCompany } from '../../models/companies.js';
import { consumeInvite, insertInvite } from '../../models/invites.js';
import { updateUser } from '../../models/users.js';
import { getInstantAfter } from '../../utils/instants.js';
import { queueInviteEmail } from '../emails/queueEmails.js';
import { assertWithoutCompany } from './companies.js';

// No 0, 1, I, L or O, which are misread when a code is typed.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 12;

/** Returns `ABCD-EFGH-JKMN`, whatever the case and separators of `text`. */
const formatInviteCode = text =>
  text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/.{4}(?=.)/g, '$&-');

const generateInviteCode = () =>
  formatInviteCode(
    Array.from(
      { length: CODE_LENGTH },
      () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
    ).join(''),
  );

export const issueInvite = async (
  write,
  { email = null, role = 'estimator' },
) => {
  const invite = await insertInvite(write, {
    email,
    role,
    inviteCode: generateInviteCode(),
    expiresAt: getInstantAfter({ days: 7 }),
  });
  if (email) {
    await queueInviteEmail(write, invite);
  }
  return invite;
};

/** @param {object} write From runAccountWrite. */
export const joinCompany = async (write, inviteCode) => {
  assertWithoutCompany(write.user);
  const invite = await consumeInvite(write, formatInviteCode(inviteCode));
  if (!invite) {
    throw new ValidationError(
      'inviteCode',
      'This code is wrong, used or expired. Ask the owner for a new one.',
    );
  }
  const { companyId, role } = invite;
  await updateUser(write.database, write.user.id, { companyId, role });
  return findCompany(write.database, companyId);
};
