import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../components';
import { fontScaleLimits, sizes, spacing } from '../constants/theme';

const TabButton = ({ label, icon, isSelected, onPress }) => {
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable
      label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={spacing.xxl}
        color={color}
      />
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimits.chrome}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.sm + spacing.xxs,
  },
});

export default TabButton;
