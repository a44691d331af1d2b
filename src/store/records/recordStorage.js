import { RECORD_TYPES } from './recordTypes.js';

const getGroupName = (type, parentId) => `${type}/${parentId}`;

export const getRecordKey = (type, record) => {
  const { lazyParentField } = RECORD_TYPES[type];
  return lazyParentField
    ? `records/${type}/${record.id}/${record[lazyParentField]}`
    : `records/${type}/${record.id}`;
};

/**
 * Reads stored records. Those of a lazy type are read in groups, one group per
 * parent, when first requested.
 *
 * @param {import('../userStorage').UserStorage} storage
 * @param {(entries: { type: string, record: object }[]) => void} onRead
 */
export const createRecordReader = (storage, onRead) => {
  const unreadKeysByGroup = new Map();
  const parentIdsByLazyId = new Map();
  const readsByGroup = new Map();

  const readKeys = async keys => {
    const records = await storage.readValues(keys);
    return records
      .map((record, index) => ({ type: keys[index].split('/')[1], record }))
      .filter(({ record }) => record);
  };

  const readEagerRecords = async keys => {
    const eagerKeys = [];
    for (const key of keys) {
      const [, type, id, parentId] = key.split('/');
      if (parentId) {
        const group = getGroupName(type, parentId);
        const groupKeys = unreadKeysByGroup.get(group) ?? [];
        groupKeys.push(key);
        unreadKeysByGroup.set(group, groupKeys);
        parentIdsByLazyId.set(id, parentId);
      } else {
        eagerKeys.push(key);
      }
    }
    onRead(await readKeys(eagerKeys));
  };

  const readGroup = async group => {
    try {
      const entries = await readKeys(unreadKeysByGroup.get(group));
      unreadKeysByGroup.delete(group);
      onRead(entries);
    } finally {
      readsByGroup.delete(group);
    }
  };

  const loadChildren = async (type, parentId) => {
    const group = getGroupName(type, parentId);
    if (unreadKeysByGroup.has(group) && !readsByGroup.has(group)) {
      readsByGroup.set(group, readGroup(group));
    }
    await readsByGroup.get(group);
  };

  return {
    readEagerRecords,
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
