import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import Row from '../Row';

/** A control with its label above and its error or hint below. */
const FieldFrame = ({
  ref,
  label,
  labelAction = null,
  hint,
  error,
  style,
  children,
}) => (
  <View ref={ref} collapsable={false} style={[styles.field, style]}>
    {Boolean(label) && (
      <Row justify="space-between" isWrapping>
        <AppText variant="label" color="textLabel" style={styles.label}>
          {label}
        </AppText>
        {labelAction}
      </Row>
    )}
    {children}
    {Boolean(error) && (
      <AppText
        role="alert"
        accessibilityLiveRegion="polite"
        variant="caption"
        color="error"
      >
        {error}
      </AppText>
    )}
    {!error && Boolean(hint) && (
      <AppText variant="caption" color="textSecondary">
        {hint}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: spacing.xs + spacing.xxs },
  label: { flexShrink: 1 },
});

export default FieldFrame;
