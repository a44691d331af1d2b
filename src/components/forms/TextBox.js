import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import {
  colors,
  fontScaleLimits,
  sizes,
  spacing,
  typography,
} from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import InputOutline from './InputOutline';

const TextBox = ({
  label,
  value,
  onChangeText,
  icon,
  suffix,
  trailing = null,
  hasError = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);

  // In a sheet `value` arrives one render after the keystroke. Showing the
  // typed text meanwhile keeps the native cursor in position.
  const [draft, setDraft] = useState({ value, text: value });
  if (draft.value !== value) {
    setDraft({ value, text: value });
  }

  return (
    <InputOutline
      isFocused={isFocused}
      hasError={hasError}
      style={[Boolean(trailing) && styles.withTrailing, style]}
    >
      {Boolean(icon) && <Icon name={icon} color="textMuted" />}
      <TextInput
        aria-label={label}
        value={draft.text}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        keyboardAppearance="light"
        maxFontSizeMultiplier={fontScaleLimits.default}
        onChangeText={text => {
          setDraft({ value, text });
          onChangeText(text);
        }}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {Boolean(suffix) && <AppText color="textSecondary">{suffix}</AppText>}
      {trailing}
    </InputOutline>
  );
};

const styles = StyleSheet.create({
  withTrailing: { paddingRight: spacing.xxs },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: spacing.sm,
    paddingHorizontal: 0,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: sizes.multilineField,
    maxHeight: sizes.multilineField * 2,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});

export default TextBox;
