import { useMemo, useState } from 'react';
import { useRecords } from '../../../store';
import { buildClientDirectory, createClientSearch } from './clientDirectory';

const useClientSearch = () => {
  const clients = useRecords('clients');
  const properties = useRecords('properties');
  const [query, setQuery] = useState('');

  const directory = useMemo(
    () => buildClientDirectory(clients, properties),
    [clients, properties],
  );
  const search = useMemo(() => createClientSearch(directory), [directory]);
  const entries = useMemo(() => search.findItems(query), [search, query]);

  // A query with a digit is an address or a phone number.
  const unmatchedName =
    entries.length === 0 && !/\d/.test(query) ? query.trim() : '';

  return {
    query,
    setQuery,
    buildIndex: search.buildIndex,
    entries,
    unmatchedName,
    hasClients: directory.length > 0,
  };
};

export default useClientSearch;
