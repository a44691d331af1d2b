import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { applyOpacity } from '../../../components/imagery/shapeStyles';
import {
  colors,
  fontScaleLimits,
  radii,
  spacing,
} from '../../../constants/theme';

const MapTag = ({ text }) => (
  <View style={styles.tag}>
    <AppText
      variant="captionStrong"
      color="onPrimary"
      numberOfLines={1}
      maxFontSizeMultiplier={fontScaleLimits.chrome}
    >
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.scrim, 0.75),
  },
});

export default MapTag;
