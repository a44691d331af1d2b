import { useCallback, useEffect, useRef } from 'react';
import { ApiError } from '../../services/ApiError';
import { useActions, useStoreState } from './storeContext';
import { useIsOnline } from './syncHooks';

const OFFLINE_ERROR = new ApiError({ kind: 'offline' });

/**
 * A server read whose last result is shown at once, also offline.
 *
 * @param {string} key Identifies the request, its parameters included.
 * @param {(api: object) => Promise<unknown>} fetchData
 * @param {object} [options]
 * @param {number} [options.maxAgeMs] A younger result is not fetched again.
 * @param {boolean} [options.followsChanges] Fetch after each write in the company.
 */
export const useCachedQuery = (
  key,
  fetchData,
  { isEnabled = true, maxAgeMs = 0, followsChanges = false } = {},
) => {
  const { refreshQuery, refreshStaleQuery } = useActions();
  const isOnline = useIsOnline();
  const data = useStoreState(state => state.queries[key]?.data);
  const fetchError = useStoreState(state => state.queries[key]?.error ?? null);
  const changeSequence = useStoreState(
    state => followsChanges && state.changeSequence,
  );

  const fetchDataRef = useRef(fetchData);
  useEffect(() => {
    fetchDataRef.current = fetchData;
  });

  useEffect(() => {
    if (isEnabled && isOnline) {
      refreshStaleQuery(key, fetchDataRef.current, maxAgeMs);
    }
  }, [refreshStaleQuery, key, maxAgeMs, isEnabled, isOnline, changeSequence]);

  const reloadQuery = useCallback(
    () => refreshQuery(key, fetchDataRef.current),
    [refreshQuery, key],
  );

  const isMissing = isEnabled && data === undefined;
  const error = isMissing && !isOnline ? OFFLINE_ERROR : fetchError;
  return { data, error, isLoading: isMissing && !error, reloadQuery };
};
