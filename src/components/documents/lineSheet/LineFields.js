import { useFormikContext } from 'formik';
import { View } from 'react-native';
import {
  getNaturalUnit,
  linkLine,
} from '../../../../backend/domain/lineBuilding';
import {
  isMeasuredPackageLine,
  setPackageLineMeasured,
} from '../../../../backend/domain/packages';
import Notice from '../../Notice';
import NumberField from '../../forms/NumberField';
import SwitchField from '../../forms/SwitchField';
import SwitchRow from '../../forms/SwitchRow';
import TextField from '../../forms/TextField';
import CalculationNote from './CalculationNote';
import FieldRow from './FieldRow';
import { priceFormValues } from './lineForm';
import QuantityRuleFields from './QuantityRuleFields';
import ShapeLinkField from './ShapeLinkField';
import UnitCostField from './UnitCostField';
import UnitField from './UnitField';
import useDerivedValues from './useDerivedValues';
import VisitRateFields from './VisitRateFields';

const MAX_SINGLE_LINE_LENGTH = 32;

/** `type` is the record type that holds the line. */
const LineFields = ({ type, measurements, currency }) => {
  const { values, errors, initialValues, setValues } = useFormikContext();
  const pricedLine = priceFormValues(values, measurements);
  useDerivedValues(pricedLine);

  const linkedShapes = measurements.filter(({ id }) =>
    values.measurementIds.includes(id),
  );
  const isInPackage = type === 'lineItemTemplates';
  const isMeasured = isInPackage
    ? isMeasuredPackageLine(values)
    : linkedShapes.length > 0;
  const isVisit = values.unit === 'visit';
  const hasDerivedPrice = isMeasured && Boolean(values.visitPricing);

  // An invalid field stays visible, because it blocks the submit.
  const hasRateFields = (isMeasured && isVisit) || Boolean(errors.visitPricing);
  const hasRuleFields =
    (isMeasured && !isVisit) || Boolean(errors.quantityRule);

  const linkShapes = shapes => {
    const hasDefaultUnit =
      values.unit === 'each' && !values.quantityRule && !values.priceItemId;
    const unit = hasDefaultUnit ? getNaturalUnit(shapes) : values.unit;
    setValues(linkLine({ ...values, unit }, shapes));
  };

  return (
    <>
      {values.hasDeletedShapes && !isMeasured && (
        <Notice
          variant="warning"
          message="The shapes for this item were deleted. Check the quantity, or choose other shapes."
        />
      )}
      <TextField
        name="description"
        label="Description"
        autoFocus={!initialValues.description}
        multiline={initialValues.description.length > MAX_SINGLE_LINE_LENGTH}
      />
      {measurements.length > 0 && (
        <ShapeLinkField measurements={measurements} onChange={linkShapes} />
      )}
      {isInPackage && (
        <SwitchRow
          label="Measure from the shapes"
          hint="Turn off for a fixed quantity, such as a delivery."
          value={isMeasured}
          onChange={isOn => setValues(setPackageLineMeasured(values, isOn))}
        />
      )}
      {hasRateFields && <VisitRateFields currency={currency} />}
      {hasRuleFields && <QuantityRuleFields />}
      <CalculationNote line={pricedLine} currency={currency} />
      <FieldRow>
        <NumberField
          name="qty"
          label={isVisit ? 'Visits' : 'Quantity'}
          // Always an icon: when the input resizes, Android selects its text again.
          icon={
            linkedShapes.length > 0 && !isVisit
              ? 'link-variant'
              : 'pencil-outline'
          }
          onChange={qty =>
            !isVisit && setValues({ ...values, qty, measurementIds: [] })
          }
        />
        <UnitField shapes={linkedShapes} />
      </FieldRow>
      <FieldRow>
        {!hasDerivedPrice && (
          <NumberField
            name="unitPrice"
            label="Unit price"
            currency={currency}
            onChange={unitPrice =>
              setValues({ ...values, unitPrice, visitPricing: null })
            }
          />
        )}
        <NumberField
          name="markupPct"
          label="Markup"
          suffix="%"
          placeholder="0"
        />
      </FieldRow>
      <View>
        <SwitchField name="isTaxable" label="Taxable" />
        {type !== 'invoices' && (
          <SwitchField
            name="isOptional"
            label="Let the client choose"
            hint={
              values.isOptional
                ? 'Left out of the total unless the client adds it.'
                : undefined
            }
          />
        )}
      </View>
      <UnitCostField currency={currency} />
    </>
  );
};

export default LineFields;
