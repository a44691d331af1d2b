import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, opacities, radii, shadows, sizes } from '../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = {
  plain: 'textSecondary',
  header: 'onPrimary',
  floating: 'text',
  tonal: 'primaryText',
  danger: 'error',
};

const IconButton = ({
  icon,
  variant = 'plain',
  isDisabled = false,
  isWorking = false,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-busy={isWorking}
    isDisabled={isDisabled || isWorking}
    style={[styles.button, styles[variant], style]}
    {...touchableProps}
  >
    {isWorking ? (
      <ActivityIndicator aria-hidden color={colors[ICON_COLORS[variant]]} />
    ) : (
      <Icon
        name={icon}
        color={ICON_COLORS[variant]}
        style={isDisabled && styles.disabled}
      />
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  header: { backgroundColor: colors.headerButton, borderRadius: radii.field },
  floating: {
    width: sizes.field,
    height: sizes.field,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  tonal: { backgroundColor: colors.tint },
  disabled: { opacity: opacities.disabled },
});

export default IconButton;
