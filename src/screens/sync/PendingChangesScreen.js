import { formatNumber } from '../../../backend/domain/formatting';
import {
  Button,
  EmptyState,
  List,
  Screen,
  SectionHeading,
} from '../../components';
import { useActions, usePendingChanges } from '../../store';
import ChangeRow from './ChangeRow';
import ConnectionNotice from './ConnectionNotice';
import ProblemList from './ProblemList';

const renderChange = ({ item }) => <ChangeRow change={item} />;

const PendingChangesScreen = ({ navigation }) => {
  const changes = usePendingChanges();
  const { syncRecords } = useActions();
  const blockedChanges = changes.filter(change => change.problem);
  const waitingChanges = changes.filter(change => !change.problem);
  const hasWaitingChanges = waitingChanges.length > 0;

  return (
    <Screen
      title="Pending changes"
      subtitle={
        changes.length > 0
          ? `${formatNumber(changes.length)} saved on this phone`
          : undefined
      }
      hasSyncBanner={false}
      isScrollable={false}
      footer={
        hasWaitingChanges && (
          <Button
            label="Sync now"
            icon="sync"
            onPress={syncRecords}
            needsConnection
            isWide
          />
        )
      }
    >
      <List
        variant="grouped"
        data={waitingChanges}
        renderItem={renderChange}
        onRefresh={syncRecords}
        header={
          <>
            <ConnectionNotice />
            {blockedChanges.length > 0 && (
              <ProblemList changes={blockedChanges} />
            )}
            {hasWaitingChanges && <SectionHeading title="Waiting to sync" />}
          </>
        }
        emptyState={
          changes.length === 0 ? (
            <EmptyState
              icon="cloud-check-outline"
              title="Everything is synced"
              message="Work you do without signal waits here until you’re back online."
            >
              <Button label="Done" onPress={navigation.goBack} />
            </EmptyState>
          ) : null
        }
      />
    </Screen>
  );
};

export default PendingChangesScreen;
