import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText, Button, Row } from '../../../components';
import {
  colors,
  fontScaleLimits,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../../constants/theme';

const MeasuringProgress = ({ onCancel }) => (
  <Row style={styles.bar}>
    <ActivityIndicator aria-label="Measuring" color={colors.primary} />
    <AppText
      variant="rowTitle"
      accessibilityLiveRegion="polite"
      numberOfLines={1}
      maxFontSizeMultiplier={fontScaleLimits.chrome}
      style={styles.message}
    >
      Measuring the lot…
    </AppText>
    <Button variant="text" size="small" label="Cancel" onPress={onCancel} />
  </Row>
);

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  message: { flex: 1 },
});

export default MeasuringProgress;
