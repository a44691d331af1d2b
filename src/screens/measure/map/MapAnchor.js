import { StyleSheet, View } from 'react-native';

const BOX = { width: 200, height: 100 };

/** Centers a decoration on `point`. Touches pass through it to the map. */
const MapAnchor = ({ point: [x, y], children }) => (
  <View
    aria-hidden
    style={[styles.box, { left: x - BOX.width / 2, top: y - BOX.height / 2 }]}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({
  box: {
    ...BOX,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

export default MapAnchor;
