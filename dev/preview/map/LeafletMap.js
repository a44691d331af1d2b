import { StyleSheet, View } from 'react-native';

const LeafletMap = () => <View style={StyleSheet.absoluteFill} />;

export default LeafletMap;
