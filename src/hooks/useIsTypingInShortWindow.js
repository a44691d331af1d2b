import { useWindowDimensions } from 'react-native';
import useIsKeyboardVisible from './useIsKeyboardVisible';

const SHORT_HEIGHT = 500;

/** True on a phone in landscape with the keyboard open, where no title fits above a field. */
const useIsTypingInShortWindow = () => {
  const { height } = useWindowDimensions();
  return useIsKeyboardVisible() && height < SHORT_HEIGHT;
};

export default useIsTypingInShortWindow;
