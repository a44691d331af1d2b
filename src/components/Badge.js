import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../constants/theme';
import AppText from './AppText';

const Badge = ({ label, tone = 'neutral', style }) => (
  <View
    style={[styles.badge, { backgroundColor: tones[tone].background }, style]}
  >
    <AppText variant="captionStrong" color={tones[tone].text} numberOfLines={1}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.pill,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
  },
});

export default Badge;
