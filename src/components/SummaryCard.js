import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import AppText from './AppText';
import Card from './Card';

const MAX_LARGE_VALUE_LENGTH = 8;

const SummaryCard = ({
  label,
  value,
  caption,
  valueColor = 'text',
  onPress,
}) => (
  <Card onPress={onPress} style={styles.card}>
    <AppText variant="overline" color="textSecondary">
      {label}
    </AppText>
    <AppText
      variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'heading' : 'amount'}
      color={valueColor}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {value}
    </AppText>
    <AppText variant="caption" color="textSecondary">
      {caption}
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: spacing.xxs,
    justifyContent: 'space-between',
    paddingRight: spacing.sm,
  },
});

export default SummaryCard;
