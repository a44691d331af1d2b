import { useCallback, useEffect, useState } from 'react';
import { useActions } from './storeContext';

/**
 * Fetches a record that the store lacks, such as an old document that sync
 * leaves out. It does not exist if this ends without an `error`.
 */
export const useRecordFetch = (type, id) => {
  const { loadRecord } = useActions();
  const [status, setStatus] = useState({ isLoading: true, error: null });

  const fetchRecord = useCallback(async () => {
    setStatus({ isLoading: true, error: null });
    try {
      await loadRecord(type, id);
      setStatus({ isLoading: false, error: null });
    } catch (error) {
      setStatus({
        isLoading: false,
        error: error.code === 'not_found' ? null : error,
      });
    }
  }, [loadRecord, type, id]);

  useEffect(() => {
    fetchRecord();
  }, [fetchRecord]);

  return { ...status, fetchRecord };
};
