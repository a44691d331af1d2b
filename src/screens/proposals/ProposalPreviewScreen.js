import { MissingDocumentScreen } from '../../components/documents';
import { useRecord } from '../../store';
import ProposalPreview from './preview/ProposalPreview';

const ProposalPreviewScreen = ({ route }) => {
  const proposal = useRecord('proposals', route.params.proposalId);
  const client = useRecord('clients', proposal?.clientId);
  const property = useRecord('properties', proposal?.propertyId);

  return client && property ? (
    <ProposalPreview proposal={proposal} client={client} property={property} />
  ) : (
    <MissingDocumentScreen type="proposals" />
  );
};

export default ProposalPreviewScreen;
