import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import {
  buildDocumentDetails,
  getPricedShapes,
} from '../../../../backend/domain/documentDetails';
import { formatDocumentNumber } from '../../../../backend/domain/formatting';
import { findPricingErrors } from '../../../../backend/domain/pricing';
import { Button, Screen, SkeletonRows } from '../../../components';
import { SendSheet } from '../../../components/documents';
import ProposalSnapshot from '../../../components/imagery/ProposalSnapshot';
import useProposalSnapshot from '../../../components/imagery/useProposalSnapshot';
import useDisclosure from '../../../hooks/useDisclosure';
import { useCompany, useMeasurements } from '../../../store';
import PreviewMenu from './PreviewMenu';
import PricingErrorNotice from './PricingErrorNotice';
import ProposalDocument from './ProposalDocument';
import SentSnapshot from './SentSnapshot';
import SnapshotFrame from './SnapshotFrame';

const PROPOSAL_ROUTE_NAMES = [
  'EstimateBuilder',
  'ProposalPreview',
  'ProposalDetail',
];

/** Opens the sent proposal in place of the screens that prepared it. */
const openSentProposal = (navigation, proposalId) => {
  const earlierRoutes = navigation
    .getState()
    .routes.filter(({ name }) => !PROPOSAL_ROUTE_NAMES.includes(name));
  navigation.reset({
    index: earlierRoutes.length,
    routes: [
      ...earlierRoutes,
      { name: 'ProposalDetail', params: { proposalId } },
    ],
  });
};

const ProposalPreview = ({ proposal, client, property }) => {
  const navigation = useNavigation();
  const company = useCompany();
  const sendSheet = useDisclosure();
  const { measurements, isLoading } = useMeasurements(property.id);
  const pricedShapes = useMemo(
    () => getPricedShapes(proposal.items, measurements),
    [proposal.items, measurements],
  );
  const snapshot = useProposalSnapshot({ property, shapes: pricedShapes });
  const details =
    proposal.frozenDetails ??
    buildDocumentDetails({ company, client, property, pricedShapes });
  const isDraft = proposal.status === 'draft';
  const uploadSnapshot = isDraft ? snapshot.uploadSnapshot : undefined;
  // A shape edit can leave a line without a quantity, or the discount too large.
  const [pricingError] = isDraft ? findPricingErrors(proposal) : [];

  const snapshotNode = isDraft ? (
    <SnapshotFrame labelTotals={details.labelTotals}>
      <ProposalSnapshot snapshot={snapshot} />
    </SnapshotFrame>
  ) : (
    <SentSnapshot proposal={proposal} />
  );

  return (
    <Screen
      title="Proposal preview"
      subtitle={formatDocumentNumber(proposal)}
      headerActions={
        <PreviewMenu proposal={proposal} uploadSnapshot={uploadSnapshot} />
      }
      footer={
        isDraft && (
          <Button
            isWide
            label="Send"
            icon="send"
            needsConnection
            isDisabled={isLoading || Boolean(pricingError)}
            onPress={sendSheet.open}
          />
        )
      }
    >
      {pricingError && (
        <PricingErrorNotice proposal={proposal} error={pricingError} />
      )}
      {isLoading ? (
        <SkeletonRows count={4} />
      ) : (
        <ProposalDocument
          proposal={proposal}
          details={details}
          snapshot={snapshotNode}
        />
      )}
      <SendSheet
        type="proposals"
        document={proposal}
        isVisible={sendSheet.isOpen}
        uploadSnapshot={uploadSnapshot}
        onSent={() => openSentProposal(navigation, proposal.id)}
        onClose={sendSheet.close}
      />
    </Screen>
  );
};

export default ProposalPreview;
