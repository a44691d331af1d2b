import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useIsKeyboardVisible from './useIsKeyboardVisible';

/** Returns the padding that clears the home indicator, which an open keyboard covers. */
const useBottomPadding = minimumPadding => {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardVisible()
    ? minimumPadding
    : Math.max(bottom, minimumPadding);
};

export default useBottomPadding;
