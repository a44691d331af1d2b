import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import useBackHandler from '../../../hooks/useBackHandler';
import useDisclosure from '../../../hooks/useDisclosure';
import useIsNarrowWindow from '../../../hooks/useIsNarrowWindow';
import { useActions } from '../../../store';
import Button from '../../Button';
import ChipGroup from '../../ChipGroup';
import EmptyState from '../../EmptyState';
import ErrorNotice from '../../ErrorNotice';
import FirstSyncGate from '../../FirstSyncGate';
import IconButton from '../../IconButton';
import List from '../../List';
import SearchField from '../../SearchField';
import Screen from '../../screen/Screen';
import { DOCUMENT_TYPES } from '../documentTypes';
import useDocumentList from './useDocumentList';

const MAX_QUERY_LENGTH = 200;

/** The Jobs or Invoices tab. `filters` are `{ value, label, statuses? }`, and the first shows everything. */
const DocumentListScreen = ({
  type,
  title,
  createLabel,
  onCreate,
  filters,
  getStatus,
  renderSummary,
  onRefreshSummary,
  RowComponent,
  emptyState,
}) => {
  const { syncRecords } = useActions();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrowWindow();
  const search = useDisclosure();
  const [query, setQuery] = useState('');
  const [filterValue, setFilterValue] = useState(filters[0].value);
  const { statuses } = filters.find(({ value }) => value === filterValue);
  const { documents, hasDocuments, paging } = useDocumentList(type, {
    statuses,
    isSearching: search.isOpen,
    query,
    getStatus,
  });
  const renderItem = useCallback(
    ({ item }) => <RowComponent document={item} />,
    [],
  );
  const chipOptions = useMemo(
    () => filters.map(({ value, label }) => ({ value, label })),
    [filters],
  );
  const hasSummary = hasDocuments && !search.isOpen;

  const closeSearch = () => {
    search.close();
    setQuery('');
  };

  const clearFilters = () => {
    closeSearch();
    setFilterValue(filters[0].value);
  };

  useBackHandler(isFocused && search.isOpen, closeSearch);

  const noMatchState = (
    <EmptyState
      icon="text-box-search"
      title={`No matching ${DOCUMENT_TYPES[type].noun}s`}
      message={
        query.trim()
          ? `Nothing here matches “${query.trim()}”.`
          : 'Nothing has this status right now.'
      }
    >
      <Button label="Show all" variant="surface" onPress={clearFilters} />
    </EmptyState>
  );

  return (
    <Screen
      variant="tab"
      title={title}
      isScrollable={false}
      hasOverlap={hasSummary}
      headerActions={
        <>
          {hasDocuments && (
            <IconButton
              variant="header"
              icon={search.isOpen ? 'close' : 'magnify'}
              label={search.isOpen ? 'Close search' : 'Search'}
              onPress={search.isOpen ? closeSearch : search.open}
            />
          )}
          <Button
            label={createLabel}
            icon={isNarrow ? undefined : 'plus'}
            variant="surface"
            size="small"
            onPress={onCreate}
          />
        </>
      }
      headerContent={
        search.isOpen && (
          <SearchField
            autoFocus
            placeholder="Search client, address or number"
            maxLength={MAX_QUERY_LENGTH}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
    >
      <List
        query={query}
        data={documents}
        renderItem={renderItem}
        header={
          hasDocuments && (
            <>
              {hasSummary && renderSummary(setFilterValue)}
              <ChipGroup
                isScrollable
                label="Status"
                options={chipOptions}
                value={filterValue}
                onChange={setFilterValue}
              />
            </>
          )
        }
        footer={
          hasDocuments && (
            <ErrorNotice error={paging.error} onRetry={paging.loadMore} />
          )
        }
        emptyState={
          hasDocuments ? (
            noMatchState
          ) : (
            <FirstSyncGate>{emptyState}</FirstSyncGate>
          )
        }
        isLoadingMore={hasDocuments && paging.isLoadingMore}
        onEndReached={paging.loadMore}
        onRefresh={() => Promise.all([syncRecords(), onRefreshSummary()])}
      />
    </Screen>
  );
};

export default DocumentListScreen;
