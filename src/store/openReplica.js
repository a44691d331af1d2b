import { getRequiredChildren } from './records/recordTypes.js';
import { createReplica } from './replica.js';
import { createUserStorage } from './userStorage.js';

const QUERY_PREFIX = 'queries/';

const filterByPrefix = (keys, prefix) =>
  keys.filter(key => key.startsWith(prefix));

const loadRecords = async (replica, keys) => {
  const { serverRecords, outbox, storage } = replica;
  const tombstoneKeys = filterByPrefix(keys, 'tombstones/');
  const outboxKeys = filterByPrefix(keys, 'outbox/');
  await serverRecords.readEagerRecords(filterByPrefix(keys, 'records/'));
  if (outboxKeys.length === 0) {
    tombstoneKeys.forEach(storage.removeValue);
    return;
  }
  await serverRecords.loadTombstones(tombstoneKeys);
  await outbox.loadChanges(outboxKeys);
  await Promise.all(
    outbox
      .getChanges()
      .map(({ type, lastValue }) =>
        serverRecords.loadChildren(...getRequiredChildren(type, lastValue)),
      ),
  );
  replica.refreshView(outbox.getChanges());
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

/** Reads the data of the session's user from disk into the store. */
export const openReplica = async context => {
  const { store, platform } = context;
  const userId = store.getState().session.user.id;
  const storage = createUserStorage(platform.storage, userId);
  const [keys, [company, progress]] = await Promise.all([
    storage.listKeys(),
    storage.readValues(['company', 'sync']),
  ]);
  if (!company) {
    throw new Error(`No company is stored for userId ${userId}`);
  }
  store.setState({ company, changeSequence: company.changeSequence });

  const replica = createReplica(context, storage);
  await loadRecords(replica, keys);
  const queries = await readQueries(storage, keys);
  store.setState({
    replica,
    queries,
    cursor: null,
    isFirstSync: true,
    ...progress,
  });
};
