import { KeyboardAvoidingView } from 'react-native';

/** A full-window view whose bottom padding clears the keyboard. */
const KeyboardSafeView = viewProps => (
  <KeyboardAvoidingView behavior="padding" {...viewProps} />
);

export default KeyboardSafeView;
