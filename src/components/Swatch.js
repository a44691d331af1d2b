import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../constants/theme';

const Swatch = ({ color }) => (
  <View style={[styles.swatch, { backgroundColor: color }]} />
);

const styles = StyleSheet.create({
  swatch: { width: sizes.swatch, height: sizes.swatch, borderRadius: radii.xs },
});

export default Swatch;
