import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '../../../../backend/domain/formatting';
import { usePdfDownload } from '../../../components/documents';
import useConfirmation from '../../../hooks/useConfirmation';
import useToast from '../../../hooks/useToast';
import { usePlatform } from '../../../platform/PlatformContext';
import { useActions } from '../../../store';

const ISSUE_CONFIRMATION = {
  title: 'Issue this invoice?',
  message:
    'Its pay link starts working, and its items can no longer be changed. No email is sent.',
  confirmLabel: 'Issue invoice',
  isDestructive: false,
};

const buildVoidConfirmation = ({ number, amountPaid, currency }) => ({
  title: `Void ${number}?`,
  message: [
    'Its pay link closes and its balance is no longer owed.',
    amountPaid > 0 &&
      `The ${formatMoney(amountPaid, currency)} already paid stays on record.`,
    'This can’t be undone.',
  ]
    .filter(Boolean)
    .join(' '),
  confirmLabel: 'Void invoice',
});

/** Returns what can be done with an invoice, each as the props of a Button or an ActionSheet action. */
const useInvoiceActions = invoice => {
  const navigation = useNavigation();
  const { clipboard, share } = usePlatform();
  const { createPayLink, voidInvoice } = useActions();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const downloadPdf = usePdfDownload('invoices', invoice.id);
  const { id, clientId, proposalId } = invoice;

  const openScreen = (routeName, params) =>
    navigation.navigate(routeName, params, { pop: true });

  const providePayLink = async onLink => {
    if (invoice.issuedAt || (await requestConfirmation(ISSUE_CONFIRMATION))) {
      await onLink(await createPayLink(id));
    }
  };

  const copyLink = async link => {
    await clipboard.copyText(link);
    showToast('Pay link copied');
  };

  const confirmVoid = async () => {
    if (await requestConfirmation(buildVoidConfirmation(invoice))) {
      await voidInvoice(id);
      showToast(`${invoice.number} voided`);
    }
  };

  return {
    copyPayLink: {
      label: 'Copy pay link',
      icon: 'link-variant',
      needsConnection: true,
      onPress: () => providePayLink(copyLink),
    },
    sharePayLink: {
      label: 'Share pay link',
      hint: 'By text message or another app',
      icon: 'share-variant',
      needsConnection: true,
      onPress: () => providePayLink(share.shareText),
    },
    downloadPdf: {
      label: 'Download PDF',
      icon: 'download',
      needsConnection: true,
      onPress: downloadPdf,
    },
    editDraft: {
      label: 'Edit invoice',
      icon: 'pencil',
      onPress: () => navigation.replace('InvoiceEditor', { invoiceId: id }),
    },
    openProposal: {
      label: 'View proposal',
      icon: 'clipboard-text-outline',
      onPress: () => openScreen('ProposalDetail', { proposalId }),
    },
    openClient: {
      label: 'View client',
      icon: 'account-outline',
      onPress: () => openScreen('ClientDetail', { clientId }),
    },
    voidInvoice: {
      label: 'Void',
      icon: 'cancel',
      isDestructive: true,
      needsConnection: true,
      onPress: confirmVoid,
    },
  };
};

export default useInvoiceActions;
