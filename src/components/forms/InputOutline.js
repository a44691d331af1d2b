import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import Row from '../Row';

const InputOutline = ({
  isFocused = false,
  hasError = false,
  style,
  children,
}) => (
  <Row
    gap={spacing.sm}
    style={[
      styles.outline,
      isFocused && styles.focused,
      hasError && styles.invalid,
      style,
    ]}
  >
    {children}
  </Row>
);

const styles = StyleSheet.create({
  outline: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
});

export default InputOutline;
