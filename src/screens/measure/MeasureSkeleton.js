import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { TotalsSkeleton } from './panel/EmptyTotals';
import PanelFrame from './panel/PanelFrame';

const MeasureSkeleton = () => (
  <View
    accessible
    role="progressbar"
    aria-label="Loading"
    style={styles.screen}
  >
    <PanelFrame>
      <TotalsSkeleton />
    </PanelFrame>
  </View>
);

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    backgroundColor: colors.textSecondary,
  },
});

export default MeasureSkeleton;
