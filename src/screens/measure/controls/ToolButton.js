import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components';
import {
  colors,
  fontScaleLimits,
  opacities,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../../constants/theme';

const ToolButton = ({
  icon,
  label,
  isActive = false,
  isDisabled = false,
  onPress,
}) => {
  const color = isActive ? 'onPrimary' : 'text';
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isActive && styles.active]}
    >
      <Icon name={icon} color={color} style={isDisabled && styles.disabled} />
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimits.chrome}
        style={isDisabled && styles.disabled}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.button,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  active: { backgroundColor: colors.primaryDark },
  disabled: { opacity: opacities.disabled },
});

export default ToolButton;
