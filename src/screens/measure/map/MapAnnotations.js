import { StyleSheet, View } from 'react-native';
import { formatMeasurement } from '../../../../backend/domain/formatting';
import { getLabelName } from '../../../../backend/domain/labels';
import { Icon } from '../../../components';
import {
  radii,
  shadows,
  sizes,
  spacing,
  tones,
} from '../../../constants/theme';
import { getDisplayedOutline, getGroundShapes } from '../editor/editorState';
import MapAnchor from './MapAnchor';
import MapTag from './MapTag';
import { layOutLengthTags, layOutShapeTags } from './overlayLayout';

const ReviewMark = () => (
  <View style={styles.reviewMark}>
    <Icon name="help" size={sizes.swatch} color={tones.warning.text} />
  </View>
);

/** Edge lengths while an outline is edited; otherwise the shapes' names and review marks. */
const MapAnnotations = ({ state }) => {
  const outline = getDisplayedOutline(state);
  if (outline) {
    return layOutLengthTags(outline, state.viewport).map(
      ({ key, point, feet }) => (
        <MapAnchor key={key} point={point}>
          <MapTag text={formatMeasurement({ value: feet, kind: 'length' })} />
        </MapAnchor>
      ),
    );
  }
  return layOutShapeTags(getGroundShapes(state), state.viewport).map(
    ({ shape, point }) => (
      <MapAnchor key={shape.id} point={point}>
        {shape.needsReview ? (
          <ReviewMark />
        ) : (
          <MapTag text={shape.name || getLabelName(shape.label)} />
        )}
      </MapAnchor>
    ),
  );
};

const styles = StyleSheet.create({
  reviewMark: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: tones.warning.text,
    backgroundColor: tones.warning.background,
    ...shadows.floating,
  },
});

export default MapAnnotations;
