import { StyleSheet, View } from 'react-native';
import { Row } from '../../components';
import { getPropertyPosition } from '../../components/imagery/propertyPosition';
import { colors } from '../../constants/theme';
import useDisclosure from '../../hooks/useDisclosure';
import MainToolButton from './controls/MainToolButton';
import MapControls from './controls/MapControls';
import MapHeader from './controls/MapHeader';
import MapNotice from './controls/MapNotice';
import Toolbar from './controls/Toolbar';
import { useEditorDispatch, useEditorState } from './EditorContext';
import useAutoMeasure from './hooks/useAutoMeasure';
import useMapCamera from './hooks/useMapCamera';
import useMapLayers from './hooks/useMapLayers';
import useMeasureLayout, { PANEL_OVERLAP } from './hooks/useMeasureLayout';
import usePropertyLocator from './hooks/usePropertyLocator';
import MapCanvas from './map/MapCanvas';
import MeasurePanel from './panel/MeasurePanel';
import AddressSearchSheet from './sheets/AddressSearchSheet';
import MapOptionsSheet from './sheets/MapOptionsSheet';

/** `estimateAction` is the `{ label, onPress }` of the button that leaves for the estimate. */
const MeasureWorkspace = ({ property, estimateAction }) => {
  const dispatch = useEditorDispatch();
  const isSketching = useEditorState(state => state.sketch !== null);
  const { hasSidePanel, panelHeight } = useMeasureLayout();
  const camera = useMapCamera(property);
  const layers = useMapLayers(property);
  const locator = usePropertyLocator(property, camera);
  const autoMeasure = useAutoMeasure(property, { onMeasured: camera.showSite });
  const optionsSheet = useDisclosure();

  const startSketch = tool => {
    autoMeasure.resetMeasuring();
    dispatch({ type: 'startSketch', tool });
  };

  const adjustLot = () => startSketch('lot');

  return (
    <View style={styles.screen}>
      <View
        style={[
          styles.map,
          !hasSidePanel && { marginBottom: panelHeight - PANEL_OVERLAP },
        ]}
      >
        <MapCanvas
          mapRef={camera.mapRef}
          layers={layers}
          propertyPosition={getPropertyPosition(property)}
          userPosition={locator.userPosition}
          isLocating={locator.isLocating}
        />
        <MapControls
          header={
            <MapHeader
              address={property.address}
              hasHistoryButtons={!isSketching && !locator.isLocating}
              locator={locator}
              onOpenOptions={optionsSheet.open}
            />
          }
          notice={
            <MapNotice
              autoMeasure={autoMeasure}
              isImageryUnavailable={layers.isImageryUnavailable}
              isLocating={locator.isLocating}
            />
          }
          toolbar={
            locator.isLocating ? (
              <Row justify="center" style={styles.searchBar}>
                <MainToolButton
                  icon="magnify"
                  label="Search by address"
                  onPress={locator.openSearch}
                />
              </Row>
            ) : (
              <Toolbar autoMeasure={autoMeasure} onStartSketch={startSketch} />
            )
          }
          credit={layers.layer === 'aerial' && layers.credit}
        />
      </View>
      <MeasurePanel
        propertyId={property.id}
        locator={locator}
        autoMeasure={autoMeasure}
        estimateAction={estimateAction}
        onAdjustLot={adjustLot}
      />
      <MapOptionsSheet
        isVisible={optionsSheet.isOpen}
        onClose={optionsSheet.close}
        layers={layers}
        locator={locator}
        onShowSite={camera.showSite}
        onAdjustLot={adjustLot}
      />
      <AddressSearchSheet property={property} locator={locator} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    flexDirection: 'row',
    backgroundColor: colors.textSecondary,
  },
  map: { flex: 1 },
  searchBar: { flex: 1, pointerEvents: 'box-none' },
});

export default MeasureWorkspace;
