import { useState, useSyncExternalStore } from 'react';
import { Keyboard, View } from 'react-native';
import { subscribeToKeyboard } from '../../hooks/useIsKeyboardVisible';

const getKeyboardTop = () => Keyboard.metrics()?.screenY ?? Infinity;

/** Unlike KeyboardAvoidingView, this also clears a keyboard that was open before it mounted. */
const KeyboardSafeView = ({ style, ...viewProps }) => {
  const [height, setHeight] = useState(0);
  const keyboardTop = useSyncExternalStore(subscribeToKeyboard, getKeyboardTop);
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[style, { paddingBottom: Math.max(height - keyboardTop, 0) }]}
      {...viewProps}
    />
  );
};

export default KeyboardSafeView;
