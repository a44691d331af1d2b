import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

/** `fraction` runs from 0 to 1. */
const ProgressBar = ({ fraction, label }) => {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.disabled },
  fill: {
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});

export default ProgressBar;
