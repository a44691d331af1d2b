import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { isPackage } from '../../../../backend/domain/serviceOffers';
import { useCompany } from '../../../store';
import AppText from '../../AppText';
import Button from '../../Button';
import SearchField from '../../SearchField';
import Stack from '../../Stack';
import SheetFrame from '../../sheets/SheetFrame';
import SheetPortal from '../../sheets/SheetPortal';
import { describeEntry } from './priceListText';
import { searchEntries } from './searchEntries';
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

// `query` is held inside the portal. From outside it would reach the input one
// render late, and the native input would revert each keystroke meanwhile.
const OpenPriceListSheet = ({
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

  const closeAndSelect = (selectValue, value) => {
    onClose();
    selectValue(value);
  };

  return (
    <SheetFrame
      title="Price list"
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
    </SheetFrame>
  );
};

/** Picks a price item or package. `onSelectCustom` receives the search text as a description. */
const PriceListSheet = ({ isVisible, ...sheetProps }) => (
  <SheetPortal isVisible={isVisible}>
    <OpenPriceListSheet {...sheetProps} />
  </SheetPortal>
);

export default PriceListSheet;
