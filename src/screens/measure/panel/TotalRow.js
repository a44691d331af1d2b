import { StyleSheet, View } from 'react-native';
import {
  formatAcres,
  formatCount,
  formatMeasurement,
  formatQuantity,
} from '../../../../backend/domain/formatting';
import { getLabelColor, getLabelName } from '../../../../backend/domain/labels';
import { AppText, Row, Swatch } from '../../../components';
import { sizes, spacing } from '../../../constants/theme';

const describeCanopy = areaUnderCanopy =>
  areaUnderCanopy >= 1
    ? `${formatQuantity(Math.round(areaUnderCanopy), 'sqft')} assumed under trees`
    : null;

const TotalRow = ({ total }) => {
  const isArea = total.kind === 'area';
  const name = getLabelName(total.label);
  const count = formatCount(total.shapeCount, isArea ? 'area' : 'line');
  const value = formatMeasurement(total);
  const acres = isArea ? formatAcres(total.value) : null;
  const canopyNote = describeCanopy(total.areaUnderCanopy);

  return (
    <View
      accessible
      role="group"
      aria-label={[name, count, value, acres, canopyNote]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
    >
      <Row gap={spacing.sm}>
        <Swatch color={getLabelColor(total)} />
        <AppText variant="rowTitle" numberOfLines={2} style={styles.grow}>
          {name}{' '}
          <AppText variant="caption" color="textSecondary">
            {count}
          </AppText>
        </AppText>
        <AppText variant="rowTitle" isBold align="right" style={styles.value}>
          {value}
        </AppText>
      </Row>
      {Boolean(canopyNote || acres) && (
        <Row gap={spacing.sm} style={styles.notes}>
          <AppText variant="caption" color="textSecondary" style={styles.grow}>
            {canopyNote}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {acres}
          </AppText>
        </Row>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  grow: { flex: 1 },
  value: { maxWidth: '55%' },
  notes: { paddingLeft: sizes.swatch + spacing.sm },
});

export default TotalRow;
