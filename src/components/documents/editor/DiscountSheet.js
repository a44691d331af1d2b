import { calculatePercentage } from '../../../../backend/domain/money';
import {
  findPricingErrors,
  getMaximumDiscount,
} from '../../../../backend/domain/pricing';
import { invoiceSchema } from '../../../../backend/domain/pricingSchemas';
import ChipGroup from '../../ChipGroup';
import NumberField from '../../forms/NumberField';
import DraftFormSheet from '../DraftFormSheet';

const SUGGESTED_PERCENTAGES = [0, 5, 10, 15];

const discountSchema = invoiceSchema.pick(['discount']);

const DiscountSheet = ({ draft, ...sheetProps }) => {
  const calculateDiscount = percentage =>
    calculatePercentage(getMaximumDiscount(draft.items), percentage);

  const validateDiscount = ({ discount }) => {
    const error = findPricingErrors({ ...draft, discount }).find(
      ({ field }) => field === 'discount',
    );
    return error && { discount: error.message };
  };

  return (
    <DraftFormSheet
      title="Discount"
      draft={draft}
      initialValues={{ discount: draft.discount || null }}
      schema={discountSchema}
      validate={validateDiscount}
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
    </DraftFormSheet>
  );
};

export default DiscountSheet;
