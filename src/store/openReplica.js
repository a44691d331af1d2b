import { QUERY_PREFIX } from './actions/queryActions.js';
import { OUTBOX_PREFIX } from './outbox/outbox.js';
import { getRequiredChildren, RECORD_TYPES } from './records/recordTypes.js';
import { TOMBSTONE_PREFIX } from './records/serverRecords.js';
import { createReplica } from './replica.js';
import { migrateStorage } from './storage/migrateStorage.js';
import { createUserStorage } from './storage/userStorage.js';

const filterByPrefix = (keys, prefix) =>
  keys.filter(key => key.startsWith(prefix));

/** Only pending changes need the tombstones of an earlier run. */
const loadOutbox = async ({ serverRecords, outbox, storage }, keys) => {
  const tombstoneKeys = filterByPrefix(keys, TOMBSTONE_PREFIX);
  const outboxKeys = filterByPrefix(keys, OUTBOX_PREFIX);
  if (outboxKeys.length === 0) {
    tombstoneKeys.forEach(storage.removeValue);
    return;
  }
  await serverRecords.loadTombstones(tombstoneKeys);
  await outbox.loadChanges(outboxKeys);
};

const readQueries = async (storage, keys) => {
  const queryKeys = filterByPrefix(keys, QUERY_PREFIX);
  const queries = await storage.readValues(queryKeys);
  return Object.fromEntries(
    queryKeys.map((key, index) => [
      key.slice(QUERY_PREFIX.length),
      queries[index],
    ]),
  );
};

/**
 * Reads the outbox and the clients, which the first screen lists. The replica
 * must not be edited or synced until `loadRemainingRecords` has finished.
 */
export const openReplica = async context => {
  const { store, platform } = context;
  const userId = store.getState().session.user.id;
  const storage = createUserStorage(platform, userId);
  const [company, progress] = await storage.readValues(['company', 'sync']);
  if (!company) {
    throw new Error(`No company is stored for userId ${userId}`);
  }
  await migrateStorage(storage);
  if (!progress) {
    // A sync without a cursor would not report the deletion of these records.
    storage.clearRecords();
    await storage.flushWrites();
  }
  store.setState({ company, changeSequence: company.changeSequence });

  const replica = createReplica(context, storage);
  const keys = await storage.listKeys();
  const queries = await readQueries(storage, keys);
  await loadOutbox(replica, keys);
  await replica.serverRecords.loadTypes(['clients']);
  replica.refreshView(
    replica.outbox.getChanges().filter(({ type }) => type === 'clients'),
  );
  store.setState({
    replica,
    queries,
    cursor: null,
    isFirstSync: true,
    isLoadingRecords: true,
    ...progress,
  });
};

export const loadRemainingRecords = async store => {
  const { serverRecords, outbox, refreshView } = store.getState().replica;
  await serverRecords.loadTypes(
    Object.keys(RECORD_TYPES).filter(type => type !== 'clients'),
  );
  await Promise.all(
    outbox
      .getChanges()
      .map(({ type, lastValue }) =>
        serverRecords.loadChildren(...getRequiredChildren(type, lastValue)),
      ),
  );
  refreshView(outbox.getChanges());
  store.setState({ isLoadingRecords: false });
};
