import { useNavigation } from '@react-navigation/native';
import { OverflowMenu } from '../../../components';
import useConfirmation from '../../../hooks/useConfirmation';
import useToast from '../../../hooks/useToast';
import { useActions, useChildRecords } from '../../../store';

const SOFT_DELETE_MESSAGE =
  'They’ll be removed from your client list. Their invoices stay visible, and they can still pay what they owe.';
const HARD_DELETE_MESSAGE =
  'Their properties, measurements, notes and proposals will be deleted too, and any proposal links you sent will stop working. This can’t be undone.';

const ClientMenu = ({ client }) => {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { deleteClient } = useActions();
  const clientId = client.id;
  const hasInvoices = useChildRecords('invoices', { clientId }).length > 0;

  const requestDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${client.name}?`,
      message: hasInvoices ? SOFT_DELETE_MESSAGE : HARD_DELETE_MESSAGE,
      confirmLabel: 'Delete client',
    });
    if (isConfirmed) {
      await deleteClient(clientId);
      showToast('Client deleted');
      // The user can open another screen while the request is pending.
      if (navigation.isFocused()) {
        navigation.popToTop();
      }
    }
  };

  return (
    <OverflowMenu
      title={client.name}
      actions={[
        {
          label: 'Edit client',
          icon: 'pencil',
          onPress: () => navigation.navigate('ClientForm', { clientId }),
        },
        {
          label: 'Add a property',
          icon: 'map-marker-plus',
          onPress: () =>
            navigation.navigate('ClientForm', {
              clientId,
              isAddingProperty: true,
            }),
        },
        {
          label: 'New invoice',
          icon: 'receipt-text-plus',
          onPress: () => navigation.navigate('InvoiceEditor', { clientId }),
        },
        {
          label: 'Delete client',
          icon: 'trash-can',
          isDestructive: true,
          needsConnection: true,
          onPress: requestDeletion,
        },
      ]}
    />
  );
};

export default ClientMenu;
