import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
  tones,
} from '../constants/theme';
import useBottomPadding from '../hooks/useBottomPadding';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const BOTTOM_BAR_CLEARANCE = sizes.button + spacing.xxl;

const Toast = ({
  message,
  variant = 'done',
  actionLabel,
  onAction,
  onDismiss,
}) => {
  const marginBottom = useBottomPadding(spacing.md) + BOTTOM_BAR_CLEARANCE;

  const handleAction = () => {
    onDismiss();
    onAction();
  };

  return (
    <Animated.View
      role="status"
      entering={FadeIn}
      style={[styles.toast, { marginBottom }, !onAction && styles.passive]}
    >
      {variant === 'error' ? (
        <Icon name="alert-circle" color={tones.danger.background} />
      ) : (
        <Icon name="check-circle" color="overlayAction" />
      )}
      <AppText variant="label" color="onPrimary" style={styles.message}>
        {message}
      </AppText>
      {Boolean(onAction) && (
        <Touchable onPress={handleAction} style={styles.action}>
          <AppText isBold color="overlayAction">
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.overlay,
    ...shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
  },
});

export default Toast;
