import { memo, useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/**
 * Fills its parent with a gradient from the top left corner to `endX`, `endY`,
 * which are fractions of its size. `stops` are the props of each SVG Stop.
 */
const GradientFill = ({ stops, endX = 0, endY = 1 }) => {
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 1 1"
      preserveAspectRatio="none"
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={endX} y2={endY}>
          {stops.map(stop => (
            <Stop key={stop.offset} {...stop} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="1" height="1" fill={`url(#${gradientId})`} />
    </Svg>
  );
};

export default memo(GradientFill);
