import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export const animateCamera = jest.fn();

/** Receives the testID and the props at each render of a Polygon or Polyline. */
export const recordFeatureRender = jest.fn();

const createFeature = testID => props => {
  recordFeatureRender(testID, props);
  return <View testID={testID} {...props} />;
};

export const Overlay = props => <View testID="map-overlay" {...props} />;
export const Polygon = createFeature('map-polygon');
export const Polyline = createFeature('map-polyline');
export const UrlTile = props => <View testID="map-tiles" {...props} />;

const MapView = ({ ref, ...props }) => {
  useImperativeHandle(ref, () => ({ animateCamera }));
  return <View testID="map-view" {...props} />;
};

export default MapView;
