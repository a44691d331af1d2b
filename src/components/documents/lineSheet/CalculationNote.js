import { StyleSheet } from 'react-native';
import { findLineErrors } from '../../../../backend/domain/lineItems';
import { describeQuantity } from '../../../../backend/domain/quantities';
import { describeVisitPrice } from '../../../../backend/domain/visitPricing';
import { colors, radii, spacing } from '../../../constants/theme';
import AppText from '../../AppText';

const describeLine = (line, currency) => {
  if (!line?.measuredValue || findLineErrors(line).length > 0) {
    return null;
  }
  if (line.unit === 'visit') {
    return line.visitPricing && describeVisitPrice(line, currency);
  }
  return describeQuantity(line);
};

/** The arithmetic of a linked line in words. `line` is null while the form is invalid. */
const CalculationNote = ({ line, currency }) => {
  const description = describeLine(line, currency);
  return (
    description && (
      <AppText
        accessibilityLiveRegion="polite"
        color="primaryText"
        style={styles.note}
      >
        {description.calculation}{' '}
        <AppText isBold color="primaryText">
          {description.result}
        </AppText>
      </AppText>
    )
  );
};

const styles = StyleSheet.create({
  note: {
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.tint,
  },
});

export default CalculationNote;
