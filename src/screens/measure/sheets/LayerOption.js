import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components';
import {
  colors,
  fontScaleLimits,
  radii,
  sizes,
  spacing,
} from '../../../constants/theme';

const LayerOption = ({
  icon,
  name,
  caption,
  isSelected,
  isAvailable,
  onPress,
}) => {
  const color = isSelected ? 'primaryText' : 'textSecondary';
  const textProps = {
    color,
    align: 'center',
    maxFontSizeMultiplier: fontScaleLimits.chrome,
  };
  return (
    <Touchable
      role="radio"
      label={name}
      aria-checked={isSelected}
      isDisabled={!isAvailable}
      onPress={onPress}
      style={[
        styles.option,
        isSelected && styles.selected,
        !isAvailable && styles.unavailable,
      ]}
    >
      <Icon name={icon} size={sizes.iconLarge} color={color} />
      <AppText variant="label" {...textProps}>
        {name}
      </AppText>
      <AppText variant="caption" {...textProps}>
        {isAvailable ? caption : 'Unavailable'}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: spacing.xxs,
    borderColor: colors.disabled,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  unavailable: { borderColor: colors.page, backgroundColor: colors.page },
});

export default LayerOption;
