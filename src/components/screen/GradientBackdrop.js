import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors, radii } from '../../constants/theme';
import HeaderGradient from './HeaderGradient';

/** Fills its parent with the header gradient. */
const GradientBackdrop = ({ isVertical = false, style }) => (
  <Animated.View
    aria-hidden
    style={[StyleSheet.absoluteFill, styles.backdrop, style]}
  >
    <HeaderGradient isVertical={isVertical} />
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
