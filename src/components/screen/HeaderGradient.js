import { memo, useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../constants/theme';

const HeaderGradient = ({ isVertical }) => {
  const gradientId = useId();
  return (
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
  );
};

export default memo(HeaderGradient);
