import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export const animateCamera = jest.fn();

/** Receives the testID and the props at each render of a map feature. */
export const recordFeatureRender = jest.fn();

const createFeature = testID => props => {
  recordFeatureRender(testID, props);
  return <View testID={testID} {...props} />;
};

export const Overlay = createFeature('map-overlay');
export const Polygon = createFeature('map-polygon');
export const Polyline = createFeature('map-polyline');
export const UrlTile = createFeature('map-tiles');
export const Marker = createFeature('map-marker');

const MapView = ({ ref, ...props }) => {
  useImperativeHandle(ref, () => ({ animateCamera }));
  return <View testID="map-view" {...props} />;
};

export default MapView;
