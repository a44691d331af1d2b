import { Button, OverflowMenu, Screen } from '../../components';
import {
  DraftEditor,
  DraftTotal,
  formatDraftSubtitle,
  MissingDocumentScreen,
  useDraftEditor,
} from '../../components/documents';
import InvoiceDetail from './detail/InvoiceDetail';

/** The editor and the detail replace each other, so Back leaves both. */
const InvoiceEditorScreen = ({ navigation, route }) => {
  const { invoiceId, clientId } = route.params;
  const editor = useDraftEditor('invoices', { id: invoiceId, clientId });
  const { draft } = editor;

  if (!draft) {
    return <MissingDocumentScreen type="invoices" />;
  }
  if (draft.status !== 'draft' || draft.proposalId) {
    return <InvoiceDetail invoice={draft} />;
  }

  const deleteAction = {
    label: 'Delete draft',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: editor.deleteDraft,
  };

  return (
    <Screen
      title={draft.number ? `Invoice ${draft.number}` : 'New invoice'}
      subtitle={formatDraftSubtitle(editor)}
      headerActions={
        editor.isStored && <OverflowMenu actions={[deleteAction]} />
      }
      footer={
        <>
          <DraftTotal draft={draft} />
          <Button
            isWide
            label="Review"
            isDisabled={draft.items.length === 0}
            onPress={() =>
              navigation.replace('InvoiceDetail', { invoiceId: draft.id })
            }
          />
        </>
      }
    >
      <DraftEditor editor={editor} />
    </Screen>
  );
};

export default InvoiceEditorScreen;
