import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {
  colors,
  durations,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../constants/theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

const THUMB_SIZE = spacing.xxl;
const THUMB_TRAVEL = spacing.xl;
const ANIMATION = { duration: durations.toggle };

/** The whole row is the touch target. */
const SwitchRow = ({ label, hint, value, onChange }) => {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, ANIMATION) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <AppText variant="rowTitle">{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  labels: { flex: 1, gap: spacing.xxs },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});

export default SwitchRow;
