import { useFormikContext } from 'formik';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton, PlaceSuggestions } from '../../../components';
import BoundTextBox from '../../../components/forms/BoundTextBox';
import useFormField from '../../../components/forms/useFormField';
import { useChildRecords } from '../../../store';
import { splitAddress } from '../../../utils/text';
import { NO_LOCATION } from './clientFormValues';
import MovedPropertyNotice from './MovedPropertyNotice';

const getLocationHint = ({ isSaved, lat }) => {
  if (lat === null) {
    return isSaved
      ? 'Not on the map yet. You can place it when you measure.'
      : undefined;
  }
  return isSaved ? undefined : 'Found on the map.';
};

const PropertyAddressField = ({ index, label, near, autoFocus, onRemove }) => {
  const { values, setFieldValue } = useFormikContext();
  const field = useFormField(`properties[${index}].address`);
  const [isSearching, setIsSearching] = useState(false);
  const [selectedStreet, setSelectedStreet] = useState('');
  const row = values.properties[index];
  const proposals = useChildRecords('proposals', { propertyId: row.id });
  const invoices = useChildRecords('invoices', { propertyId: row.id });
  const hasDocuments = proposals.length + invoices.length > 0;

  const updateRow = changes =>
    setFieldValue(`properties[${index}]`, { ...row, ...changes });

  // Adding a unit number keeps the selected location; another street drops it.
  const changeAddress = address => {
    setIsSearching(true);
    updateRow({
      address,
      ...(address.startsWith(selectedStreet) ? {} : NO_LOCATION),
    });
  };

  const selectPlace = place => {
    setIsSearching(false);
    setSelectedStreet(splitAddress(place.address).street);
    updateRow(place);
    // A saved property stays in view, since it may show MovedPropertyNotice.
    if (!row.isSaved) {
      field.focusNextInput();
    }
  };

  return (
    <BoundTextBox
      field={field}
      label={label}
      value={row.address}
      icon={row.lat === null ? 'map-marker-outline' : 'map-marker-check'}
      placeholder="Start typing an address"
      hint={isSearching ? undefined : getLocationHint(row)}
      autoCapitalize="words"
      autoCorrect={false}
      autoFocus={autoFocus}
      onChangeText={changeAddress}
      trailing={
        onRemove &&
        !hasDocuments && (
          <IconButton
            icon="trash-can-outline"
            label={`Remove property ${index + 1}`}
            onPress={onRemove}
          />
        )
      }
    >
      {isSearching && (
        <View
          onLayout={() =>
            field.inputRef.current?.isFocused() && field.revealField()
          }
        >
          <PlaceSuggestions
            query={row.address}
            near={near}
            fallbackHint={
              row.lat === null
                ? 'Save it as typed, and place it on the map when you measure.'
                : 'Save it as typed to keep the same spot on the map.'
            }
            onSelect={selectPlace}
          />
        </View>
      )}
      <MovedPropertyNotice row={row} onRestored={() => setSelectedStreet('')} />
    </BoundTextBox>
  );
};

export default PropertyAddressField;
