import { createContext, useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fontScaleLimits, resolveColor, typography } from '../constants/theme';

/** Overrides the text size limit within a bar that has no room to grow. */
export const FontScaleLimitContext = createContext(null);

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
    maxFontSizeMultiplier={
      useContext(FontScaleLimitContext) ?? getFontScaleLimit(variant)
    }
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
