import { G, Path, Rect, Text } from 'react-native-svg';
import { formatQuantity } from '../../../backend/domain/formatting';
import { colors, spacing, typography } from '../../constants/theme';

const MARGIN = spacing.md;
const PILL_HEIGHT = spacing.xxl;
const LABEL_WIDTH = 62;
const BASELINE = spacing.lg;
const FONT = { fontFamily: 'Helvetica', fontSize: typography.caption.fontSize };

// SVG text cannot be measured, so the pill is sized by an average character.
const CHARACTER_WIDTH = FONT.fontSize * 0.52;

const CreditPill = ({ text, right }) => {
  const width = text.length * CHARACTER_WIDTH + MARGIN;
  return (
    <G transform={`translate(${right - width} 0)`}>
      <Rect
        width={width}
        height={PILL_HEIGHT}
        rx={PILL_HEIGHT / 2}
        fill={colors.card}
      />
      <Text
        {...FONT}
        x={width / 2}
        y={BASELINE}
        textAnchor="middle"
        fill={colors.text}
      >
        {text}
      </Text>
    </G>
  );
};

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
    {Boolean(credit) && <CreditPill text={credit} right={width - 2 * MARGIN} />}
  </G>
);

export default SnapshotAnnotations;
