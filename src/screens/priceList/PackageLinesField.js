import { useState } from 'react';
import { formatLinePricing } from '../../../backend/domain/lineItems';
import { createCustomLine } from '../../../backend/domain/lineBuilding';
import {
  createPackageLine,
  isMeasuredPackageLine,
} from '../../../backend/domain/packages';
import { Button, Card, FieldFrame, ListRow } from '../../components';
import { findPackageLineErrors } from '../../components/documents/lineSheet/lineForm';
import LineSheet from '../../components/documents/lineSheet/LineSheet';
import PriceListSheet from '../../components/documents/services/PriceListSheet';
import { formatServiceRate } from '../../components/documents/services/priceListText';
import useFormField from '../../components/forms/useFormField';
import useDisclosure from '../../hooks/useDisclosure';
import { usePlatform } from '../../platform/PlatformContext';
import { useCompany } from '../../store';

const describeLine = (line, currency) =>
  isMeasuredPackageLine(line)
    ? `Measured · ${formatServiceRate(line, currency)}`
    : formatLinePricing(line, currency);

/** The `items` of a package form. */
const PackageLinesField = () => {
  const { currency } = useCompany();
  const { createId } = usePlatform();
  const { value: items, setValue, error, frameRef } = useFormField('items');
  const priceListSheet = useDisclosure();
  const [editedLine, setEditedLine] = useState(null);

  const saveLine = line =>
    setValue(
      line.id
        ? items.map(item => (item.id === line.id ? line : item))
        : [...items, { ...line, id: createId() }],
    );

  const addService = priceItem => {
    const line = createPackageLine(priceItem);
    if (findPackageLineErrors(line).length > 0) {
      setEditedLine(line);
    } else {
      saveLine(line);
    }
  };

  return (
    <FieldFrame ref={frameRef} error={error}>
      <Card variant="rows">
        {items.map(line => (
          <ListRow
            key={line.id}
            title={line.description}
            subtitle={describeLine(line, currency)}
            hasChevron
            onPress={() => setEditedLine(line)}
          />
        ))}
        <Button
          label="Add item"
          icon="plus"
          variant="text"
          onPress={priceListSheet.open}
        />
      </Card>
      <PriceListSheet
        isVisible={priceListSheet.isOpen}
        hasPackages={false}
        onSelect={addService}
        onSelectCustom={description =>
          setEditedLine(createCustomLine({ description }))
        }
        onClose={priceListSheet.close}
      />
      <LineSheet
        type="lineItemTemplates"
        line={editedLine}
        onSave={saveLine}
        onDelete={line => setValue(items.filter(item => item.id !== line.id))}
        onClose={() => setEditedLine(null)}
      />
    </FieldFrame>
  );
};

export default PackageLinesField;
