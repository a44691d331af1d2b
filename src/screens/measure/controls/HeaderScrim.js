import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../../constants/theme';

/** Darkens the top of the map, so that the status bar and the title read over any imagery. */
const HeaderScrim = ({ height }) => {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.scrim, { height }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset="0" stopColor={colors.scrim} stopOpacity={0.75} />
            <Stop offset="0.6" stopColor={colors.scrim} stopOpacity={0.45} />
            <Stop offset="1" stopColor={colors.scrim} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});

export default HeaderScrim;
