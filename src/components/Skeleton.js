import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {
  colors,
  durations,
  opacities,
  radii,
  spacing,
} from '../constants/theme';

const Skeleton = ({
  width = '100%',
  height = spacing.lg,
  radius = radii.sm,
}) => {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(opacities.disabled, { duration: durations.pulse }),
        -1,
        true,
      ),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        styles.block,
        { width, height, borderRadius: radius },
        pulseStyle,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  block: { backgroundColor: colors.disabled },
});

export default Skeleton;
