import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../../platform/PlatformContext';
import { projectToScreen } from '../../../utils/viewport';
import { isPlacingVertices } from '../editor/editorState';
import { useEditorDispatch, useEditorState } from '../EditorContext';
import { PANEL_OVERLAP } from '../hooks/useMeasureLayout';
import { buildActiveFeatures, buildSavedFeatures } from './features';
import HandleLayer from './HandleLayer';
import MapAnnotations from './MapAnnotations';
import { Crosshair, PropertyPin, UserDot } from './MapSymbols';

// Large enough to show around a thumb.
const DRAG_CROSSHAIR_SCALE = 2;

/** The map and everything that is positioned on it. */
const MapCanvas = ({
  mapRef,
  layers,
  propertyPosition,
  userPosition,
  isLocating,
}) => {
  const { Map: PlatformMap } = usePlatform();
  const dispatch = useEditorDispatch();
  const state = useEditorState(wholeState => wholeState);
  const { shapes, selectedId, sketch, drag, viewport } = state;
  const [initialCamera] = useState(viewport);
  const { isCanopyVisible } = layers;
  const boundary = sketch?.tool === 'lot' ? null : state.lot.boundary;
  const activeShapeId = sketch ? null : selectedId;
  const centerPoint = [viewport.width / 2, viewport.height / 2];
  const hasPin = !isLocating && !sketch && shapes.length === 0;
  // Views would trail behind the native map while it moves.
  const areOverlaysVisible = !state.isMapMoving || drag !== null;

  const features = useMemo(
    () =>
      buildSavedFeatures({ shapes, activeShapeId, boundary, isCanopyVisible }),
    [shapes, activeShapeId, boundary, isCanopyVisible],
  );

  const resizeViewport = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0) {
      dispatch({
        type: 'resizeViewport',
        width: layout.width,
        height: layout.height,
      });
    }
  };

  const pressMap = position =>
    isLocating
      ? mapRef.current.moveCamera(
          { center: position, zoom: viewport.zoom },
          { isAnimated: true },
        )
      : dispatch({ type: 'pressMap', position });

  return (
    <View
      onLayout={resizeViewport}
      style={[StyleSheet.absoluteFill, styles.canvas]}
    >
      <PlatformMap
        ref={mapRef}
        initialCamera={initialCamera}
        layer={layers.layer}
        tileUrlTemplate={layers.tileUrlTemplate}
        savedImage={layers.savedImage}
        features={features}
        activeFeatures={buildActiveFeatures(state)}
        attributionInset={PANEL_OVERLAP}
        onPress={pressMap}
        onCameraChange={(camera, { isMoving }) =>
          dispatch({ type: 'updateCamera', camera, isMoving })
        }
        onSatelliteAvailabilityChange={layers.setIsSatelliteAvailable}
      />
      {areOverlaysVisible && (
        <>
          {userPosition && (
            <UserDot point={projectToScreen(viewport, userPosition)} />
          )}
          {hasPin && (
            <PropertyPin point={projectToScreen(viewport, propertyPosition)} />
          )}
          <MapAnnotations state={state} />
          <HandleLayer />
        </>
      )}
      {isLocating && <PropertyPin point={centerPoint} />}
      {isPlacingVertices(state) && !drag && <Crosshair point={centerPoint} />}
      {drag?.handle.address && (
        <Crosshair
          point={projectToScreen(viewport, drag.position)}
          scale={DRAG_CROSSHAIR_SCALE}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
});

export default MapCanvas;
