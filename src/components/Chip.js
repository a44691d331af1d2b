import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Swatch from './Swatch';
import Touchable from './Touchable';

/** A chip without `isSelected` is a plain button. */
const Chip = ({
  label,
  isSelected,
  icon,
  swatchColor,
  role = isSelected === undefined ? 'button' : 'checkbox',
  ...touchableProps
}) => {
  const color = isSelected ? 'onPrimary' : 'textLabel';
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
        style={[styles.chip, isSelected && styles.selected]}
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
  selected: {
    borderColor: colors.primaryDark,
    backgroundColor: colors.primaryDark,
  },
  label: { flexShrink: 1 },
});

export default Chip;
