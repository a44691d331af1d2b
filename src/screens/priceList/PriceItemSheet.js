import {
  NEW_PRICE_ITEM,
  priceItemSchema,
} from '../../../backend/domain/pricingSchemas';
import { FormSheet, IconButton } from '../../components';
import useToast from '../../hooks/useToast';
import { usePlatform } from '../../platform/PlatformContext';
import { useActions } from '../../store';
import PriceItemFields from './PriceItemFields';
import useEntryDeletion from './useEntryDeletion';

/** Edits `priceItem`, and is closed while that is null. One without an id is new. */
const PriceItemSheet = ({ priceItem, onClose }) => {
  const { saveRecordOnline } = useActions();
  const { createId } = usePlatform();
  const showToast = useToast();
  const deleteEntry = useEntryDeletion('priceItems', onClose);
  const storedItem = priceItem?.id ? priceItem : undefined;

  // An unmeasured visit costs the minimum charge.
  const savePriceItem = async values => {
    const unitPrice = values.visitPricing?.minimumCharge ?? values.unitPrice;
    await saveRecordOnline(
      'priceItems',
      { ...values, unitPrice },
      { base: storedItem },
    );
    showToast(`${values.name} saved`);
  };

  return (
    <FormSheet
      title={storedItem ? 'Edit service' : 'New service'}
      isVisible={Boolean(priceItem)}
      onClose={onClose}
      headerAction={
        storedItem && (
          <IconButton
            icon="trash-can-outline"
            label="Delete service"
            variant="danger"
            onPress={() => deleteEntry(storedItem)}
          />
        )
      }
      initialValues={{ ...NEW_PRICE_ITEM, id: createId(), ...priceItem }}
      schema={priceItemSchema}
      needsConnection
      onSubmit={savePriceItem}
    >
      <PriceItemFields isNew={!storedItem} />
    </FormSheet>
  );
};

export default PriceItemSheet;
