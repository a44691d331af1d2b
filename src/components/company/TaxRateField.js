import NumberField from '../forms/NumberField';

const TaxRateField = fieldProps => (
  <NumberField name="taxRatePct" label="Tax rate" suffix="%" {...fieldProps} />
);

export default TaxRateField;
