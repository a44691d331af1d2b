import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../../components';
import {
  colors,
  fontScaleLimits,
  radii,
  sizes,
  spacing,
} from '../../../constants/theme';

const PLOT_HEIGHT = sizes.touchTarget;

/** `fraction` is the bar's height, from 0 to 1. */
const MonthBar = ({ name, label, fraction, isSelected, onPress }) => (
  <Touchable
    role="radio"
    aria-checked={isSelected}
    label={label}
    onPress={onPress}
    style={styles.column}
  >
    <View style={styles.plot}>
      <View
        style={[
          styles.bar,
          isSelected && styles.selectedBar,
          { height: PLOT_HEIGHT * fraction },
        ]}
      />
    </View>
    <AppText
      variant={isSelected ? 'captionStrong' : 'caption'}
      color={isSelected ? 'text' : 'textSecondary'}
      align="center"
      maxFontSizeMultiplier={fontScaleLimits.chrome}
    >
      {name}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: {
    minHeight: spacing.xxs,
    borderRadius: radii.xs,
    backgroundColor: colors.tintStrong,
  },
  selectedBar: { backgroundColor: colors.primary },
});

export default MonthBar;
