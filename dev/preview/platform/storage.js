import * as keyValue from 'idb-keyval';

// Above this count, one scan of a key range is faster than one request per key.
const MAX_KEY_REQUEST_COUNT = 100;

/** Returns every stored entry from the first to the last of `keys`. */
const scanEntries = (keys, store) =>
  store('readonly', async objectStore => {
    const sortedKeys = keys.toSorted();
    const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
    const [storedKeys, values] = await Promise.all([
      keyValue.promisifyRequest(objectStore.getAllKeys(range)),
      keyValue.promisifyRequest(objectStore.getAll(range)),
    ]);
    return storedKeys.map((key, index) => [key, values[index]]);
  });

const requestEntries = async (keys, store) => {
  const values = await keyValue.getMany(keys, store);
  return keys.map((key, index) => [key, values[index]]);
};

/** @returns {import('../../../src/platform/PlatformContext').KeyValueStorage} */
export const openStorage = databaseName => {
  const store = keyValue.createStore(`${databaseName}-records`, 'records');
  return {
    getItem: async key => (await keyValue.get(key, store)) ?? null,
    setItem: (key, value) => keyValue.set(key, value, store),
    removeItem: key => keyValue.del(key, store),
    setMany: entries => keyValue.setMany(Object.entries(entries), store),
    removeMany: keys => keyValue.delMany(keys, store),
    getAllKeys: () => keyValue.keys(store),
    clear: () => keyValue.clear(store),

    async getMany(keys) {
      const readEntries =
        keys.length > MAX_KEY_REQUEST_COUNT ? scanEntries : requestEntries;
      const valueByKey = new Map(await readEntries(keys, store));
      const values = {};
      for (const key of keys) {
        values[key] = valueByKey.get(key) ?? null;
      }
      return values;
    },
  };
};
