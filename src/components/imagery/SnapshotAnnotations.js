import { G, Path, Rect, Text } from 'react-native-svg';
import { formatQuantity } from '../../../backend/domain/formatting';
import { colors, opacities, spacing, typography } from '../../constants/theme';

const MARGIN = spacing.md;
const PILL_HEIGHT = spacing.xxl;
const LABEL_WIDTH = 62;
const BASELINE = spacing.lg;
const FONT = { fontFamily: 'Helvetica', fontSize: typography.caption.fontSize };

/** The scale bar at the top left and the imagery credit at the top right. Pages draw the legend at the bottom. */
const SnapshotAnnotations = ({ width, scaleBar, credit }) => (
  <G transform={`translate(${MARGIN} ${MARGIN})`}>
    <Rect
      width={MARGIN + scaleBar.width + LABEL_WIDTH}
      height={PILL_HEIGHT}
      rx={PILL_HEIGHT / 2}
      fill={colors.card}
    />
    <Path
      d={`M${MARGIN} 9v6h${scaleBar.width}v-6`}
      fill="none"
      stroke={colors.text}
      strokeWidth={1.5}
    />
    <Text
      {...FONT}
      x={MARGIN + scaleBar.width + LABEL_WIDTH / 2}
      y={BASELINE}
      textAnchor="middle"
      fill={colors.text}
    >
      {formatQuantity(scaleBar.feet, 'ft')}
    </Text>
    {Boolean(credit) && (
      <G transform={`translate(${width - 2 * MARGIN} ${BASELINE})`}>
        <Text
          {...FONT}
          textAnchor="end"
          stroke={colors.scrim}
          strokeOpacity={opacities.scrim}
          strokeWidth={3}
          strokeLinejoin="round"
        >
          {credit}
        </Text>
        <Text {...FONT} textAnchor="end" fill={colors.onPrimary}>
          {credit}
        </Text>
      </G>
    )}
  </G>
);

export default SnapshotAnnotations;
