import { View } from 'react-native';
import { Divider, ListRow, Row, Sheet, SwitchRow } from '../../../components';
import { spacing } from '../../../constants/theme';
import { isCanopy } from '../editor/editorState';
import { useEditorDispatch, useEditorState } from '../EditorContext';
import LayerOption from './LayerOption';

const LAYER_OPTIONS = [
  {
    layer: 'aerial',
    icon: 'airplane',
    name: 'Aerial',
    caption: 'On proposals',
  },
  {
    layer: 'satellite',
    icon: 'satellite-variant',
    name: 'Satellite',
    caption: 'Google',
  },
  { layer: 'map', icon: 'map-outline', name: 'Map', caption: 'Streets' },
];

const MapOptionsSheet = ({
  isVisible,
  onClose,
  layers,
  locator,
  onShowSite,
  onAdjustLot,
}) => {
  const dispatch = useEditorDispatch();
  const { isSnapEnabled, isSketching, hasLotLine, shapes } = useEditorState(
    state => ({
      isSnapEnabled: state.isSnapEnabled,
      isSketching: state.sketch !== null,
      hasLotLine: state.lot.boundary !== null,
      shapes: state.shapes,
    }),
  );
  const isIdle = !isSketching && !locator.isLocating;

  const movePin = () => {
    dispatch({ type: 'clearSelection' });
    locator.startMovingPin();
  };

  const actions = [
    !locator.isLocating && {
      icon: 'fit-to-screen-outline',
      title: 'Show the whole property',
      onPress: onShowSite,
    },
    {
      icon: 'magnify',
      title: 'Search by address',
      onPress: locator.openSearch,
    },
    isIdle && {
      icon: 'vector-square',
      title: hasLotLine ? 'Adjust the lot line' : 'Draw the lot line',
      onPress: onAdjustLot,
    },
    isIdle && {
      icon: 'map-marker-outline',
      title: 'Move the property’s pin',
      onPress: movePin,
    },
  ].filter(Boolean);

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Map options">
      <Row
        role="radiogroup"
        aria-label="Layer"
        gap={spacing.sm}
        align="stretch"
      >
        {LAYER_OPTIONS.map(({ layer, ...optionProps }) => (
          <LayerOption
            key={layer}
            isSelected={layer === layers.layer}
            isAvailable={layers.availability[layer]}
            onPress={() => layers.setPreferredLayer(layer)}
            {...optionProps}
          />
        ))}
      </Row>
      <View>
        <SwitchRow
          label="Snap to nearby shapes"
          value={isSnapEnabled}
          onChange={value =>
            dispatch({ type: 'setSnapEnabled', isSnapEnabled: value })
          }
        />
        {shapes.some(isCanopy) && (
          <SwitchRow
            label="Show tree canopy"
            value={layers.isCanopyVisible}
            onChange={layers.setIsCanopyVisible}
          />
        )}
      </View>
      <Divider />
      <View>
        {actions.map(({ onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.icon}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default MapOptionsSheet;
