import { MissingDocumentScreen } from '../../components/documents';
import { useRecord } from '../../store';
import ProposalDetail from './detail/ProposalDetail';

const ProposalDetailScreen = ({ route }) => {
  const proposal = useRecord('proposals', route.params.proposalId);
  return proposal ? (
    <ProposalDetail proposal={proposal} />
  ) : (
    <MissingDocumentScreen type="proposals" />
  );
};

export default ProposalDetailScreen;
