export const USER_COLUMNS = ['id', 'companyId', 'email', 'role', 'displayName'];

/** Returns undefined when the email is already registered. */
export const insertUser = async (database, fields) => {
  const [user] = await database('users')
    .insert(fields)
    .onConflict('email')
    .ignore()
    .returning(USER_COLUMNS);
  return user;
};

export const findUser = (database, conditions) =>
  database('users').where(conditions).first(USER_COLUMNS);

export const lockUser = (database, id) =>
  findUser(database, { id }).forNoKeyUpdate();

export const findPasswordHash = async (database, email) => {
  const row = await database('users').where({ email }).first('passwordHash');
  return row?.passwordHash;
};

export const updateUser = async (database, id, fields) => {
  const [user] = await database('users')
    .where({ id })
    .update(fields, USER_COLUMNS);
  return user;
};

export const deleteUser = (database, id) =>
  database('users').where({ id }).delete();

export const findMembers = ({ database, company }, conditions = {}) =>
  database('users')
    .where({ ...conditions, companyId: company.id })
    .orderBy(['displayName', 'id'])
    .select(USER_COLUMNS);
