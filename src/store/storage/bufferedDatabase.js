/**
 * JSON values in one database, under `prefix`. Writes stay in a buffer until a
 * batch from `createWriteBatch` is completed.
 *
 * @param {import('../../platform/PlatformContext').KeyValueStorage} database
 * @param {{ prefix?: string, isOpen: () => boolean }} options
 */
export const createBufferedDatabase = (database, { prefix = '', isOpen }) => {
  // `{ value }` by full key. An undefined value removes the key.
  const bufferedWrites = new Map();

  const setValue = (key, value) => {
    if (isOpen()) {
      bufferedWrites.delete(prefix + key);
      bufferedWrites.set(prefix + key, { value });
    }
  };

  const listKeys = async () =>
    (await database.getAllKeys())
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));

  const readValues = async keys => {
    const fullKeys = keys.map(key => prefix + key);
    const jsonByKey = await database.getMany(fullKeys);
    return fullKeys.map(key => JSON.parse(jsonByKey[key] ?? null));
  };

  /** Returns the steps that write what the buffer holds now. */
  const createWriteBatch = () => {
    const writes = [...bufferedWrites];
    return {
      async storeValues() {
        const entries = writes
          .filter(([, { value }]) => value !== undefined)
          .map(([key, { value }]) => [key, JSON.stringify(value)]);
        if (entries.length > 0) {
          await database.setMany(Object.fromEntries(entries));
        }
      },

      async removeKeys() {
        const keys = writes
          .filter(([, { value }]) => value === undefined)
          .map(([key]) => key);
        if (keys.length > 0) {
          await database.removeMany(keys);
        }
      },

      markComplete: () =>
        writes
          .filter(([key, write]) => bufferedWrites.get(key) === write)
          .forEach(([key]) => bufferedWrites.delete(key)),
    };
  };

  return {
    setValue,
    removeValue: key => setValue(key, undefined),
    listKeys,
    readValues,
    createWriteBatch,
    discardWrites: () => bufferedWrites.clear(),
  };
};
