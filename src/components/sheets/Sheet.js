import SheetFrame from './SheetFrame';
import SheetPortal from './SheetPortal';

const Sheet = ({ isVisible, ...frameProps }) => (
  <SheetPortal isVisible={isVisible}>
    <SheetFrame {...frameProps} />
  </SheetPortal>
);

export default Sheet;
