const INVITE_COLUMNS = ['id', 'inviteCode', 'email', 'role', 'expiresAt'];

const selectValidInvites = ({ database, now }) =>
  database('invites').where('expiresAt', '>', now);

export const insertInvite = async ({ database, company }, fields) => {
  const [invite] = await database('invites').insert(
    { ...fields, companyId: company.id },
    INVITE_COLUMNS,
  );
  return invite;
};

export const findInvites = scope =>
  selectValidInvites(scope)
    .where({ companyId: scope.company.id })
    .orderBy('expiresAt', 'desc')
    .select(INVITE_COLUMNS);

/** Returns the number of deleted rows. */
export const deleteInvite = ({ database, company }, id) =>
  database('invites').where({ id, companyId: company.id }).delete();

export const deleteAllInvites = ({ database, company }) =>
  database('invites').where({ companyId: company.id }).delete();

/** Deletes a valid invite and returns it, else undefined. */
export const consumeInvite = async (scope, inviteCode) => {
  const [invite] = await selectValidInvites(scope)
    .where({ inviteCode })
    .delete(['companyId', 'role']);
  return invite;
};
