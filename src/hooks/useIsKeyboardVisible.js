import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

export const subscribeToKeyboard = listener => {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(eventName =>
    Keyboard.addListener(eventName, listener),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
};

const useIsKeyboardVisible = () =>
  useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());

export default useIsKeyboardVisible;
