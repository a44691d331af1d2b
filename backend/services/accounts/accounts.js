import { ValidationError } from '../../domain/ValidationError.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { deleteCompany } from '../../models/companies.js';
import { findMediaUrls } from '../../models/media.js';
import { createSession } from '../../models/sessions.js';
import { deleteUser, findMembers, insertUser } from '../../models/users.js';
import { HttpError } from '../../utils/HttpError.js';
import { runCompanyWrite } from '../companyWrite.js';
import { findUserByCredentials, hashPassword } from './passwords.js';
import { endOwnership, getMember } from './team.js';

export const registerUser = async (
  database,
  { email, password, displayName },
) => {
  const user = await insertUser(database, {
    email,
    displayName,
    passwordHash: await hashPassword(password),
  });
  if (!user) {
    throw new ValidationError(
      'email',
      'This email already has an account. Sign in instead.',
    );
  }
  return { token: await createSession(database, user.id), user };
};

export const startSession = async (database, credentials) => {
  const user = await findUserByCredentials(database, credentials);
  if (!user) {
    throw new HttpError(
      401,
      'invalid_credentials',
      'That email and password do not match.',
    );
  }
  return { token: await createSession(database, user.id), user };
};

/** The company is deleted together with its only member. */
export const removeAccount = async scope => {
  if (!scope.company) {
    await deleteUser(scope.database, scope.user.id);
    return;
  }
  await runCompanyWrite(scope, async write => {
    const members = await findMembers(write);
    if (members.some(member => member.id !== write.user.id)) {
      await endOwnership(write, await getMember(write, write.user.id));
      await deleteUser(write.database, write.user.id);
      return;
    }
    await enqueueJob(write.database, 'deleteMediaFiles', {
      urls: await findMediaUrls(write),
    });
    await deleteCompany(write);
  });
};
