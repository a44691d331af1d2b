import { useMemo } from 'react';
import { usePaging, useRecords, useToday } from '../../../store';
import { createDocumentSearch, sortNewestFirst } from './documentSearch';

/** Returns the documents that match, newest first, and pages older ones in from the server. */
const useDocumentList = (type, { statuses, isSearching, query, getStatus }) => {
  const records = useRecords(type);
  const clients = useRecords('clients');
  const properties = useRecords('properties');
  const today = useToday();
  const paging = usePaging(type, { status: statuses, q: query });

  const sortedRecords = useMemo(() => sortNewestFirst(records), [records]);
  const candidates = useMemo(
    () =>
      sortedRecords.filter(
        record => statuses?.includes(getStatus(record, today)) ?? true,
      ),
    [sortedRecords, statuses, getStatus, today],
  );
  const search = useMemo(
    () =>
      isSearching
        ? createDocumentSearch(candidates, { clients, properties })
        : null,
    [isSearching, candidates, clients, properties],
  );
  const documents = useMemo(
    () => search?.findItems(query) ?? candidates,
    [search, query, candidates],
  );

  return { documents, hasDocuments: records.length > 0, paging };
};

export default useDocumentList;
