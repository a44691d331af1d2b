import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components';
import {
  colors,
  fontScaleLimits,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../../constants/theme';
import useMeasureLayout from '../hooks/useMeasureLayout';

const ICON_MIN_MAP_WIDTH = 360;
const MAX_WIDTH = 220;
const TEXT_PROPS = {
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: fontScaleLimits.chrome,
};

/** The toolbar's wide button. On a narrow map it drops its icon. */
const MainToolButton = ({
  icon,
  label,
  caption,
  color = 'primaryText',
  onPress,
}) => {
  const hasIcon = useMeasureLayout().mapSize.width >= ICON_MIN_MAP_WIDTH;
  return (
    <Touchable
      label={caption ? `${label} · ${caption}` : label}
      onPress={onPress}
      style={styles.button}
    >
      {hasIcon && <Icon name={icon} color={color} />}
      <View style={styles.text}>
        <AppText
          variant={hasIcon ? 'rowTitle' : 'label'}
          color={color}
          {...TEXT_PROPS}
        >
          {label}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color={color} {...TEXT_PROPS}>
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    maxWidth: MAX_WIDTH,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  text: { flexShrink: 1 },
});

export default MainToolButton;
