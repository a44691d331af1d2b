import { useDeferredValue, useMemo, useState } from 'react';
import { useRecords } from '../../../store';
import { buildClientDirectory, searchClientDirectory } from './clientDirectory';

const useClientSearch = () => {
  const clients = useRecords('clients');
  const properties = useRecords('properties');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const directory = useMemo(
    () => buildClientDirectory(clients, properties),
    [clients, properties],
  );
  const entries = useMemo(
    () => searchClientDirectory(directory, deferredQuery),
    [directory, deferredQuery],
  );

  return { query, setQuery, entries, hasClients: directory.length > 0 };
};

export default useClientSearch;
