const USER_KEY = 'sessionUser';

export const saveSessionUser = (platform, user) =>
  platform.storage.setItem(USER_KEY, JSON.stringify(user));

/** The token is written last, so it is never paired with another user. */
export const saveSession = async (platform, { token, user }) => {
  await saveSessionUser(platform, user);
  await platform.keychain.saveToken(token);
};

export const clearSession = async platform => {
  await platform.keychain.clearToken();
  await platform.storage.removeItem(USER_KEY);
};

/** @returns {Promise<{ token: string, user: object } | null>} */
export const readSession = async platform => {
  const [token, userJson] = await Promise.all([
    platform.keychain.readToken(),
    platform.storage.getItem(USER_KEY),
  ]);
  return token && userJson ? { token, user: JSON.parse(userJson) } : null;
};
