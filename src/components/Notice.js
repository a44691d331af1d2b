import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, tones } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

const VARIANTS = {
  info: { tone: tones.tint, defaultIcon: 'information-outline' },
  warning: { tone: tones.warning, defaultIcon: 'alert-outline' },
  error: { tone: tones.danger, defaultIcon: 'alert-circle-outline' },
  readOnly: { tone: tones.muted, defaultIcon: 'lock-outline' },
};

const Notice = ({
  variant = 'info',
  title,
  message,
  icon,
  actionLabel,
  onAction,
  style,
}) => {
  const { tone, defaultIcon } = VARIANTS[variant];
  return (
    <Row
      role={variant === 'error' ? 'alert' : undefined}
      aria-live="polite"
      gap={spacing.sm}
      justify="flex-end"
      isWrapping
      style={[styles.notice, { backgroundColor: tone.background }, style]}
    >
      <Icon
        name={icon ?? defaultIcon}
        size={sizes.iconSmall}
        color={tone.text}
      />
      <AppText color={tone.text} style={styles.message}>
        {Boolean(title) && (
          <AppText isBold color={tone.text}>
            {title}{' '}
          </AppText>
        )}
        {message}
      </AppText>
      {Boolean(onAction) && (
        <Touchable onPress={() => onAction()} style={styles.action}>
          <AppText isBold color={tone.text}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  // A wide action wraps under the message instead of squeezing it.
  message: {
    flexGrow: 1,
    flexBasis: '60%',
    paddingVertical: spacing.sm + spacing.xxs,
  },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

export default Notice;
