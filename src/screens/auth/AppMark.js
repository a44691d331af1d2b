import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { getLabelColor } from '../../../backend/domain/labels';
import { colors, radii } from '../../constants/theme';

const VERTICES = [
  [20, 26],
  [54, 17],
  [47, 50],
  [18, 54],
];

const AppMark = ({ size }) => (
  <Svg width={size} height={size} viewBox="0 0 72 72">
    <Rect width="72" height="72" rx={radii.card} fill={colors.card} />
    <G
      stroke={colors.primaryText}
      strokeWidth="3.4"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d={`M${VERTICES.join(' ')}Z`}
        fill={getLabelColor({ label: 'turf' })}
      />
      <Path d="M18 54 40 31" />
      {VERTICES.map(([x, y]) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r="4.6"
          fill={colors.card}
          strokeWidth="2.8"
        />
      ))}
    </G>
  </Svg>
);

export default AppMark;
