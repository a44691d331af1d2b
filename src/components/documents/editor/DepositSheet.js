import { formatMoney } from '../../../../backend/domain/formatting';
import { calculateTotals } from '../../../../backend/domain/pricing';
import { proposalSchema } from '../../../../backend/domain/pricingSchemas';
import ChipGroup from '../../ChipGroup';
import NumberField from '../../forms/NumberField';
import DraftFormSheet from '../DraftFormSheet';

const DEPOSIT_OPTIONS = [
  { value: 0, label: 'None' },
  { value: 10, label: '10%' },
  { value: 25, label: '25%' },
  { value: 50, label: '50%' },
];

const depositSchema = proposalSchema.pick(['depositPct']);

const DepositSheet = ({ draft, ...sheetProps }) => {
  const formatSubmitLabel = ({ depositPct }) =>
    depositPct > 0 && depositSchema.isValidSync({ depositPct })
      ? `Done · ${formatMoney(calculateTotals({ ...draft, depositPct }).depositAmount, draft.currency)}`
      : 'Done';

  return (
    <DraftFormSheet
      title="Deposit"
      draft={draft}
      initialValues={{ depositPct: draft.depositPct || null }}
      schema={depositSchema}
      submitLabel={formatSubmitLabel}
      {...sheetProps}
    >
      {({ values, setFieldValue }) => (
        <>
          <ChipGroup
            label="Common deposits"
            options={DEPOSIT_OPTIONS}
            value={values.depositPct ?? 0}
            onChange={value => setFieldValue('depositPct', value)}
          />
          <NumberField
            name="depositPct"
            label="Percent of the total"
            suffix="%"
            hint="The client is asked to pay it when they accept."
          />
        </>
      )}
    </DraftFormSheet>
  );
};

export default DepositSheet;
