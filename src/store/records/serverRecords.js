import { createRecordReader, getRecordKey } from './recordReader.js';
import { mapRecordTypes } from './recordTypes.js';

export const TOMBSTONE_PREFIX = 'tombstones/';

const getTombstoneKey = id => TOMBSTONE_PREFIX + id;

const getReference = ({ type, id, record }) => ({ type, id: id ?? record.id });

/**
 * The newest known server copy of each record. A deleted record leaves a
 * tombstone, which stops a late response from restoring it and keeps its last
 * copy for the pending changes that depend on it.
 *
 * @param {import('../storage/userStorage').UserStorage} storage
 * @param {(references: { type: string, id: string }[]) => void} onChange
 */
export const createServerRecords = (storage, onChange) => {
  const recordsByType = mapRecordTypes(() => new Map());
  const tombstonesById = new Map();

  const reader = createRecordReader(storage, entries => {
    for (const { type, record } of entries) {
      recordsByType[type].set(record.id, record);
      // An interrupted flush can leave both, and the next sync repeats it.
      tombstonesById.delete(record.id);
    }
    onChange(entries.map(getReference));
  });

  const getRecord = (type, id) => recordsByType[type].get(id);

  // A soft-deleted client is still displayed, but writes treat it as deleted.
  const getLiveRecord = (type, id) => {
    const record = getRecord(type, id);
    return record?.deletedAt ? undefined : record;
  };

  const getKnownSequence = (type, id) =>
    (getRecord(type, id) ?? tombstonesById.get(id))?.changeSequence ?? -1;

  const applyRecord = ({ type, record }) => {
    recordsByType[type].set(record.id, record);
    storage.records[type].setValue(getRecordKey(type, record), record);
    if (tombstonesById.delete(record.id)) {
      storage.removeValue(getTombstoneKey(record.id));
    }
  };

  const applyDeletion = ({ type, id, ...details }) => {
    const record = getRecord(type, id);
    const tombstone = {
      type,
      id,
      record,
      ...tombstonesById.get(id),
      ...details,
    };
    tombstonesById.set(id, tombstone);
    storage.setValue(getTombstoneKey(id), tombstone);
    if (record) {
      recordsByType[type].delete(id);
      storage.records[type].removeValue(getRecordKey(type, record));
    }
  };

  /**
   * Applies whatever is newer than the known state, and returns how many
   * records changed. The stored copies must already be loaded.
   *
   * @param {object} updates
   * @param {{ type: string, record: object }[]} [updates.records]
   * @param {{ type: string, id: string, changeSequence: number, isOwn?: boolean }[]} [updates.deletions]
   */
  const applyUpdates = ({ records = [], deletions = [] }) => {
    const newRecords = records.filter(
      ({ type, record }) =>
        record.changeSequence > getKnownSequence(type, record.id),
    );
    newRecords.forEach(applyRecord);
    const newDeletions = deletions.filter(
      ({ type, id, changeSequence }) =>
        changeSequence >= getKnownSequence(type, id),
    );
    newDeletions.forEach(applyDeletion);
    const references = [...newRecords, ...newDeletions].map(getReference);
    if (references.length > 0) {
      onChange(references);
    }
    return references.length;
  };

  /** As applyUpdates, but loads the stored copies first. */
  const receiveUpdates = async ({ records = [], deletions = [] }) => {
    await reader.loadRecords([...records, ...deletions].map(getReference));
    return applyUpdates({ records, deletions });
  };

  const saveRecords = async (type, records) => {
    const changedCount = await receiveUpdates({
      records: records.map(record => ({ type, record })),
    });
    await storage.flushWrites();
    return changedCount;
  };

  const loadTombstones = async keys => {
    for (const tombstone of await storage.readValues(keys)) {
      tombstonesById.set(tombstone.id, tombstone);
    }
  };

  const removeAllRecords = async () => {
    await storage.flushWrites();
    const keys = await storage.listKeys();
    const references = Object.entries(recordsByType).flatMap(
      ([type, recordsById]) =>
        [...recordsById.keys()].map(id => ({ type, id })),
    );
    reader.forgetUnreadKeys();
    tombstonesById.clear();
    Object.values(recordsByType).forEach(recordsById => recordsById.clear());
    storage.clearRecords();
    keys
      .filter(key => key.startsWith(TOMBSTONE_PREFIX))
      .forEach(storage.removeValue);
    onChange(references);
    await storage.flushWrites();
  };

  return {
    ...reader,
    removeAllRecords,
    getLiveRecord,
    loadTombstones,
    getRecord,
    getLastCopy: (type, id) =>
      getRecord(type, id) ?? tombstonesById.get(id)?.record,
    getTombstone: id => tombstonesById.get(id),
    applyUpdates,
    receiveUpdates,
    saveRecords,

    /** Anticipates a change that the server made and the next sync delivers. */
    replaceRecord(type, record) {
      applyRecord({ type, record });
      onChange([{ type, id: record.id }]);
    },
  };
};
