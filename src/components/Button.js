import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import useAsyncAction from '../hooks/useAsyncAction';
import { useIsOnline } from '../store';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const OFFLINE_TEXT = 'Needs connection';

const PALETTES = {
  primary: { background: colors.primary, foreground: colors.onPrimary },
  tonal: { background: colors.tint, foreground: colors.primaryText },
  surface: { background: colors.card, foreground: colors.primaryText },
  text: { background: colors.transparent, foreground: colors.primary },
  danger: { background: colors.error, foreground: colors.onPrimary },
  disabled: { background: colors.disabled, foreground: colors.textSecondary },
  disabledText: {
    background: colors.transparent,
    foreground: colors.textSecondary,
  },
};

const getPalette = (variant, isUnavailable) => {
  if (!isUnavailable) {
    return PALETTES[variant];
  }
  return variant === 'text' ? PALETTES.disabledText : PALETTES.disabled;
};

const Button = ({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isWide = false,
  isWorking = false,
  isDisabled = false,
  needsConnection = false,
  accessibilityLabel,
  style,
}) => {
  const isOnline = useIsOnline();
  const action = useAsyncAction(onPress);
  const isBlockedOffline = needsConnection && !isOnline;
  const isUnavailable = isDisabled || isBlockedOffline;
  const isBusy = isWorking || action.isWorking;
  const { background, foreground } = getPalette(variant, isUnavailable);
  const iconName = isBlockedOffline ? 'cloud-off-outline' : icon;
  const fullLabel = isBlockedOffline ? `${label} · ${OFFLINE_TEXT}` : label;
  // Small buttons share a row, so their offline text takes a second line.
  const hasOfflineCaption = isBlockedOffline && size === 'small';

  return (
    <Touchable
      label={accessibilityLabel ?? (hasOfflineCaption ? fullLabel : undefined)}
      aria-busy={isBusy}
      isDisabled={isUnavailable || isBusy}
      onPress={() => action.runAction()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: background },
        isWide && styles.wide,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={foreground} />}
      {!isBusy && !hasOfflineCaption && Boolean(iconName) && (
        <Icon name={iconName} size={sizes.iconSmall} color={foreground} />
      )}
      <View style={styles.label}>
        <AppText
          variant={size === 'small' ? 'label' : 'rowTitle'}
          color={foreground}
          align="center"
        >
          {hasOfflineCaption ? label : fullLabel}
        </AppText>
        {hasOfflineCaption && (
          <AppText variant="caption" color={foreground} align="center">
            {OFFLINE_TEXT}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  wide: { flexGrow: 1, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});

export default Button;
