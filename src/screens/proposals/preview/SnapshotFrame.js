import { StyleSheet, View } from 'react-native';
import { getLabelColor } from '../../../../backend/domain/labels';
import { AppText, Row, Swatch } from '../../../components';
import { formatGroupTotal } from '../../../components/documents/shapes/shapeGroups';
import {
  colors,
  fontScaleLimits,
  radii,
  spacing,
} from '../../../constants/theme';

/** Lays the legend of `labelTotals` over a picture of the property. */
const SnapshotFrame = ({ labelTotals, children }) => (
  <View>
    {children}
    <Row gap={spacing.xs} isWrapping style={styles.legend}>
      {labelTotals.map(total => (
        <Row
          key={`${total.label}/${total.kind}`}
          gap={spacing.xs}
          style={styles.entry}
        >
          <Swatch color={getLabelColor(total)} />
          <AppText
            variant="captionStrong"
            maxFontSizeMultiplier={fontScaleLimits.chrome}
          >
            {formatGroupTotal(total)}
          </AppText>
        </Row>
      ))}
    </Row>
  </View>
);

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
  },
  entry: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});

export default SnapshotFrame;
