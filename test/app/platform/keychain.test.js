import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { keychain } from '../../../src/platform/keychain';

jest.mock('@react-native-async-storage/async-storage', () => {
  const { createMemoryStorage } = require('../../support/createMemoryStorage');
  return { createAsyncStorage: () => createMemoryStorage() };
});

jest.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: jest.fn(async () => credentials),
    setGenericPassword: jest.fn(async (username, password) => {
      credentials = { username, password };
      return { storage: 'keychain' };
    }),
    resetGenericPassword: async () => {
      credentials = false;
    },
  };
});

afterEach(() => keychain.clearToken());

test('returns the saved token', async () => {
  await keychain.saveToken('token-1');

  expect(await keychain.readToken()).toBe('token-1');
});

test('removes a cleared token from the keychain', async () => {
  await keychain.saveToken('token-1');

  await keychain.clearToken();

  expect(await getGenericPassword()).toBe(false);
});

test('discards the token of a previous installation', async () => {
  await setGenericPassword('token', 'token-1');

  expect(await keychain.readToken()).toBeNull();
  expect(await getGenericPassword()).toBe(false);
});

test('returns null when a backup was restored without its keychain item', async () => {
  await keychain.saveToken('token-1');
  await resetGenericPassword();

  expect(await keychain.readToken()).toBeNull();
});

test('rejects when the keychain refuses a write', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(keychain.saveToken('token-1')).rejects.toThrow(
    'Keychain write failed for service com.yardmark.app.session',
  );
});

test('keeps the token after a failed read', async () => {
  await keychain.saveToken('token-1');
  getGenericPassword.mockRejectedValueOnce(new Error('device locked'));

  await expect(keychain.readToken()).rejects.toThrow('device locked');

  expect(await keychain.readToken()).toBe('token-1');
});
