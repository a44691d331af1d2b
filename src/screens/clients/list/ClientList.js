import { useCallback } from 'react';
import {
  Button,
  EmptyState,
  FirstSyncGate,
  List,
  SkeletonRows,
} from '../../../components';
import { useActions, useIsLoadingRecords } from '../../../store';
import ClientRow from './ClientRow';

/** `search` comes from `useClientSearch`; `emptyState` shows when the company has no clients. */
const ClientList = ({ search, onSelect, onAdd, emptyState }) => {
  const { syncRecords } = useActions();
  const isLoadingRecords = useIsLoadingRecords();
  const renderItem = useCallback(
    ({ item }) => <ClientRow entry={item} onSelect={onSelect} />,
    [onSelect],
  );

  // A property that is not read yet may still match.
  const noMatchState = isLoadingRecords ? (
    <SkeletonRows />
  ) : (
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
      query={search.query}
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
