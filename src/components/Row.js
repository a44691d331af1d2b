import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';

const Row = ({
  gap = spacing.md,
  align = 'center',
  justify,
  isWrapping = false,
  style,
  ...viewProps
}) => (
  <View
    style={[
      styles.row,
      { gap, alignItems: align, justifyContent: justify },
      isWrapping && styles.wrapping,
      style,
    ]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});

export default Row;
