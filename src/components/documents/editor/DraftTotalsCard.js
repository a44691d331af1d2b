import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../../backend/domain/formatting';
import { findPricingErrors } from '../../../../backend/domain/pricing';
import { spacing } from '../../../constants/theme';
import useDisclosure from '../../../hooks/useDisclosure';
import { useToday } from '../../../store';
import Card from '../../Card';
import Notice from '../../Notice';
import AmountRow from '../AmountRow';
import DateRow from '../DateRow';
import { DOCUMENT_TYPES } from '../documentTypes';
import {
  formatDepositLabel,
  formatDiscount,
  formatTaxLabel,
} from '../totalLabels';
import DepositSheet from './DepositSheet';
import DiscountSheet from './DiscountSheet';

const DraftTotalsCard = ({ editor: { type, draft, client, saveDraft } }) => {
  const { dateField, dateLabel } = DOCUMENT_TYPES[type];
  const today = useToday();
  const discountSheet = useDisclosure();
  const depositSheet = useDisclosure();
  const formatAmount = field => formatMoney(draft[field], draft.currency);
  const discountError = findPricingErrors(draft).find(
    ({ field }) => field === 'discount',
  );

  return (
    <>
      {discountError && (
        <Notice
          variant="warning"
          message={discountError.message}
          actionLabel="Change"
          onAction={discountSheet.open}
        />
      )}
      <Card variant="rows">
        <View style={styles.totals}>
          <AmountRow label="Items" value={formatAmount('itemsTotal')} />
          <View style={styles.discount}>
            <AmountRow
              label="Discount"
              value={draft.discount > 0 ? formatDiscount(draft) : 'Add'}
              onPress={discountSheet.open}
            />
          </View>
          <AmountRow label="Subtotal" value={formatAmount('subtotal')} />
          <AmountRow
            label={
              client?.isTaxExempt
                ? 'Tax (client is exempt)'
                : formatTaxLabel(draft)
            }
            value={formatAmount('tax')}
          />
        </View>
        {type === 'proposals' && (
          <AmountRow
            label={formatDepositLabel(draft)}
            value={draft.depositPct > 0 ? formatAmount('depositAmount') : 'Add'}
            onPress={depositSheet.open}
          />
        )}
        <DateRow
          label={dateLabel}
          date={draft[dateField]}
          minimumDate={today}
          onChange={date => saveDraft({ [dateField]: date })}
        />
      </Card>
      <DiscountSheet
        draft={draft}
        isVisible={discountSheet.isOpen}
        onSave={saveDraft}
        onClose={discountSheet.close}
      />
      <DepositSheet
        draft={draft}
        isVisible={depositSheet.isOpen}
        onSave={saveDraft}
        onClose={depositSheet.close}
      />
    </>
  );
};

const styles = StyleSheet.create({
  totals: { paddingVertical: spacing.md },
  // The touch target overlaps the read-only rows beside it, so the rows stay evenly spaced.
  discount: { marginVertical: -spacing.sm, zIndex: 1 },
});

export default DraftTotalsCard;
