const WRITE_FAILURE_MESSAGE =
  'Couldn’t save on this phone. Free up some storage and try again.';

/**
 * One user's JSON values. Writes are buffered until `flushWrites`, which stores
 * values in order and then removes keys. A failed write stays buffered.
 *
 * @param {import('../platform/PlatformContext').KeyValueStorage} storage
 */
export const createUserStorage = (storage, userId) => {
  const prefix = `users/${userId}/`;
  // `{ value }` by full key. An undefined value removes the key.
  const bufferedWrites = new Map();
  let lastFlush = Promise.resolve();
  let isOpen = true;

  const setValue = (key, value) => {
    if (isOpen) {
      bufferedWrites.delete(prefix + key);
      bufferedWrites.set(prefix + key, { value });
    }
  };

  const writeBuffer = async () => {
    const writes = [...bufferedWrites];
    const entries = writes
      .filter(([, { value }]) => value !== undefined)
      .map(([key, { value }]) => [key, JSON.stringify(value)]);
    const removedKeys = writes
      .filter(([, { value }]) => value === undefined)
      .map(([key]) => key);
    if (entries.length > 0) {
      await storage.setMany(Object.fromEntries(entries));
    }
    if (removedKeys.length > 0) {
      await storage.removeMany(removedKeys);
    }
    writes
      .filter(([key, write]) => bufferedWrites.get(key) === write)
      .forEach(([key]) => bufferedWrites.delete(key));
  };

  const flushWrites = async () => {
    lastFlush = lastFlush.then(writeBuffer, writeBuffer);
    try {
      await lastFlush;
    } catch (error) {
      throw new Error(WRITE_FAILURE_MESSAGE, { cause: error });
    }
  };

  const listFullKeys = async () =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

  const readValues = async keys => {
    const fullKeys = keys.map(key => prefix + key);
    const jsonByKey = await storage.getMany(fullKeys);
    return fullKeys.map(key => JSON.parse(jsonByKey[key] ?? null));
  };

  return {
    setValue,
    removeValue: key => setValue(key, undefined),
    flushWrites,
    readValues,
    listKeys: async () =>
      (await listFullKeys()).map(key => key.slice(prefix.length)),
    isOpen: () => isOpen,

    /** Finishes the buffered writes and ignores later ones. */
    closeStorage: async () => {
      isOpen = false;
      await Promise.allSettled([flushWrites()]);
    },

    /** Without `company`, values that an interruption leaves are never read. */
    removeAllValues: async () => {
      await storage.removeItem(`${prefix}company`);
      await storage.removeMany(await listFullKeys());
    },
  };
};

/** @typedef {ReturnType<typeof createUserStorage>} UserStorage */
