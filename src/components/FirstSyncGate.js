import { useActions, useSyncStatus } from '../store';
import { getErrorMessage } from '../utils/errors';
import Button from './Button';
import EmptyState from './EmptyState';
import SkeletonRows from './SkeletonRows';

/** Holds back a list's empty state until the first sync shows that the list is empty. */
const FirstSyncGate = ({ variant = 'cards', children }) => {
  const { isFirstSync, isOnline, syncError } = useSyncStatus();
  const { syncRecords } = useActions();

  if (!isFirstSync) {
    return children;
  }
  if (isOnline && !syncError) {
    return <SkeletonRows variant={variant} />;
  }
  return (
    <EmptyState
      icon="cloud-download"
      title="Your records haven’t loaded"
      message={
        isOnline
          ? getErrorMessage(syncError)
          : 'They’ll appear as soon as this phone has a connection.'
      }
    >
      <Button label="Retry" onPress={syncRecords} />
    </EmptyState>
  );
};

export default FirstSyncGate;
