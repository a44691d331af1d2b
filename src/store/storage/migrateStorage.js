import { splitIntoBatches } from '../../utils/batches.js';

/** Identifies the layout in docs/offline.md. */
export const FORMAT_VERSION = 2;

const BATCH_SIZE = 2000;

/** Format 1 kept records in the app's database, as `records/<type>/<key>`. */
const moveRecordsToOwnDatabases = async storage => {
  const keys = (await storage.listKeys()).filter(key =>
    key.startsWith('records/'),
  );
  for (const batch of splitIntoBatches(keys, BATCH_SIZE)) {
    const records = await storage.readValues(batch);
    batch.forEach((key, index) => {
      const [, type, ...recordKey] = key.split('/');
      storage.records[type].setValue(recordKey.join('/'), records[index]);
      storage.removeValue(key);
    });
    await storage.flushWrites();
  }
};

/**
 * Converts what an earlier release stored. After an interruption, the next call
 * continues.
 *
 * @param {import('./userStorage').UserStorage} storage
 */
export const migrateStorage = async storage => {
  const [formatVersion] = await storage.readValues(['formatVersion']);
  if (formatVersion === 1) {
    await moveRecordsToOwnDatabases(storage);
    storage.setValue('formatVersion', 2);
    await storage.flushWrites();
  }
};
