import { FORMAT_VERSION } from './migrateStorage.js';
import { createUserStorage } from './userStorage.js';

const USER_KEY = 'sessionUser';

/** Keeps the user's stored data only if it belongs to `company`. */
const prepareUserStorage = async (platform, user, company) => {
  const storage = createUserStorage(platform, user.id);
  const [storedCompany] = await storage.readValues(['company']);
  if (!company || storedCompany?.id !== company.id) {
    await storage.removeAllValues();
    storage.setValue('formatVersion', FORMAT_VERSION);
  }
  if (company) {
    storage.setValue('company', company);
    await storage.flushWrites();
  }
};

export const saveSessionUser = (platform, user) =>
  platform.storage.setItem(USER_KEY, JSON.stringify(user));

/** The token is written last, so it is never paired with another user. */
export const saveSession = async (platform, { token, user, company }) => {
  await prepareUserStorage(platform, user, company);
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
