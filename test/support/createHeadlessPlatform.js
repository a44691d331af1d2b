import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from './createMemoryStorage.js';

/** The part of a Platform that the store needs, without React Native or Jest. */
export const createHeadlessPlatform = overrides => {
  const keychainStorage = createMemoryStorage();
  return {
    createId: () => randomUUID(),
    storage: createMemoryStorage(),
    keychain: {
      readToken: () => keychainStorage.getItem('token'),
      saveToken: token => keychainStorage.setItem('token', token),
      clearToken: () => keychainStorage.removeItem('token'),
    },
    ...overrides,
  };
};
