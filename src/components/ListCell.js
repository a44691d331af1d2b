import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';

/** One row of a List. Rows of the `grouped` variant join into one card. */
const ListCell = ({ item, renderItem, variant, isFirst, isLast }) =>
  variant === 'grouped' ? (
    <View
      style={[styles.grouped, isFirst && styles.first, isLast && styles.last]}
    >
      <View style={!isFirst && styles.divided}>{renderItem({ item })}</View>
    </View>
  ) : (
    <View style={styles.spaced}>{renderItem({ item })}</View>
  );

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.md },
  grouped: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divided: { borderTopWidth: sizes.hairline, borderTopColor: colors.divider },
});

export default memo(ListCell);
