import { detachUserSessions } from '../../models/sessions.js';
import { findMembers, updateUser } from '../../models/users.js';
import { createNotFoundError, HttpError } from '../../utils/HttpError.js';

const getMember = async (scope, id) => {
  const [member] = await findMembers(scope, { id });
  if (!member) {
    throw createNotFoundError('team member');
  }
  return member;
};

export const assertNotLastOwner = async (write, userId) => {
  const owners = await findMembers(write, { role: 'owner' });
  if (owners.every(owner => owner.id === userId)) {
    throw new HttpError(
      409,
      'last_owner',
      'A company needs an owner. Make someone else an owner first.',
    );
  }
};

export const changeMemberRole = async (write, id, role) => {
  const member = await getMember(write, id);
  if (role !== 'owner') {
    await assertNotLastOwner(write, member.id);
  }
  return updateUser(write.database, member.id, { role });
};

export const endMembership = async (write, id) => {
  const member = await getMember(write, id);
  await assertNotLastOwner(write, member.id);
  await updateUser(write.database, member.id, { companyId: null, role: null });
  await detachUserSessions(write.database, member.id);
};
