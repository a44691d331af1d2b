export {
  useActivities,
  useChildRecords,
  useMeasurements,
  useRecord,
  useRecords,
} from './hooks/recordHooks';
export {
  useCompany,
  useIsLoadingRecords,
  useIsOwner,
  useSession,
  useToday,
} from './hooks/sessionHooks';
export { useActions, useApi } from './hooks/storeContext';
export {
  useIsOnline,
  useLastKnownRecord,
  usePendingChange,
  usePendingChanges,
  useSyncStatus,
} from './hooks/syncHooks';
export { useCachedQuery } from './hooks/useCachedQuery';
export { usePaging } from './hooks/usePaging';
export { useRecordFetch } from './hooks/useRecordFetch';
export { default as StoreProvider } from './StoreProvider';
