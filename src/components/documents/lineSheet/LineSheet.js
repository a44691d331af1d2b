import { formatMoney } from '../../../../backend/domain/formatting';
import { lineItemSchema } from '../../../../backend/domain/pricingSchemas';
import { useCompany } from '../../../store';
import IconButton from '../../IconButton';
import Row from '../../Row';
import FormSheet from '../../sheets/FormSheet';
import LineFields from './LineFields';
import { findQuantityErrors, priceFormValues } from './lineForm';

const NO_MEASUREMENTS = [];

/**
 * Edits `line`, and is closed while that is null. A line without an id is new.
 * `type` is the record type that holds it.
 */
const LineSheet = ({
  type,
  line,
  measurements = NO_MEASUREMENTS,
  onSave,
  onDuplicate,
  onDelete,
  onClose,
}) => {
  const { currency } = useCompany();
  const isNew = !line?.id;

  const formatSubmitLabel = values => {
    const action = isNew ? 'Add' : 'Done';
    const lineTotal =
      type !== 'lineItemTemplates' &&
      priceFormValues(values, measurements)?.lineTotal;
    return lineTotal
      ? `${action} · ${formatMoney(lineTotal, currency)}`
      : action;
  };

  const closeAndRun = action => {
    onClose();
    action(line);
  };

  const renderActions = form => (
    <Row gap={0}>
      {Boolean(onDuplicate) && (
        <IconButton
          icon="content-copy"
          label="Duplicate item"
          isDisabled={form.dirty}
          onPress={() => closeAndRun(onDuplicate)}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        label="Delete item"
        variant="danger"
        onPress={() => closeAndRun(onDelete)}
      />
    </Row>
  );

  return (
    <FormSheet
      title={isNew ? 'New item' : 'Edit item'}
      isVisible={Boolean(line)}
      onClose={onClose}
      headerAction={isNew ? null : renderActions}
      initialValues={line}
      schema={lineItemSchema}
      validate={values => findQuantityErrors(type, values, measurements)}
      submitLabel={formatSubmitLabel}
      onSubmit={values => onSave(priceFormValues(values, measurements))}
    >
      <LineFields type={type} measurements={measurements} currency={currency} />
    </FormSheet>
  );
};

export default LineSheet;
