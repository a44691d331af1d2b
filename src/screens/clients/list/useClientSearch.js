import { useMemo, useState } from 'react';
import { useRecords } from '../../../store';
import { buildClientDirectory, searchClientDirectory } from './clientDirectory';

const useClientSearch = () => {
  const clients = useRecords('clients');
  const properties = useRecords('properties');
  const [query, setQuery] = useState('');

  const directory = useMemo(
    () => buildClientDirectory(clients, properties),
    [clients, properties],
  );
  const entries = useMemo(
    () => searchClientDirectory(directory, query),
    [directory, query],
  );

  // A query with a digit is an address or a phone number.
  const unmatchedName =
    entries.length === 0 && !/\d/.test(query) ? query.trim() : '';

  return {
    query,
    setQuery,
    entries,
    unmatchedName,
    hasClients: directory.length > 0,
  };
};

export default useClientSearch;
