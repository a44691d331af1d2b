import { useImperativeHandle } from 'react';

export {
  ScrollView as BottomSheetScrollView,
  View as BottomSheetView,
} from 'react-native';

/** Unlike the library's own mock, this one reports that it has closed. */
const BottomSheet = ({ ref, onClose, children }) => {
  useImperativeHandle(ref, () => ({
    forceClose: onClose,
    close: onClose,
    collapse: jest.fn(),
    expand: jest.fn(),
    snapToIndex: jest.fn(),
  }));
  return children;
};

export default BottomSheet;
