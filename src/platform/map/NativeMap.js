import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';

const NativeMap = () => (
  <MapView
    provider="google"
    mapType="satellite"
    style={StyleSheet.absoluteFill}
  />
);

export default NativeMap;
