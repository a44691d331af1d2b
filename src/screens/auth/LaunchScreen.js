import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import AppMark from './AppMark';

/** Continues the native launch screen while the session is read. */
const LaunchScreen = () => (
  <View
    accessible
    role="progressbar"
    aria-label="Opening Yardmark"
    style={styles.screen}
  >
    <AppMark size={sizes.launchIcon} />
  </View>
);

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
});

export default LaunchScreen;
