import { useFormikContext } from 'formik';
import { SQUARE_FEET_PER_ACRE } from '../../../../backend/domain/units';
import ChipGroup from '../../ChipGroup';
import FieldFrame from '../../forms/FieldFrame';
import NumberField from '../../forms/NumberField';
import FieldRow from './FieldRow';

const RATE_AREA_OPTIONS = [
  { value: null, label: 'Flat' },
  { value: 1000, label: 'Per 1,000 sq ft' },
  { value: SQUARE_FEET_PER_ACRE, label: 'Per acre' },
];

/** The `visitPricing` of a line or price item whose unit is `visit`. */
const VisitRateFields = ({ currency }) => {
  const { values, setValues } = useFormikContext();
  const { visitPricing } = values;

  // The unit price is hidden while it is derived, so it must be valid.
  const selectRateArea = rateAreaSquareFeet =>
    setValues({
      ...values,
      unitPrice: Math.max(values.unitPrice || 0, 0),
      visitPricing: rateAreaSquareFeet && {
        pricePerRateArea: null,
        minimumCharge: null,
        ...visitPricing,
        rateAreaSquareFeet,
      },
    });

  return (
    <>
      <FieldFrame label="Price of a visit">
        <ChipGroup
          label="Price of a visit"
          options={RATE_AREA_OPTIONS}
          value={visitPricing?.rateAreaSquareFeet ?? null}
          onChange={selectRateArea}
        />
      </FieldFrame>
      {Boolean(visitPricing) && (
        <FieldRow>
          <NumberField
            name="visitPricing.pricePerRateArea"
            label="Rate"
            currency={currency}
          />
          <NumberField
            name="visitPricing.minimumCharge"
            label="Minimum charge"
            currency={currency}
            placeholder="None"
          />
        </FieldRow>
      )}
    </>
  );
};

export default VisitRateFields;
