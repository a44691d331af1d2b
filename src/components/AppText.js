import { StyleSheet, Text } from 'react-native';
import { fontScaleLimits, resolveColor, typography } from '../constants/theme';

const getFontScaleLimit = variant =>
  typography[variant].fontSize >= typography.heading.fontSize
    ? fontScaleLimits.largeText
    : fontScaleLimits.default;

const AppText = ({
  variant = 'body',
  color = 'text',
  isBold = false,
  align,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={getFontScaleLimit(variant)}
    style={[
      styles.text,
      typography[variant],
      { color: resolveColor(color), textAlign: align },
      isBold && styles.bold,
      style,
    ]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  bold: { fontWeight: typography.heading.fontWeight },
});

export default AppText;
