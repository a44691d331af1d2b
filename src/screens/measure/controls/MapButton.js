import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components';
import { sizes } from '../../../constants/theme';

const MapButton = buttonProps => (
  <IconButton variant="floating" style={styles.button} {...buttonProps} />
);

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget },
});

export default MapButton;
