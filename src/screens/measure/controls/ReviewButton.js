import { StyleSheet } from 'react-native';
import { formatCount } from '../../../../backend/domain/formatting';
import { AppText, Icon, Row, Touchable } from '../../../components';
import {
  fontScaleLimits,
  radii,
  shadows,
  sizes,
  spacing,
  tones,
} from '../../../constants/theme';
import { useEditorDispatch, useEditorState } from '../EditorContext';

/** Steps through the shapes that the model was unsure of. */
const ReviewButton = () => {
  const dispatch = useEditorDispatch();
  const reviewCount = useEditorState(
    state => state.shapes.filter(shape => shape.needsReview).length,
  );
  return (
    reviewCount > 0 && (
      <Touchable
        onPress={() => dispatch({ type: 'reviewNextShape' })}
        style={styles.target}
      >
        <Row gap={spacing.xs} style={styles.pill}>
          <Icon
            name="help-circle-outline"
            size={sizes.iconSmall}
            color={tones.warning.text}
          />
          <AppText
            variant="label"
            color={tones.warning.text}
            maxFontSizeMultiplier={fontScaleLimits.chrome}
          >
            Check {formatCount(reviewCount, 'area')}
          </AppText>
        </Row>
      </Touchable>
    )
  );
};

const styles = StyleSheet.create({
  target: { alignSelf: 'flex-end', minHeight: sizes.touchTarget },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: tones.warning.background,
    ...shadows.floating,
  },
});

export default ReviewButton;
