import { useShallow } from 'zustand/react/shallow';
import { useStoreState } from './storeContext';

const NO_CHANGES = [];

const selectIsOnline = state => state.hasNetwork && state.isServerReachable;

const selectPendingChanges = ({ replica }) =>
  replica?.isOpen() ? replica.view.getPendingChanges() : NO_CHANGES;

export const useIsOnline = () => useStoreState(selectIsOnline);

/** `pendingCount` includes the `problemCount` changes that need a decision. */
export const useSyncStatus = () =>
  useStoreState(
    useShallow(state => {
      const changes = selectPendingChanges(state);
      return {
        isOnline: selectIsOnline(state),
        isFirstSync: state.isFirstSync,
        syncError: state.syncError,
        pendingCount: changes.length,
        problemCount: changes.filter(change => change.problem).length,
      };
    }),
  );

export const usePendingChanges = () => useStoreState(selectPendingChanges);

export const usePendingChange = id =>
  useStoreState(state => state.replica?.view.getPendingChange(id));

/** As useRecord, but also finds a record that was deleted. */
export const useLastKnownRecord = (type, id) =>
  useStoreState(
    ({ replica }) =>
      replica?.view.getRecord(type, id) ??
      replica?.serverRecords.getLastCopy(type, id),
  );
