import { ErrorNotice, Notice } from '../../components';
import { useActions, useSyncStatus } from '../../store';

const ConnectionNotice = () => {
  const { isOnline, syncError } = useSyncStatus();
  const { synchronize } = useActions();

  if (isOnline) {
    return <ErrorNotice error={syncError} onRetry={synchronize} />;
  }
  return (
    <Notice
      variant="warning"
      icon="cloud-off-outline"
      title="Offline."
      message="Changes sync when you’re back online."
      actionLabel="Retry"
      onAction={syncError ? synchronize : undefined}
    />
  );
};

export default ConnectionNotice;
