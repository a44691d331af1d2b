import { applyCompany, applyUser } from '../accountState.js';

const savePage = (replica, { records, deletions }) =>
  replica.serverRecords.saveUpdates({
    records: Object.entries(records).flatMap(([type, recordsOfType]) =>
      recordsOfType.map(record => ({ type, record })),
    ),
    deletions: deletions.map(({ recordType, id, changeSequence }) => ({
      type: recordType,
      id,
      changeSequence,
    })),
  });

/** Reads `GET /sync` to its end. The cursor is saved after its page. */
export const pullChanges = async context => {
  const { replica, api, store } = context;
  let hasMore = true;
  while (hasMore && replica.isOpen()) {
    const page = await api.getSyncPage(store.getState().cursor);
    await savePage(replica, page);
    if (!replica.isOpen()) {
      return;
    }
    hasMore = page.hasMore;
    const { cursor, isFirstSync } = store.getState();
    if (page.nextCursor !== cursor || isFirstSync) {
      const progress = {
        cursor: page.nextCursor,
        isFirstSync: isFirstSync && hasMore,
      };
      store.setState(progress);
      replica.storage.setValue('sync', progress);
    }
    applyCompany(store, page.company);
    await Promise.all([
      applyUser(context, page.user),
      replica.storage.flushWrites(),
    ]);
  }
};
