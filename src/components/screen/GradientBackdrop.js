import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors, radii } from '../../constants/theme';
import GradientFill from '../GradientFill';

const STOPS = [
  { offset: 0, stopColor: colors.primary },
  { offset: 1, stopColor: colors.primaryDark },
];

/** Fills its parent with the header gradient. */
const GradientBackdrop = ({ isVertical = false, style }) => (
  <Animated.View
    aria-hidden
    style={[StyleSheet.absoluteFill, styles.backdrop, style]}
  >
    <GradientFill
      stops={STOPS}
      endX={isVertical ? 0 : 0.7}
      endY={isVertical ? 1 : 1.15}
    />
  </Animated.View>
);

const styles = StyleSheet.create({
  backdrop: {
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.primary,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
});

export default GradientBackdrop;
