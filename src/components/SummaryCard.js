import { StyleSheet } from 'react-native';
import { fontScaleLimits, spacing } from '../constants/theme';
import AppText from './AppText';
import Card from './Card';

const SummaryCard = ({
  label,
  value,
  caption,
  valueColor = 'text',
  isCompact = false,
  onPress,
}) => (
  <Card onPress={onPress} style={styles.card}>
    <AppText
      variant="overline"
      color="textSecondary"
      maxFontSizeMultiplier={fontScaleLimits.largeText}
    >
      {label}
    </AppText>
    <AppText
      variant={isCompact ? 'heading' : 'amount'}
      color={valueColor}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {value}
    </AppText>
    <AppText
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={fontScaleLimits.largeText}
    >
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
