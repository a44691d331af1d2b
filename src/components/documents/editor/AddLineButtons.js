import { StyleSheet } from 'react-native';
import { createCustomLine } from '../../../../backend/domain/lineBuilding';
import {
  createOffer,
  isOfferComplete,
} from '../../../../backend/domain/serviceOffers';
import useDisclosure from '../../../hooks/useDisclosure';
import useToast from '../../../hooks/useToast';
import Button from '../../Button';
import Row from '../../Row';
import PriceListSheet from '../services/PriceListSheet';

/** Prices a price list entry for the shapes with its label, if they can measure it. */
const createDefaultOffer = (entry, measurements) => {
  const offer = createOffer(
    entry,
    measurements.filter(({ label }) => label === entry.label),
  );
  return offer.isPackage && !isOfferComplete(offer)
    ? createOffer(entry, [])
    : offer;
};

/** Without `onAddMeasurement` the first button adds a custom item. */
const AddLineButtons = ({
  measurements,
  onAddMeasurement,
  onAddLines,
  onEditLine,
}) => {
  const showToast = useToast();
  const priceListSheet = useDisclosure();
  const editCustomLine = description =>
    onEditLine(createCustomLine({ description }));

  const selectEntry = entry => {
    const { isPackage, lines } = createDefaultOffer(entry, measurements);
    if (!isPackage) {
      onEditLine(lines[0]);
      return;
    }
    const isMeasured = lines.some(line => line.measurementIds.length > 0);
    showToast(
      isMeasured ? 'Package added' : 'Package added. Check its quantities.',
    );
    onAddLines(lines);
  };

  const buttonProps = {
    isWide: true,
    icon: 'plus',
    variant: 'surface',
    size: 'small',
    style: styles.button,
  };
  return (
    <>
      <Row isWrapping>
        {onAddMeasurement ? (
          <Button
            label="Measurement"
            onPress={onAddMeasurement}
            {...buttonProps}
          />
        ) : (
          <Button
            label="Custom item"
            onPress={() => editCustomLine('')}
            {...buttonProps}
          />
        )}
        <Button
          label="Price list"
          onPress={priceListSheet.open}
          {...buttonProps}
        />
      </Row>
      <PriceListSheet
        isVisible={priceListSheet.isOpen}
        onSelect={selectEntry}
        onSelectCustom={editCustomLine}
        onClose={priceListSheet.close}
      />
    </>
  );
};

const styles = StyleSheet.create({ button: { minWidth: '45%' } });

export default AddLineButtons;
