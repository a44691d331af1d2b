import { useNavigation } from '@react-navigation/native';
import {
  formatDocumentNumber,
  formatMoney,
} from '../../../../backend/domain/formatting';
import {
  getProposalDisplayStatus,
  isAwaitingReply,
} from '../../../../backend/domain/statuses';
import { DocumentCard } from '../../../components/documents';
import PropertyThumbnail from '../../../components/imagery/PropertyThumbnail';
import { useRecord, useToday } from '../../../store';
import { describeProgress } from '../proposalProgress';

const ProposalRow = ({ document: proposal }) => {
  const navigation = useNavigation();
  const client =
    useRecord('clients', proposal.clientId) ?? proposal.frozenDetails?.client;
  const property = useRecord('properties', proposal.propertyId);
  const today = useToday();
  const isUndelivered =
    proposal.deliveryStatus === 'failed' && isAwaitingReply(proposal, today);
  const routeName =
    proposal.status === 'draft' ? 'EstimateBuilder' : 'ProposalDetail';

  return (
    <DocumentCard
      leading={<PropertyThumbnail property={property} />}
      title={client?.name}
      caption={`${formatDocumentNumber(proposal)} · ${isUndelivered ? 'Email not delivered' : describeProgress(proposal, today)}`}
      amount={formatMoney(proposal.total, proposal.currency)}
      status={getProposalDisplayStatus(proposal, today)}
      onPress={() =>
        navigation.navigate(routeName, { proposalId: proposal.id })
      }
    />
  );
};

export default ProposalRow;
