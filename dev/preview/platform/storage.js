import * as keyValue from 'idb-keyval';

const store = keyValue.createStore('yardmark-records', 'records');

/** @type {import('../../../src/platform/PlatformContext').KeyValueStorage} */
export const storage = {
  getItem: async key => (await keyValue.get(key, store)) ?? null,
  setItem: (key, value) => keyValue.set(key, value, store),
  removeItem: key => keyValue.del(key, store),
  setMany: entries => keyValue.setMany(Object.entries(entries), store),
  removeMany: keys => keyValue.delMany(keys, store),
  getAllKeys: () => keyValue.keys(store),

  async getMany(keys) {
    const values = await keyValue.getMany(keys, store);
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index] ?? null]),
    );
  },
};
