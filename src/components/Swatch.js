import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../constants/theme';

const Swatch = ({ color, size = sizes.swatch }) => (
  <View
    style={[
      styles.swatch,
      { width: size, height: size, backgroundColor: color },
    ]}
  />
);

const styles = StyleSheet.create({
  swatch: { borderRadius: radii.xs },
});

export default Swatch;
