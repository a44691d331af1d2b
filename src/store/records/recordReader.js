import { splitIntoBatches } from '../../utils/batches.js';
import { RECORD_TYPES } from './recordTypes.js';

// Each batch is parsed in its own task, so that the screen stays responsive.
const READ_BATCH_SIZE = 500;

const getGroupName = (type, parentId) => `${type}/${parentId}`;

export const getRecordKey = (type, record) => {
  const { lazyParentField } = RECORD_TYPES[type];
  return lazyParentField
    ? `${record.id}/${record[lazyParentField]}`
    : record.id;
};

/**
 * Reads stored records. Those of a lazy type are read in groups, one group per
 * parent, when first requested.
 *
 * @param {import('../storage/userStorage').UserStorage} storage
 * @param {(entries: { type: string, record: object }[]) => void} onRead
 */
export const createRecordReader = (storage, onRead) => {
  const unreadKeysByGroup = new Map();
  const parentIdsByLazyId = new Map();
  const readsByGroup = new Map();

  const readEntries = async (type, keys) => {
    const batches = await Promise.all(
      splitIntoBatches(keys, READ_BATCH_SIZE).map(
        storage.records[type].readValues,
      ),
    );
    return batches
      .flat()
      .filter(Boolean)
      .map(record => ({ type, record }));
  };

  const indexLazyKey = (type, key) => {
    const [id, parentId] = key.split('/');
    const group = getGroupName(type, parentId);
    const groupKeys = unreadKeysByGroup.get(group) ?? [];
    groupKeys.push(key);
    unreadKeysByGroup.set(group, groupKeys);
    parentIdsByLazyId.set(id, parentId);
  };

  const readType = async type => {
    const keys = await storage.records[type].listKeys();
    if (RECORD_TYPES[type].lazyParentField) {
      keys.forEach(key => indexLazyKey(type, key));
      return [];
    }
    return readEntries(type, keys);
  };

  const readGroup = async (type, group) => {
    try {
      const entries = await readEntries(type, unreadKeysByGroup.get(group));
      unreadKeysByGroup.delete(group);
      onRead(entries);
    } finally {
      readsByGroup.delete(group);
    }
  };

  const loadChildren = async (type, parentId) => {
    const group = getGroupName(type, parentId);
    if (unreadKeysByGroup.has(group) && !readsByGroup.has(group)) {
      readsByGroup.set(group, readGroup(type, group));
    }
    await readsByGroup.get(group);
  };

  return {
    /** Reads the records of `types`, but of a lazy type only the keys. */
    loadTypes: async types =>
      onRead((await Promise.all(types.map(readType))).flat()),

    loadChildren,
    forgetUnreadKeys: () => unreadKeysByGroup.clear(),
    areChildrenLoaded: (type, parentId) =>
      !unreadKeysByGroup.has(getGroupName(type, parentId)),

    /** @param {{ type: string, id: string }[]} references */
    loadRecords: references =>
      Promise.all(
        references
          .filter(({ id }) => parentIdsByLazyId.has(id))
          .map(({ type, id }) => loadChildren(type, parentIdsByLazyId.get(id))),
      ),
  };
};
