import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import MapButton from './controls/MapButton';
import MapControls from './controls/MapControls';
import PanelFrame from './panel/PanelFrame';
import TotalsSkeleton from './panel/TotalsSkeleton';

const MeasureSkeleton = ({ onBack }) => (
  <View style={styles.screen}>
    <MapControls
      header={<MapButton icon="arrow-left" label="Back" onPress={onBack} />}
    />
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
