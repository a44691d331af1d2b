import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from './createMemoryStorage.js';

/** The part of a Platform that the store needs, without React Native or Jest. */
export const createHeadlessPlatform = overrides => {
  const keychainStorage = createMemoryStorage();
  const storageByName = {};
  const openStorage = name => (storageByName[name] ??= createMemoryStorage());
  return {
    createId: () => randomUUID(),
    storage: openStorage('yardmark'),
    openStorage,
    /** For assertions: the keys of every database. */
    async listStoredKeys() {
      const keyLists = await Promise.all(
        Object.values(storageByName).map(storage => storage.getAllKeys()),
      );
      return keyLists.flat();
    },
    keychain: {
      readToken: () => keychainStorage.getItem('token'),
      saveToken: token => keychainStorage.setItem('token', token),
      clearToken: () => keychainStorage.removeItem('token'),
    },
    ...overrides,
  };
};
