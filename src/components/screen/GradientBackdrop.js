import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, radii } from '../../constants/theme';

/** Fills its parent with the header gradient. */
const GradientBackdrop = ({ isVertical = false, style }) => {
  const gradientId = useId();
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.backdrop, style]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={isVertical ? 0 : 0.7}
            y2={isVertical ? 1 : 1.15}
          >
            <Stop offset="0" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.primaryDark} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
};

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
