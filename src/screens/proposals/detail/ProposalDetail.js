import { StyleSheet, View } from 'react-native';
import { formatDocumentNumber } from '../../../../backend/domain/formatting';
import {
  getProposalDisplayStatus,
  isAwaitingReply,
} from '../../../../backend/domain/statuses';
import {
  Button,
  Card,
  OverflowMenu,
  Row,
  Screen,
  SectionHeading,
} from '../../../components';
import {
  DeliveryNotice,
  DocumentItems,
  NotesCard,
  SendSheet,
} from '../../../components/documents';
import { spacing } from '../../../constants/theme';
import useDisclosure from '../../../hooks/useDisclosure';
import { useActions, useRecord, useToday } from '../../../store';
import { splitAddress } from '../../../utils/text';
import SentSnapshot from '../preview/SentSnapshot';
import ProposalFooter from './ProposalFooter';
import ProposalSummary from './ProposalSummary';
import StatusHistory from './StatusHistory';
import useProposalActions from './useProposalActions';

const ProposalDetail = ({ proposal }) => {
  const { syncRecords } = useActions();
  const client = useRecord('clients', proposal.clientId);
  const today = useToday();
  const actions = useProposalActions(proposal);
  const sendSheet = useDisclosure();
  const status = getProposalDisplayStatus(proposal, today);
  const hasLink = status !== 'draft';
  const hasActiveClient = Boolean(client) && !client.deletedAt;

  return (
    <Screen
      title={formatDocumentNumber(proposal)}
      subtitle={client?.name}
      hasOverlap
      onRefresh={syncRecords}
      headerActions={
        <OverflowMenu
          actions={[
            actions.openPreview,
            hasLink && actions.shareLink,
            hasActiveClient && actions.copyEstimate,
            hasActiveClient && actions.openClient,
          ]}
        />
      }
      footer={
        <ProposalFooter
          status={status}
          actions={actions}
          onResend={sendSheet.open}
        />
      }
    >
      <ProposalSummary proposal={proposal} status={status} />
      {isAwaitingReply(proposal, today) && (
        <DeliveryNotice document={proposal} onResend={sendSheet.open} />
      )}
      <Row isWrapping>
        {hasLink && (
          <Button isWide variant="surface" size="small" {...actions.copyLink} />
        )}
        <Button
          isWide
          variant="surface"
          size="small"
          {...actions.downloadPdf}
        />
      </Row>
      <SectionHeading title="History" />
      <StatusHistory proposal={proposal} status={status} />
      <SectionHeading
        title={
          splitAddress(proposal.frozenDetails?.propertyAddress ?? 'Items')
            .street
        }
      />
      <Card style={styles.itemsCard}>
        <SentSnapshot proposal={proposal} />
        <View style={styles.items}>
          <DocumentItems document={proposal} />
        </View>
      </Card>
      <NotesCard document={proposal} />
      <SendSheet
        type="proposals"
        document={proposal}
        isVisible={sendSheet.isOpen}
        onClose={sendSheet.close}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  itemsCard: { padding: 0, overflow: 'hidden' },
  items: { paddingHorizontal: spacing.lg },
});

export default ProposalDetail;
