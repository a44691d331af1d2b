import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import InputOutline from './InputOutline';

/** Looks like a text box, shows `text` and opens a picker. */
const PickerButton = ({
  label,
  text,
  placeholder = 'Choose',
  icon,
  hasError,
  onPress,
}) => (
  <Touchable label={`${label}, ${text ?? placeholder}`} onPress={onPress}>
    <InputOutline hasError={hasError}>
      <AppText
        variant="bodyLarge"
        color={text ? 'text' : 'textMuted'}
        style={styles.text}
      >
        {text ?? placeholder}
      </AppText>
      <Icon name={icon} color="textMuted" />
    </InputOutline>
  </Touchable>
);

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
});

export default PickerButton;
