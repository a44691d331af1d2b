import { inviteSchema } from '../domain/accountSchemas.js';
import { validateInput } from '../domain/fieldSchemas.js';
import { deleteInvite, findInvites } from '../models/invites.js';
import { findMembers } from '../models/users.js';
import { issueInvite, joinCompany } from '../services/accounts/invites.js';
import { changeMemberRole, endMembership } from '../services/accounts/team.js';
import { createNotFoundError } from '../utils/HttpError.js';
import { runAccountWrite, runRequestWrite } from './requestWrites.js';

export const listMembers = async (request, response) => {
  response.json({ items: await findMembers(request.scope) });
};

export const updateMember = async (request, response) => {
  response.json(
    await runRequestWrite(request, write =>
      changeMemberRole(write, request.params.id, request.body.role),
    ),
  );
};

export const removeMember = async (request, response) => {
  await runRequestWrite(request, write =>
    endMembership(write, request.params.id),
  );
  response.status(204).end();
};

export const listInvites = async (request, response) => {
  response.json({ items: await findInvites(request.scope) });
};

export const createInvite = async (request, response) => {
  const input = validateInput(inviteSchema, request.body ?? {});
  const invite = await runRequestWrite(request, write =>
    issueInvite(write, input),
  );
  response.status(201).json(invite);
};

export const revokeInvite = async (request, response) => {
  await runRequestWrite(request, async write => {
    if ((await deleteInvite(write, request.params.id)) === 0) {
      throw createNotFoundError('invite');
    }
  });
  response.status(204).end();
};

export const acceptInvite = async (request, response) => {
  response.json(
    await runAccountWrite(request, write =>
      joinCompany(write, request.body.inviteCode),
    ),
  );
};
