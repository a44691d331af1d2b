import { useCallback, useState } from 'react';
import { formatMoney } from '../../../../backend/domain/formatting';
import {
  AppText,
  Card,
  ErrorNotice,
  List,
  Notice,
  Screen,
  SectionHeading,
  SkeletonRows,
} from '../../../components';
import { useActions, useChildRecords, useCompany } from '../../../store';
import useClientBalance from '../useClientBalance';
import ClientFacts from './ClientFacts';
import ClientMenu from './ClientMenu';
import NoteSheet from './NoteSheet';
import PropertySection from './PropertySection';
import QuickActions from './QuickActions';
import TimelineRow from './TimelineRow';
import useTimeline from './useTimeline';

const ClientDetail = ({ client }) => {
  const { currency } = useCompany();
  const { syncRecords } = useActions();
  const { balance } = useClientBalance(client.id);
  const properties = useChildRecords('properties', { clientId: client.id });
  const timeline = useTimeline(client.id);
  const [editedNote, setEditedNote] = useState(null);
  const isDeleted = Boolean(client.deletedAt);

  const renderEntry = useCallback(
    ({ item }) => (
      <TimelineRow
        entry={item}
        onEditNote={isDeleted ? undefined : setEditedNote}
      />
    ),
    [isDeleted],
  );

  const header = (
    <>
      {isDeleted ? (
        <Notice
          variant="readOnly"
          message="This client was deleted. Their invoices can still be viewed and paid."
        />
      ) : (
        <>
          <QuickActions
            client={client}
            properties={properties}
            onLogNote={() =>
              setEditedNote({ clientId: client.id, type: 'note', text: '' })
            }
          />
          <PropertySection clientId={client.id} properties={properties} />
        </>
      )}
      <ClientFacts client={client} />
      <SectionHeading title="Timeline" />
    </>
  );

  const emptyTimeline = (
    <Card>
      <AppText color="textSecondary">
        Nothing here yet. Proposals, invoices, payments and your notes will be
        listed here.
      </AppText>
    </Card>
  );

  return (
    <Screen
      title={client.name}
      subtitle={
        balance > 0
          ? `${formatMoney(balance, currency)} outstanding`
          : 'Nothing outstanding'
      }
      headerActions={!isDeleted && <ClientMenu client={client} />}
      hasOverlap
      isScrollable={false}
    >
      <List
        variant="grouped"
        data={timeline.entries}
        renderItem={renderEntry}
        header={header}
        emptyState={
          timeline.isLoading ? <SkeletonRows count={2} /> : emptyTimeline
        }
        footer={
          <ErrorNotice error={timeline.error} onRetry={timeline.loadMore} />
        }
        isLoadingMore={timeline.isLoadingMore}
        onEndReached={timeline.loadMore}
        onRefresh={syncRecords}
      />
      <NoteSheet note={editedNote} onClose={() => setEditedNote(null)} />
    </Screen>
  );
};

export default ClientDetail;
