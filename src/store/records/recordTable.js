import { getParentIds } from './recordTypes.js';

export const NO_RECORDS = [];

const isUnsynced = record => record.version === undefined;

// The server assigns createdAt, so an unsynced record will be the newest.
const compareOldestFirst = (first, second) =>
  isUnsynced(first) - isUnsynced(second) ||
  Date.parse(first.createdAt) - Date.parse(second.createdAt);

/**
 * The records of one type, indexed by id and by parent. A write mutates the
 * table, so its cost does not depend on the table's size. Each returned array
 * keeps its identity until one of its records changes.
 */
export const createRecordTable = type => {
  const recordsById = new Map();
  const idsByParentId = new Map();
  const cachedChildren = new Map();
  let cachedRecords = null;

  const indexRecord = (id, parentId) => {
    if (!idsByParentId.has(parentId)) {
      idsByParentId.set(parentId, new Set());
    }
    idsByParentId.get(parentId).add(id);
  };

  /** An undefined `record` removes the id. */
  const setRecord = (id, record) => {
    const previous = recordsById.get(id);
    if (previous === record) {
      return;
    }
    const previousParentIds = previous ? getParentIds(type, previous) : [];
    const parentIds = record ? getParentIds(type, record) : [];
    previousParentIds
      .filter(parentId => !parentIds.includes(parentId))
      .forEach(parentId => idsByParentId.get(parentId).delete(id));
    parentIds.forEach(parentId => indexRecord(id, parentId));
    [...previousParentIds, ...parentIds].forEach(parentId =>
      cachedChildren.delete(parentId),
    );
    cachedRecords = null;
    if (record) {
      recordsById.set(id, record);
    } else {
      recordsById.delete(id);
    }
  };

  const getRecords = () => {
    cachedRecords ??= [...recordsById.values()];
    return cachedRecords;
  };

  const getChildren = parentId => {
    if (!idsByParentId.has(parentId)) {
      return NO_RECORDS;
    }
    if (!cachedChildren.has(parentId)) {
      const children = [...idsByParentId.get(parentId)].map(id =>
        recordsById.get(id),
      );
      cachedChildren.set(parentId, children.sort(compareOldestFirst));
    }
    return cachedChildren.get(parentId);
  };

  return {
    setRecord,
    getRecords,
    getChildren,
    getRecord: id => recordsById.get(id),
  };
};
