import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { NO_RECORDS } from '../records/recordTable';
import { useActions, useStoreState } from './storeContext';

export const useRecord = (type, id) =>
  useStoreState(state => state.replica?.view.getRecord(type, id));

/** Returns the records of one parent, such as `{ clientId }`, oldest first. */
export const useChildRecords = (type, parent) => {
  const [parentId] = Object.values(parent);
  return useStoreState(
    state => state.replica?.view.getChildren(type, parentId) ?? NO_RECORDS,
  );
};

/**
 * Returns every record of a type, unsorted. A list that is covered by another
 * screen keeps its last result, so edits there cost nothing per record.
 */
export const useRecords = type => {
  const isFocused = useIsFocused();
  const lastRecordsRef = useRef(null);
  const records = useStoreState(state =>
    !isFocused && lastRecordsRef.current
      ? lastRecordsRef.current
      : (state.replica?.view.getRecords(type) ?? NO_RECORDS),
  );
  useEffect(() => {
    lastRecordsRef.current = records;
  }, [records]);
  return records;
};

/** Reads a parent's records from disk, and returns true until they are in. */
const useChildLoading = (type, parentId) => {
  const { loadChildren } = useActions();
  const [readError, setReadError] = useState(null);
  const isLoading = useStoreState(
    ({ replica }) =>
      Boolean(replica) &&
      !replica.serverRecords.areChildrenLoaded(type, parentId),
  );
  useEffect(() => {
    if (isLoading) {
      loadChildren(type, parentId).catch(setReadError);
    }
  }, [isLoading, loadChildren, type, parentId]);
  if (readError) {
    // CrashBoundary offers another try.
    throw readError;
  }
  return isLoading;
};

export const useMeasurements = propertyId => ({
  measurements: useChildRecords('measurements', { propertyId }),
  isLoading: useChildLoading('measurements', propertyId),
});

export const useActivities = clientId => ({
  activities: useChildRecords('activities', { clientId }),
  isLoading: useChildLoading('activities', clientId),
});
