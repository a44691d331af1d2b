import { useMemo } from 'react';
import {
  useActivities,
  useChildRecords,
  useCompany,
  usePaging,
} from '../../../store';
import { buildTimeline } from './timelineEntries';

const useTimeline = clientId => {
  const { currency } = useCompany();
  const { activities, isLoading } = useActivities(clientId);
  const proposals = useChildRecords('proposals', { clientId });
  const invoices = useChildRecords('invoices', { clientId });

  // The first sync omits old closed documents, to which old entries link.
  const pagings = [
    usePaging('activities', { clientId }),
    usePaging('proposals', { clientId }),
    usePaging('invoices', { clientId }),
  ];
  const [{ isLoadingMore, error }] = pagings;

  const entries = useMemo(
    () => buildTimeline({ activities, proposals, invoices, currency }),
    [activities, proposals, invoices, currency],
  );

  return {
    entries,
    isLoading,
    isLoadingMore,
    error,
    loadMore: () => pagings.forEach(paging => paging.loadMore()),
  };
};

export default useTimeline;
