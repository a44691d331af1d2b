import { Screen, SkeletonRows } from '../components';
import { useIsLoadingRecords } from '../store';

/** Shows a placeholder for a screen that opens before all stored records are read. */
const RecordLoadGate = ({ children, ...screenProps }) =>
  useIsLoadingRecords() ? (
    <Screen {...screenProps}>
      <SkeletonRows variant="cards" />
    </Screen>
  ) : (
    children
  );

export default RecordLoadGate;
