import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const subscribeToKeyboard = listener => {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(eventName =>
    Keyboard.addListener(eventName, listener),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
};

/** Returns the padding that clears the home indicator, which an open keyboard covers. */
const useBottomPadding = minimumPadding => {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible(),
  );
  return isKeyboardVisible ? minimumPadding : Math.max(bottom, minimumPadding);
};

export default useBottomPadding;
