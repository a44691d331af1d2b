import { Image, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { useApi } from '../../store';
import { fitCamera, getViewportBounds } from '../../utils/viewport';
import Icon from '../Icon';
import { useImageryAccess } from './imageryQueries';
import { getPropertyPosition } from './propertyPosition';

// One size for every thumbnail, so that all screens share one cached image.
const IMAGE_SIZE = { width: 192, height: 192 };
const MAXIMUM_ZOOM = 19;

const getThumbnailBounds = property => {
  const positions = property.boundary?.coordinates[0] ?? [
    getPropertyPosition(property),
  ];
  const camera = fitCamera(positions, {
    ...IMAGE_SIZE,
    maximumZoom: MAXIMUM_ZOOM,
  });
  return getViewportBounds({ ...camera, ...IMAGE_SIZE });
};

/** The server's image is transparent where it has no imagery, which leaves the placeholder visible. */
const PropertyThumbnail = ({ property, size = sizes.thumbnail }) => {
  const api = useApi();
  const { token } = useImageryAccess();
  const uri =
    token && getPropertyPosition(property)
      ? api.getImageryImageUrl({
          ...getThumbnailBounds(property),
          ...IMAGE_SIZE,
          token,
        })
      : null;

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Icon name="home-outline" size={size / 2} color="textMuted" />
      {uri && (
        <Image
          key={uri}
          testID="property-thumbnail"
          source={{ uri }}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.disabled,
  },
});

export default PropertyThumbnail;
