import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import Chip from './Chip';

const toggleItem = (items, item) =>
  items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];

/** With `isMultiple`, `value` is an array. A scrollable group extends over the page margin. */
const ChipGroup = ({
  options,
  value,
  onChange,
  label,
  isScrollable = false,
  isMultiple = false,
}) => {
  const chips = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.chips, isScrollable ? styles.inset : styles.wrapping]}
    >
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          role={isMultiple ? 'checkbox' : 'radio'}
          isSelected={
            isMultiple ? value.includes(optionValue) : value === optionValue
          }
          onPress={() =>
            onChange(isMultiple ? toggleItem(value, optionValue) : optionValue)
          }
          {...chipProps}
        />
      ))}
    </View>
  );

  return isScrollable ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: spacing.sm, rowGap: spacing.xxs },
  wrapping: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: spacing.lg },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
});

export default memo(ChipGroup);
