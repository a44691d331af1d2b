import { createSingleFlight } from '../sync/createSingleFlight.js';

export const QUERY_PREFIX = 'queries/';

export const createQueryActions = ({ store, api }) => {
  const fetchersByReplica = new WeakMap();

  const updateQuery = (replica, key, fields) => {
    if (replica.isOpen()) {
      store.setState(({ queries }) => ({
        queries: { ...queries, [key]: { ...queries[key], ...fields } },
      }));
    }
  };

  const fetchQuery = async (replica, key, fetchData) => {
    updateQuery(replica, key, { isFetching: true });
    try {
      const query = { data: await fetchData(api), fetchedAt: Date.now() };
      updateQuery(replica, key, { ...query, error: null, isFetching: false });
      replica.storage.setValue(QUERY_PREFIX + key, query);
      await replica.storage.flushWrites();
    } catch (error) {
      updateQuery(replica, key, { error, isFetching: false });
    }
  };

  /** `key` must identify the request. Never rejects: the query holds the error. */
  const refreshQuery = async (key, fetchData) => {
    const { replica } = store.getState();
    if (!replica?.isOpen()) {
      return;
    }
    const fetchers = fetchersByReplica.get(replica) ?? {};
    fetchersByReplica.set(replica, fetchers);
    fetchers[key] ??= createSingleFlight(() =>
      fetchQuery(replica, key, fetchData),
    );
    await fetchers[key]();
  };

  const refreshStaleQuery = async (key, fetchData, maxAgeMs) => {
    const { fetchedAt = 0, isFetching } = store.getState().queries[key] ?? {};
    const ageMs = isFetching ? 0 : Math.abs(Date.now() - fetchedAt);
    if (ageMs >= maxAgeMs) {
      await refreshQuery(key, fetchData);
    }
  };

  return { refreshQuery, refreshStaleQuery };
};
