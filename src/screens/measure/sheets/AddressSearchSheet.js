import { useState } from 'react';
import {
  Notice,
  PlaceSuggestions,
  SearchField,
  Sheet,
} from '../../../components';

const LOCATION_MESSAGES = {
  denied: 'Location is off for Yardmark. Search by address instead.',
  unavailable: 'Your location couldn’t be found. Search by address instead.',
};

const AddressSearch = ({ initialQuery, near, onSelect }) => {
  const [query, setQuery] = useState(initialQuery);
  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder="Street address"
        autoFocus
      />
      <PlaceSuggestions
        query={query}
        near={near}
        onSelect={onSelect}
        fallbackHint="You can move the map by hand."
      />
    </>
  );
};

const AddressSearchSheet = ({ property: { address, lat, lng }, locator }) => {
  const locationMessage = LOCATION_MESSAGES[locator.search?.locationStatus];
  return (
    <Sheet
      isVisible={locator.search !== null}
      onClose={locator.closeSearch}
      title="Search by address"
    >
      {Boolean(locationMessage) && (
        <Notice icon="crosshairs-off" message={locationMessage} />
      )}
      <AddressSearch
        initialQuery={locator.isLocating ? address : ''}
        near={Number.isFinite(lat) ? { lat, lng } : undefined}
        onSelect={locator.selectPlace}
      />
    </Sheet>
  );
};

export default AddressSearchSheet;
