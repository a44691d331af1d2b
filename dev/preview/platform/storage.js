import * as keyValue from 'idb-keyval';

// Above this count, one scan of the store is faster than one request per key.
const MAX_KEY_REQUEST_COUNT = 5000;

const store = keyValue.createStore('yardmark-records', 'records');

const readValues = async keys => {
  if (keys.length <= MAX_KEY_REQUEST_COUNT) {
    return keyValue.getMany(keys, store);
  }
  const valueByKey = new Map(await keyValue.entries(store));
  return keys.map(key => valueByKey.get(key));
};

/** @type {import('../../../src/platform/PlatformContext').KeyValueStorage} */
export const storage = {
  getItem: async key => (await keyValue.get(key, store)) ?? null,
  setItem: (key, value) => keyValue.set(key, value, store),
  removeItem: key => keyValue.del(key, store),
  setMany: entries => keyValue.setMany(Object.entries(entries), store),
  removeMany: keys => keyValue.delMany(keys, store),
  getAllKeys: () => keyValue.keys(store),

  async getMany(keys) {
    const values = await readValues(keys);
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index] ?? null]),
    );
  },
};
