import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** A label and its value. With `onPress` the value reads as a link. */
const AmountRow = ({ label, value, isTotal = false, onPress }) => {
  const Container = onPress ? Touchable : View;
  const variant = isTotal ? 'rowTitle' : 'body';
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      style={[styles.row, onPress && styles.editable]}
    >
      <AppText
        variant={variant}
        isBold={isTotal}
        color={isTotal ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={variant}
        isBold={isTotal || Boolean(onPress)}
        color={onPress ? 'primary' : 'text'}
      >
        {value}
      </AppText>
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  editable: { minHeight: sizes.touchTarget },
  label: { flex: 1 },
});

export default AmountRow;
