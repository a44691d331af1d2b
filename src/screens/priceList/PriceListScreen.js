import { useMemo, useState } from 'react';
import { formatCount } from '../../../backend/domain/formatting';
import { isPackage } from '../../../backend/domain/serviceOffers';
import {
  Button,
  EmptyState,
  FirstSyncGate,
  List,
  Screen,
  SearchField,
} from '../../components';
import { searchEntries } from '../../components/documents/services/searchEntries';
import { useActions, useIsOwner, useRecords } from '../../store';
import OwnerOnlyNotice from '../settings/OwnerOnlyNotice';
import PriceItemSheet from './PriceItemSheet';
import PriceListRow from './PriceListRow';
import { buildPriceListRows } from './priceListRows';

const PriceListScreen = ({ navigation }) => {
  const isOwner = useIsOwner();
  const { syncRecords } = useActions();
  const priceItems = useRecords('priceItems');
  const templates = useRecords('lineItemTemplates');
  const [editedItem, setEditedItem] = useState(null);
  const [query, setQuery] = useState('');
  const searchText = query.trim();
  const rows = useMemo(
    () =>
      buildPriceListRows(
        searchEntries([...templates, ...priceItems], searchText),
      ),
    [templates, priceItems, searchText],
  );

  const openPackage = templateId =>
    navigation.navigate('PackageEditor', { templateId });
  const editEntry = entry =>
    isPackage(entry) ? openPackage(entry.id) : setEditedItem(entry);

  const emptyState = searchText ? (
    <EmptyState
      icon="tag-search"
      title="No matching services"
      message={`Nothing matches “${searchText}”.`}
    />
  ) : (
    <FirstSyncGate variant="grouped">
      <EmptyState
        icon="tag"
        title="No services yet"
        message="A service needs only a name, a unit and a price."
      />
    </FirstSyncGate>
  );

  return (
    <Screen
      title="Price list"
      subtitle={formatCount(priceItems.length, 'service')}
      isScrollable={false}
      headerContent={
        <SearchField
          placeholder="Search services and packages"
          value={query}
          onChangeText={setQuery}
        />
      }
      footer={
        isOwner && (
          <>
            <Button
              label="Add package"
              variant="tonal"
              onPress={() => openPackage()}
            />
            <Button
              isWide
              label="Add service"
              onPress={() =>
                setEditedItem({ name: rows.length === 0 ? searchText : '' })
              }
            />
          </>
        )
      }
    >
      <List
        key={searchText}
        variant="grouped"
        data={rows}
        renderItem={({ item }) => (
          <PriceListRow row={item} onSelect={isOwner ? editEntry : undefined} />
        )}
        header={!isOwner && <OwnerOnlyNotice subject="the price list" />}
        emptyState={emptyState}
        onRefresh={syncRecords}
      />
      <PriceItemSheet
        priceItem={editedItem}
        onClose={() => setEditedItem(null)}
      />
    </Screen>
  );
};

export default PriceListScreen;
