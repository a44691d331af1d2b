import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../constants/theme';

const Divider = ({ style }) => <View style={[styles.divider, style]} />;

const styles = StyleSheet.create({
  divider: { height: sizes.hairline, backgroundColor: colors.divider },
});

export default Divider;
