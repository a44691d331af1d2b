import { deleteAllInvites } from '../../models/invites.js';
import { detachUserSessions } from '../../models/sessions.js';
import { findMembers, updateUser } from '../../models/users.js';
import { createNotFoundError, HttpError } from '../../utils/HttpError.js';

export const getMember = async (scope, id) => {
  const [member] = await findMembers(scope, { id });
  if (!member) {
    throw createNotFoundError('team member');
  }
  return member;
};

const assertNotLastOwner = async (write, userId) => {
  const owners = await findMembers(write, { role: 'owner' });
  if (owners.every(owner => owner.id === userId)) {
    throw new HttpError(
      409,
      'last_owner',
      'A company needs an owner. Make someone else an owner first.',
    );
  }
};

/** An owner has seen the open invite codes, and could return with one. */
export const endOwnership = async (write, member) => {
  if (member.role === 'owner') {
    await assertNotLastOwner(write, member.id);
    await deleteAllInvites(write);
  }
};

export const changeMemberRole = async (write, id, role) => {
  const member = await getMember(write, id);
  if (role !== 'owner') {
    await endOwnership(write, member);
  }
  return updateUser(write.database, member.id, { role });
};

export const endMembership = async (write, id) => {
  const member = await getMember(write, id);
  await endOwnership(write, member);
  await updateUser(write.database, member.id, { companyId: null, role: null });
  await detachUserSessions(write.database, member.id);
};
