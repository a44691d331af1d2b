import { calculatePercentage } from '../../../../backend/domain/money';
import {
  findPricingErrors,
  getMaximumDiscount,
} from '../../../../backend/domain/pricing';
import { invoiceSchema } from '../../../../backend/domain/pricingSchemas';
import ChipGroup from '../../ChipGroup';
import NumberField from '../../forms/NumberField';
import FormSheet from '../../sheets/FormSheet';

const SUGGESTED_PERCENTAGES = [0, 5, 10, 15];

const discountSchema = invoiceSchema.pick(['discount']);

const DiscountSheet = ({ draft, onSave, ...sheetProps }) => {
  const calculateDiscount = percentage =>
    calculatePercentage(getMaximumDiscount(draft.items), percentage);

  const validateDiscount = ({ discount }) => {
    const error = findPricingErrors({ ...draft, discount }).find(
      ({ field }) => field === 'discount',
    );
    return error && { discount: error.message };
  };

  return (
    <FormSheet
      title="Discount"
      initialValues={{ discount: draft.discount || null }}
      schema={discountSchema}
      validate={validateDiscount}
      submitLabel="Done"
      onSubmit={values => onSave(values)}
      {...sheetProps}
    >
      {({ values, setFieldValue }) => (
        <>
          <ChipGroup
            label="Percent off"
            options={SUGGESTED_PERCENTAGES.map(value => ({
              value,
              label: value ? `${value}%` : 'None',
            }))}
            value={SUGGESTED_PERCENTAGES.find(
              value => calculateDiscount(value) === (values.discount ?? 0),
            )}
            onChange={value =>
              setFieldValue('discount', calculateDiscount(value))
            }
          />
          <NumberField
            name="discount"
            label="Amount off"
            currency={draft.currency}
            hint="Taken off before tax."
          />
        </>
      )}
    </FormSheet>
  );
};

export default DiscountSheet;
