import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { splitIntoBatches } from '../utils/batches';

// AsyncStorage binds one SQL variable per key, and SQLite allows 999 variables
// per statement up to Android 11.
const MAX_BATCH_SIZE = 999;

/** @returns {import('./PlatformContext').KeyValueStorage} */
export const openStorage = databaseName => {
  const database = createAsyncStorage(databaseName);
  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    removeItem: key => database.removeItem(key),
    getAllKeys: () => database.getAllKeys(),
    clear: () => database.clear(),

    async getMany(keys) {
      const values = {};
      for (const batch of splitIntoBatches(keys, MAX_BATCH_SIZE)) {
        Object.assign(values, await database.getMany(batch));
      }
      return values;
    },

    async setMany(valuesByKey) {
      const entries = Object.entries(valuesByKey);
      for (const batch of splitIntoBatches(entries, MAX_BATCH_SIZE)) {
        await database.setMany(Object.fromEntries(batch));
      }
    },

    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys, MAX_BATCH_SIZE)) {
        await database.removeMany(batch);
      }
    },
  };
};
