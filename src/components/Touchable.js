import { Pressable, StyleSheet } from 'react-native';
import { opacities } from '../constants/theme';

const Touchable = ({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={isDisabled}
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});

export default Touchable;
