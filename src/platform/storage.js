import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// AsyncStorage binds one SQL variable per key, and SQLite allows 999 variables
// per statement up to Android 11.
const MAX_BATCH_SIZE = 999;

const database = createAsyncStorage('yardmark');

const splitIntoBatches = items => {
  const batches = [];
  for (let index = 0; index < items.length; index += MAX_BATCH_SIZE) {
    batches.push(items.slice(index, index + MAX_BATCH_SIZE));
  }
  return batches;
};

/** @type {import('./PlatformContext').KeyValueStorage} */
export const storage = {
  getItem: key => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value),
  removeItem: key => database.removeItem(key),
  getAllKeys: () => database.getAllKeys(),

  async getMany(keys) {
    const values = {};
    for (const batch of splitIntoBatches(keys)) {
      Object.assign(values, await database.getMany(batch));
    }
    return values;
  },

  async setMany(entries) {
    for (const batch of splitIntoBatches(Object.entries(entries))) {
      await database.setMany(Object.fromEntries(batch));
    }
  },

  async removeMany(keys) {
    for (const batch of splitIntoBatches(keys)) {
      await database.removeMany(batch);
    }
  },
};
