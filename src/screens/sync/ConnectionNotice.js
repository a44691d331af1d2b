import { ErrorNotice, Notice } from '../../components';
import { useActions, useSyncStatus } from '../../store';

const ConnectionNotice = () => {
  const { isOnline, syncError } = useSyncStatus();
  const { syncRecords } = useActions();

  if (isOnline) {
    return <ErrorNotice error={syncError} onRetry={syncRecords} />;
  }
  return (
    <Notice
      variant="warning"
      icon="cloud-off-outline"
      title="Offline."
      message="Changes sync when you’re back online."
      actionLabel="Retry"
      onAction={syncError ? syncRecords : undefined}
    />
  );
};

export default ConnectionNotice;
