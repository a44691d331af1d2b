import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Swatch from './Swatch';
import Touchable from './Touchable';

const SELECTED_TEXT_COLORS = { solid: 'onPrimary', tonal: 'primaryText' };

/** A chip without `isSelected` is a plain button. `variant` is its look while selected. */
const Chip = ({
  label,
  isSelected,
  icon,
  swatchColor,
  variant = 'solid',
  role = isSelected === undefined ? 'button' : 'checkbox',
  ...touchableProps
}) => {
  const color = isSelected ? SELECTED_TEXT_COLORS[variant] : 'textLabel';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <Row
        gap={spacing.sm}
        justify="center"
        style={[styles.chip, isSelected && styles[variant]]}
      >
        {Boolean(swatchColor) && <Swatch color={swatchColor} />}
        {Boolean(icon) && (
          <Icon name={icon} size={sizes.iconSmall} color={color} />
        )}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.disabled,
    backgroundColor: colors.card,
  },
  tonal: { borderColor: colors.tintStrong, backgroundColor: colors.tintStrong },
  solid: {
    borderColor: colors.primaryDark,
    backgroundColor: colors.primaryDark,
  },
  label: { flexShrink: 1 },
});

export default Chip;
