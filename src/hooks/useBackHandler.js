import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `handler` instead of leaving the screen. */
const useBackHandler = (isEnabled, handler) => {
  const handleBackPress = useEffectEvent(handler);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBackPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
};

export default useBackHandler;
