import { StyleSheet } from 'react-native';
import { formatMeasurement } from '../../../../backend/domain/formatting';
import {
  getGeometryKind,
  measureGeometry,
} from '../../../../backend/domain/geometry';
import { AppText, Badge, Icon, Touchable } from '../../../components';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

const ShapeRow = ({ shape: { geometry, needsReview }, name, onPress }) => {
  const value = formatMeasurement({
    value: measureGeometry(geometry),
    kind: getGeometryKind(geometry),
  });
  return (
    <Touchable
      label={`${name}, ${value}${needsReview ? ', needs a check' : ''}`}
      onPress={onPress}
      style={styles.row}
    >
      <AppText variant="label" numberOfLines={2} style={styles.name}>
        {name}
      </AppText>
      {needsReview && <Badge label="Check" tone="warning" />}
      <AppText color="textSecondary">{value}</AppText>
      <Icon name="chevron-right" size={sizes.iconSmall} color="textMuted" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: spacing.xs,
    paddingLeft: sizes.swatch + spacing.sm,
    paddingRight: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.page,
  },
  name: { flex: 1 },
});

export default ShapeRow;
