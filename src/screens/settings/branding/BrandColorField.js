import { useFormikContext } from 'formik';
import { StyleSheet, View } from 'react-native';
import { getTextColorOnBrand } from '../../../../backend/domain/brandColors';
import {
  FieldFrame,
  Icon,
  Stack,
  TextField,
  Touchable,
} from '../../../components';
import {
  brandColorPresets,
  radii,
  sizes,
  spacing,
} from '../../../constants/theme';

const BrandColorField = () => {
  const { values, setFieldValue } = useFormikContext();

  const renderPreset = ([name, color]) => {
    const isSelected = values.brandColor.toUpperCase() === color;
    return (
      <Touchable
        key={color}
        role="radio"
        label={name}
        aria-checked={isSelected}
        onPress={() => setFieldValue('brandColor', color)}
        style={styles.preset}
      >
        <View style={[styles.swatch, { backgroundColor: color }]}>
          {isSelected && (
            <Icon name="check" color={getTextColorOnBrand(color)} />
          )}
        </View>
      </Touchable>
    );
  };

  return (
    <Stack gap={spacing.lg}>
      <FieldFrame label="Brand color">
        <View role="radiogroup" aria-label="Brand color" style={styles.presets}>
          {Object.entries(brandColorPresets).map(renderPreset)}
        </View>
      </FieldFrame>
      <TextField
        name="brandColor"
        label="Color code"
        icon="eyedropper-variant"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingTop: spacing.xs,
  },
  preset: { width: '20%', alignItems: 'center' },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

export default BrandColorField;
