import { StyleSheet, View } from 'react-native';
import GradientFill from '../../../components/GradientFill';
import { colors } from '../../../constants/theme';

const STOPS = [
  { offset: 0, stopColor: colors.scrim, stopOpacity: 0.75 },
  { offset: 0.6, stopColor: colors.scrim, stopOpacity: 0.45 },
  { offset: 1, stopColor: colors.scrim, stopOpacity: 0 },
];

/** Darkens the top of the map, so that the status bar and the title read over any imagery. */
const HeaderScrim = ({ height }) => (
  <View aria-hidden style={[styles.scrim, { height }]}>
    <GradientFill stops={STOPS} />
  </View>
);

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});

export default HeaderScrim;
