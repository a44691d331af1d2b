import { applyCompany, applyUser } from '../accountState.js';

const applyPage = (replica, { records, deletions }) =>
  replica.serverRecords.receiveUpdates({
    records: Object.entries(records).flatMap(([type, recordsOfType]) =>
      recordsOfType.map(record => ({ type, record })),
    ),
    deletions: deletions.map(({ recordType, id, changeSequence }) => ({
      type: recordType,
      id,
      changeSequence,
    })),
  });

/** A server restored from a backup is behind the phone, which starts over. */
const fetchNextPage = async ({ replica, api, store }) => {
  try {
    return await api.getSyncPage(store.getState().cursor);
  } catch (error) {
    if (error.code !== 'cursor_ahead' || !replica.isOpen()) {
      throw error;
    }
    store.setState({ cursor: null, isFirstSync: true, changeSequence: 0 });
    await replica.serverRecords.removeAllRecords();
    replica.storage.removeValue('sync');
    await replica.storage.flushWrites();
    return api.getSyncPage(null);
  }
};

/** Reads `GET /sync` to its end. */
export const pullChanges = async context => {
  const { replica, store } = context;
  let hasMore = true;
  while (hasMore && replica.isOpen()) {
    const page = await fetchNextPage(context);
    await applyPage(replica, page);
    if (page.deletions.length > 0) {
      // One flush would store the cursor before it removes the deleted records.
      await replica.storage.flushWrites();
    }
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
