import { useCallback, useEffect, useRef } from 'react';
import { Button, EmptyState, FirstSyncGate, List } from '../../../components';
import { useActions } from '../../../store';
import ClientRow from './ClientRow';

/** `search` comes from `useClientSearch`; `emptyState` shows when the company has no clients. */
const ClientList = ({ search, onSelect, onAdd, emptyState }) => {
  const { syncRecords } = useActions();
  const listRef = useRef(null);
  const renderItem = useCallback(
    ({ item }) => <ClientRow entry={item} onSelect={onSelect} />,
    [onSelect],
  );

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [search.query]);

  const noMatchState = (
    <EmptyState
      icon="account-search"
      title="No matching clients"
      message={`Nothing matches “${search.query.trim()}”.`}
    >
      <Button label="Add as a new client" onPress={onAdd} />
      <Button
        label="Show all clients"
        variant="text"
        size="small"
        onPress={() => search.setQuery('')}
      />
    </EmptyState>
  );

  return (
    <List
      ref={listRef}
      variant="grouped"
      data={search.entries}
      renderItem={renderItem}
      onRefresh={syncRecords}
      emptyState={
        search.hasClients ? (
          noMatchState
        ) : (
          <FirstSyncGate variant="grouped">{emptyState}</FirstSyncGate>
        )
      }
    />
  );
};

export default ClientList;
