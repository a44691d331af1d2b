import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** True on a small phone, and where large text leaves as little room. */
const useIsNarrowWindow = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
};

export default useIsNarrowWindow;
