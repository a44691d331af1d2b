import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';
import { getPaths } from '../../../backend/domain/geometry';

// iOS can leave imagery at 0, so fills lie above 0. Android leaves every Polygon
// at 0, so Polylines draw the outlines, whose order matters.
const FILL_Z_INDEX = 1;
const OUTLINE_Z_INDEX = 2;

// Dash lengths are meters on iOS and physical pixels on Android, where the
// default round cap turns dashes into dots.
const DASH_PROPS = Platform.select({
  ios: { lineDashPattern: [1.2, 0.8] },
  android: {
    lineDashPattern: [8, 6].map(length => length * PixelRatio.get()),
    lineCap: 'butt',
  },
});

export const convertToCoordinate = ([longitude, latitude]) => ({
  latitude,
  longitude,
});

/** Empty coordinates crash an Android Polygon and leave the old path on an iOS Polyline. */
const getDrawablePaths = geometry => {
  // A ring of three vertices has four positions.
  const minimumLength = geometry.type === 'Polygon' ? 4 : 2;
  const isDrawable = path => path.length >= minimumLength;
  const [outerPath = [], ...holes] = getPaths(geometry);
  return isDrawable(outerPath) ? [outerPath, ...holes.filter(isDrawable)] : [];
};

/** Never tappable: a press on a shape must reach the map, and iOS reports a polygon's at 0,0. */
const MapFeature = memo(({ geometry, style, zIndex }) => {
  const drawablePaths = getDrawablePaths(geometry);
  if (drawablePaths.length === 0) {
    return null;
  }
  const paths = drawablePaths.map(path => path.map(convertToCoordinate));
  const casingProps = {
    coordinates: paths[0],
    strokeColor: style.casingColor,
    strokeWidth: style.casingWidth,
    tappable: false,
    zIndex: FILL_Z_INDEX,
  };

  return (
    <>
      {geometry.type === 'Polygon' ? (
        <Polygon
          // iOS compares holes only by their vertex counts.
          key={drawablePaths.slice(1).join()}
          holes={paths.slice(1)}
          fillColor={style.fillColor}
          {...casingProps}
        />
      ) : (
        <Polyline {...casingProps} />
      )}
      {paths.map((coordinates, index) => (
        <Polyline
          key={index}
          coordinates={coordinates}
          strokeColor={style.strokeColor}
          strokeWidth={style.strokeWidth}
          tappable={false}
          zIndex={OUTLINE_Z_INDEX + zIndex}
          {...(style.isDashed && DASH_PROPS)}
        />
      ))}
    </>
  );
});

const MapFeatures = ({ features }) =>
  features.map(({ id, geometry, style, zIndex = 0 }) => (
    <MapFeature key={id} geometry={geometry} style={style} zIndex={zIndex} />
  ));

export default memo(MapFeatures);
