import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../../backend/domain/formatting';
import { calculateMargin } from '../../../../backend/domain/pricing';
import AppText from '../../AppText';

const MAX_LARGE_TOTAL_LENGTH = 11;

const formatMargin = ({ marginPct, isPartial }) =>
  `${marginPct}% margin${isPartial ? ' (partial)' : ''}`;

/** The running total for a screen's footer, with the margin that only staff see. */
const DraftTotal = ({ draft }) => {
  const margin = calculateMargin(draft);
  const label = margin ? `Total · ${formatMargin(margin)}` : 'Total';
  const total = formatMoney(draft.total, draft.currency);

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${total}`}
      aria-live="polite"
      style={styles.total}
    >
      <AppText
        variant="caption"
        color={margin?.profit < 0 ? 'error' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
      <AppText
        variant={total.length > MAX_LARGE_TOTAL_LENGTH ? 'heading' : 'amount'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {total}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  total: { width: '52%' },
});

export default DraftTotal;
