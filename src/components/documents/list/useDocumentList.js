import { useDeferredValue, useMemo } from 'react';
import { usePaging, useRecords, useToday } from '../../../store';
import { searchDocuments, sortNewestFirst } from './documentSearch';

/** Returns the documents that match, newest first, and pages older ones in from the server. */
const useDocumentList = (type, { statuses, query, getStatus }) => {
  const records = useRecords(type);
  const clients = useRecords('clients');
  const properties = useRecords('properties');
  const today = useToday();
  const deferredQuery = useDeferredValue(query);
  const paging = usePaging(type, { status: statuses, q: deferredQuery });

  const sortedRecords = useMemo(() => sortNewestFirst(records), [records]);
  const documents = useMemo(
    () =>
      searchDocuments(
        sortedRecords.filter(
          record => statuses?.includes(getStatus(record, today)) ?? true,
        ),
        deferredQuery,
        { clients, properties },
      ),
    [
      sortedRecords,
      statuses,
      getStatus,
      today,
      deferredQuery,
      clients,
      properties,
    ],
  );

  return { documents, hasDocuments: records.length > 0, paging };
};

export default useDocumentList;
