import { useWindowDimensions, View } from 'react-native';
import Button from '../../Button';
import Sheet from '../../sheets/Sheet';
import DraftTotal from './DraftTotal';

/** The sheet keeps its full height, so that the label chips stay in position as the offers change. */
const OffersSheet = ({ draft, isVisible, onClose, children }) => {
  const { height } = useWindowDimensions();
  return (
    <Sheet
      title="Add services"
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          <DraftTotal draft={draft} />
          <Button isWide label="Done" onPress={onClose} />
        </>
      }
    >
      <View style={{ minHeight: height }}>{children}</View>
    </Sheet>
  );
};

export default OffersSheet;
