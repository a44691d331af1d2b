import { useEffect, useState } from 'react';
import { useApi, useIsOnline } from '../store';

const DEBOUNCE_MS = 200;
const MIN_QUERY_LENGTH = 3;
const MAX_QUERY_LENGTH = 200;

/**
 * Completes `query`, nearest to `near` (`{ lat, lng }`) first. The previous
 * places stay listed while the next ones load.
 * @returns {{ status: 'idle' | 'offline' | 'loading' | 'failed' | 'done', places: object[], retrySearch: Function }}
 */
const usePlaceSearch = (query, near) => {
  const api = useApi();
  const isOnline = useIsOnline();
  const [result, setResult] = useState({ status: 'loading', places: [] });
  const [attemptCount, setAttemptCount] = useState(0);
  const searchText = query.trim().slice(0, MAX_QUERY_LENGTH);
  const isLongEnough = searchText.length >= MIN_QUERY_LENGTH;
  const { lat, lng } = near ?? {};

  useEffect(() => {
    if (!isLongEnough || !isOnline) {
      return undefined;
    }
    let isCurrent = true;
    const loadPlaces = async () => {
      const nextResult = await api
        .searchPlaces({ q: searchText, lat, lng })
        .then(
          ({ items }) => ({ status: 'done', places: items }),
          () => ({ status: 'failed', places: [] }),
        );
      if (isCurrent) {
        setResult(nextResult);
      }
    };
    setResult(({ places }) => ({ status: 'loading', places }));
    const timer = setTimeout(loadPlaces, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [api, searchText, lat, lng, isLongEnough, isOnline, attemptCount]);

  const retrySearch = () => setAttemptCount(count => count + 1);

  if (!isLongEnough || !isOnline) {
    return {
      status: isLongEnough ? 'offline' : 'idle',
      places: [],
      retrySearch,
    };
  }
  return { ...result, retrySearch };
};

export default usePlaceSearch;
