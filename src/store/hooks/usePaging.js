import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createPager } from '../sync/createPager';
import { useActions } from './storeContext';
import { useIsOnline } from './syncHooks';

const DEBOUNCE_MS = 250;

/**
 * Pages a list endpoint into the store, for records that sync leaves out. The
 * first page loads by itself.
 *
 * @param {object} [filters] The endpoint's query parameters.
 */
export const usePaging = (type, filters = {}, { isEnabled = true } = {}) => {
  const { loadPage } = useActions();
  const isActive = useIsOnline() && isEnabled;
  const filtersJson = JSON.stringify({
    ...filters,
    q: filters.q?.trim() || undefined,
  });
  const pager = useMemo(
    () => createPager(loadPage, type, JSON.parse(filtersJson)),
    [loadPage, type, filtersJson],
  );
  const { loadNextPage, isLoadingMore, hasMore, error } = useStore(pager);

  useEffect(() => {
    if (isActive && !pager.getState().cursor) {
      const timer = setTimeout(
        () => loadNextPage({ skipsKnownPages: false }),
        DEBOUNCE_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isActive, pager, loadNextPage]);

  const loadMore = useCallback(async () => {
    // A short list reaches its end at once, which must not skip the debounce.
    const state = pager.getState();
    if (isActive && (state.cursor || state.error)) {
      await loadNextPage({ skipsKnownPages: true });
    }
  }, [isActive, pager, loadNextPage]);

  return { loadMore, isLoadingMore, hasMore, error };
};
