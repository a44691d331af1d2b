import { mapRecordTypes, RECORD_TYPES } from '../records/recordTypes.js';
import { SaveError } from '../SaveError.js';
import { createBufferedDatabase } from './bufferedDatabase.js';

const WRITE_FAILURE_MESSAGE =
  'Couldn’t save on this phone. Free up some storage and try again.';

/**
 * One user's stored data. AsyncStorage can only list all keys of a database, so
 * each record type has its own, in `records`; other values are in the app's.
 * Writes are buffered until `flushWrites`, and a failed write stays buffered.
 *
 * @param {import('../../platform/PlatformContext').Platform} platform
 */
export const createUserStorage = (platform, userId) => {
  const prefix = `users/${userId}/`;
  let lastFlush = Promise.resolve();
  let isClosed = false;
  let requestedClearCount = 0;
  let completedClearCount = 0;

  const isOpen = () => !isClosed;
  const openRecordDatabase = type => platform.openStorage(`${type}-${userId}`);
  const values = createBufferedDatabase(platform.storage, { prefix, isOpen });
  const records = mapRecordTypes(type =>
    createBufferedDatabase(openRecordDatabase(type), { isOpen }),
  );

  const clearRecordDatabases = () =>
    Promise.all(
      Object.keys(RECORD_TYPES).map(type => openRecordDatabase(type).clear()),
    );

  // The app can be killed between any two steps. Records come before the cursor
  // and the outbox, which depend on them, and removals come last.
  const writeBuffers = async () => {
    const batches = [...Object.values(records), values].map(database =>
      database.createWriteBatch(),
    );
    const clearCount = requestedClearCount;
    if (clearCount > completedClearCount) {
      await clearRecordDatabases();
      completedClearCount = clearCount;
    }
    for (const batch of batches) {
      await batch.storeValues();
    }
    for (const batch of batches) {
      await batch.removeKeys();
    }
    batches.forEach(batch => batch.markComplete());
  };

  const flushWrites = async () => {
    lastFlush = lastFlush.then(writeBuffers, writeBuffers);
    try {
      await lastFlush;
    } catch (error) {
      throw new SaveError(WRITE_FAILURE_MESSAGE, { cause: error });
    }
  };

  return {
    records,
    setValue: values.setValue,
    removeValue: values.removeValue,
    listKeys: values.listKeys,
    readValues: values.readValues,
    flushWrites,
    isOpen,

    /** The next flush removes every record that was set before this call. */
    clearRecords() {
      if (isOpen()) {
        Object.values(records).forEach(database => database.discardWrites());
        requestedClearCount += 1;
      }
    },

    /** Finishes the buffered writes and ignores later ones. */
    async closeStorage() {
      isClosed = true;
      await Promise.allSettled([flushWrites()]);
    },

    /** Without `company`, values that an interruption leaves are never read. */
    async removeAllValues() {
      await platform.storage.removeItem(`${prefix}company`);
      await clearRecordDatabases();
      const keys = await values.listKeys();
      await platform.storage.removeMany(keys.map(key => prefix + key));
    },
  };
};

/** @typedef {ReturnType<typeof createUserStorage>} UserStorage */
