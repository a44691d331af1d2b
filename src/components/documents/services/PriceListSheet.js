import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { isPackage } from '../../../../backend/domain/serviceOffers';
import { useCompany } from '../../../store';
import AppText from '../../AppText';
import Button from '../../Button';
import SearchField from '../../SearchField';
import Stack from '../../Stack';
import Sheet from '../../sheets/Sheet';
import { describeEntry, searchEntries } from './priceListText';
import ServiceRow from './ServiceRow';
import usePriceListEntries from './usePriceListEntries';

const MAX_RESULT_COUNT = 60;

const getFootnote = (matchCount, query) => {
  if (matchCount === 0) {
    return query
      ? `Nothing in your price list matches “${query}”.`
      : 'Your price list is empty.';
  }
  return matchCount > MAX_RESULT_COUNT ? 'Search to find the rest.' : '';
};

/** Picks a price item or package. `onSelectCustom` receives the search text as a description. */
const PriceListSheet = ({
  isVisible,
  hasPackages = true,
  onSelect,
  onSelectCustom,
  onClose,
}) => {
  const { currency } = useCompany();
  const { height } = useWindowDimensions();
  const entries = usePriceListEntries();
  const [query, setQuery] = useState('');
  const matches = searchEntries(entries, query).filter(
    entry => hasPackages || !isPackage(entry),
  );

  useEffect(() => setQuery(''), [isVisible]);

  const closeAndSelect = (selectValue, value) => {
    onClose();
    selectValue(value);
  };

  return (
    <Sheet
      title="Price list"
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <Button
          isWide
          label="Custom item"
          icon="pencil-plus-outline"
          variant="tonal"
          onPress={() => closeAndSelect(onSelectCustom, query.trim())}
        />
      }
    >
      <SearchField
        placeholder="Search services"
        value={query}
        onChangeText={setQuery}
      />
      {/* A minimum height keeps the search field still while the results shrink. */}
      <Stack style={{ minHeight: height }}>
        <View>
          {matches.slice(0, MAX_RESULT_COUNT).map(entry => (
            <ServiceRow
              key={entry.id}
              title={entry.name}
              subtitle={describeEntry(entry, currency)}
              onPress={() => closeAndSelect(onSelect, entry)}
            />
          ))}
        </View>
        <AppText color="textSecondary" align="center">
          {getFootnote(matches.length, query.trim())}
        </AppText>
      </Stack>
    </Sheet>
  );
};

export default PriceListSheet;
