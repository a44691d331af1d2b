import NumberField from '../../forms/NumberField';

const UnitCostField = ({ currency }) => (
  <NumberField
    name="unitCost"
    label="Your unit cost"
    currency={currency}
    placeholder="Optional"
    hint="For your margin. Clients never see it."
  />
);

export default UnitCostField;
