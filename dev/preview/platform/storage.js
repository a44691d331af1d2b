import * as keyValue from 'idb-keyval';

// Above this count, one scan of a key range is faster than one request per key.
const MAX_KEY_REQUEST_COUNT = 100;

const store = keyValue.createStore('yardmark-records', 'records');

const getKeyPrefix = key => key.slice(0, key.lastIndexOf('/') + 1);

const readEntriesByPrefix = prefix =>
  store('readonly', async objectStore => {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    const [keys, values] = await Promise.all([
      keyValue.promisifyRequest(objectStore.getAllKeys(range)),
      keyValue.promisifyRequest(objectStore.getAll(range)),
    ]);
    return keys.map((key, index) => [key, values[index]]);
  });

/** Returns at least the stored entries of `keys`, which share `prefix`. */
const readEntries = async ([prefix, keys]) => {
  if (keys.length > MAX_KEY_REQUEST_COUNT) {
    return readEntriesByPrefix(prefix);
  }
  const values = await keyValue.getMany(keys, store);
  return keys.map((key, index) => [key, values[index]]);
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
    const groups = [...Map.groupBy(keys, getKeyPrefix)];
    const valueByKey = new Map(
      (await Promise.all(groups.map(readEntries))).flat(),
    );
    return Object.fromEntries(
      keys.map(key => [key, valueByKey.get(key) ?? null]),
    );
  },
};
