import { useFormikContext } from 'formik';
import { useState } from 'react';
import { Button } from '../../../components';
import useConfirmation from '../../../hooks/useConfirmation';
import { usePlatform } from '../../../platform/PlatformContext';
import { useRecords } from '../../../store';
import { splitAddress } from '../../../utils/text';
import { createPropertyRow, isUnusedRow } from './clientFormValues';
import PropertyAddressField from './PropertyAddressField';

const PropertyFields = ({ requiredPropertyId, initialFocusId }) => {
  const { createId } = usePlatform();
  const { values, setFieldValue } = useFormikContext();
  const requestConfirmation = useConfirmation();
  const [focusId, setFocusId] = useState(initialFocusId);
  const serviceArea = useRecords('properties').find(
    property => property.lat !== null,
  );
  const rows = values.properties;

  const addRow = () => {
    const row = createPropertyRow(createId());
    setFocusId(row.id);
    setFieldValue('properties', [...rows, row]);
  };

  const confirmRemoval = row =>
    requestConfirmation({
      title: `Remove ${splitAddress(row.address).street || 'this property'}?`,
      message: 'When you save, the property and its measurements are deleted.',
      confirmLabel: 'Remove property',
    });

  const removeRow = async row => {
    if (!row.isSaved || (await confirmRemoval(row))) {
      setFieldValue(
        'properties',
        rows.filter(other => other !== row),
      );
    }
  };

  const isRemovable = row =>
    row.id !== requiredPropertyId && (row.isSaved || rows.length > 1);

  return (
    <>
      {rows.map((row, index) => (
        <PropertyAddressField
          key={row.id}
          index={index}
          label={
            index === 0 ? 'Property address' : `Property ${index + 1} address`
          }
          near={serviceArea}
          autoFocus={row.id === focusId}
          onRemove={isRemovable(row) ? () => removeRow(row) : undefined}
        />
      ))}
      {!rows.some(isUnusedRow) && (
        <Button
          label="Add another property"
          icon="plus"
          variant="tonal"
          size="small"
          onPress={addRow}
        />
      )}
    </>
  );
};

export default PropertyFields;
