import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { openStorage } from '../../../src/platform/storage';

jest.mock('@react-native-async-storage/async-storage', () => {
  const { createMemoryStorage } = require('../../support/createMemoryStorage');
  const memoryStorage = createMemoryStorage();
  return { createAsyncStorage: () => memoryStorage };
});

const storage = openStorage('yardmark');
const database = createAsyncStorage();
const keys = Array.from({ length: 2000 }, (value, index) => `client:${index}`);
const entries = Object.fromEntries(keys.map(key => [key, `value of ${key}`]));

const getBatchSizes = spy =>
  spy.mock.calls.map(([batch]) => Object.keys(batch).length);

afterEach(async () => {
  jest.restoreAllMocks();
  await storage.removeMany(await storage.getAllKeys());
});

test('returns a saved value', async () => {
  await storage.setItem('cursor', '42');

  expect(await storage.getItem('cursor')).toBe('42');
});

test('returns null for a removed key', async () => {
  await storage.setItem('cursor', '42');

  await storage.removeItem('cursor');

  expect(await storage.getItem('cursor')).toBeNull();
});

test('merges the values of all batches', async () => {
  await storage.setMany(entries);

  expect(await storage.getMany(keys)).toEqual(entries);
});

test.each([
  ['getMany', keys],
  ['setMany', entries],
  ['removeMany', keys],
])('%s stays within 999 SQL variables', async (methodName, argument) => {
  const spy = jest.spyOn(database, methodName);

  await storage[methodName](argument);

  expect(getBatchSizes(spy)).toEqual([999, 999, 2]);
});

test('writes no batch after a failed one', async () => {
  jest.spyOn(database, 'setMany').mockRejectedValueOnce(new Error('disk full'));

  await expect(storage.setMany(entries)).rejects.toThrow('disk full');

  expect(await storage.getAllKeys()).toEqual([]);
});
