import { formatDocumentNumber } from '../../../backend/domain/formatting';
import { Button, Screen } from '../../components';
import {
  DraftEditor,
  DraftTotal,
  formatDraftSubtitle,
  MissingDocumentScreen,
  useDraftEditor,
} from '../../components/documents';
import { useRecord } from '../../store';
import ProposalDetail from '../proposals/detail/ProposalDetail';
import EstimateMenu from './EstimateMenu';

const EstimateBuilderScreen = ({ navigation, route }) => {
  const { proposalId, propertyId } = route.params;
  const clientId = useRecord('properties', propertyId)?.clientId;
  const editor = useDraftEditor('proposals', {
    id: proposalId,
    clientId,
    propertyId,
  });
  const { draft } = editor;

  if (!draft) {
    return <MissingDocumentScreen type="proposals" />;
  }
  if (draft.status !== 'draft') {
    return <ProposalDetail proposal={draft} />;
  }

  const openMeasure = () =>
    navigation.push('Measure', {
      propertyId: draft.propertyId,
      proposalId: draft.id,
    });

  return (
    <Screen
      title={
        draft.number
          ? `Estimate ${formatDocumentNumber(draft)}`
          : 'New estimate'
      }
      subtitle={formatDraftSubtitle(editor)}
      headerActions={<EstimateMenu editor={editor} onMeasure={openMeasure} />}
      footer={
        <>
          <DraftTotal draft={draft} />
          <Button
            isWide
            label="Preview"
            isDisabled={draft.items.length === 0}
            onPress={() =>
              navigation.navigate('ProposalPreview', { proposalId: draft.id })
            }
          />
        </>
      }
    >
      <DraftEditor editor={editor} onMeasure={openMeasure} />
    </Screen>
  );
};

export default EstimateBuilderScreen;
