import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';

const DragIndicator = () => <View style={styles.indicator} />;

const styles = StyleSheet.create({
  indicator: {
    width: spacing.xxxl + spacing.xs,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
});

export default DragIndicator;
