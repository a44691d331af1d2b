import { createStore } from 'zustand/vanilla';

const PAGE_SIZE = 100;

/** Returns a store that tracks the progress through one list endpoint. */
export const createPager = (loadPage, type, filters) =>
  createStore((setState, getState) => ({
    cursor: null,
    hasMore: true,
    isLoadingMore: false,
    error: null,

    /**
     * Recent pages hold only records that sync already delivered, so with
     * `skipsKnownPages` it continues until the list has something to add.
     */
    async loadNextPage({ skipsKnownPages }) {
      if (getState().isLoadingMore || !getState().hasMore) {
        return;
      }
      setState({ isLoadingMore: true, error: null });
      try {
        let page;
        do {
          page = await loadPage(type, {
            ...filters,
            limit: PAGE_SIZE,
            cursor: getState().cursor,
          });
          setState({
            cursor: page.nextCursor,
            hasMore: page.nextCursor !== null,
          });
        } while (
          skipsKnownPages &&
          page.changedCount === 0 &&
          getState().hasMore
        );
        setState({ isLoadingMore: false });
      } catch (error) {
        setState({ isLoadingMore: false, error });
      }
    },
  }));
