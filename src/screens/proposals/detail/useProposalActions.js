import { useNavigation } from '@react-navigation/native';
import { usePdfDownload } from '../../../components/documents';
import useToast from '../../../hooks/useToast';
import { usePlatform } from '../../../platform/PlatformContext';
import { useActions, useApi, useChildRecords, useRecord } from '../../../store';
import useEstimateCopy from '../../estimates/useEstimateCopy';

/** Returns what can be done with a proposal, each as the props of a Button or an ActionSheet action. */
const useProposalActions = proposal => {
  const navigation = useNavigation();
  const api = useApi();
  const { clipboard, share } = usePlatform();
  const { convertProposal, createRevision } = useActions();
  const showToast = useToast();
  const copyEstimate = useEstimateCopy();
  const downloadPdf = usePdfDownload('proposals', proposal.id);
  const invoice = useRecord('invoices', proposal.invoiceId);
  const draftRevision = useChildRecords('proposals', {
    propertyId: proposal.propertyId,
  }).find(
    ({ number, status }) => number === proposal.number && status === 'draft',
  );
  const link = api.resolveUrl(`/p/${proposal.publicToken}`);

  // The user can leave the screen while a request is pending.
  const openIfFocused = (routeName, params) => {
    if (navigation.isFocused()) {
      navigation.push(routeName, params);
    }
  };

  const openBuilder = ({ id }) =>
    openIfFocused('EstimateBuilder', { proposalId: id });

  const copyLink = async () => {
    await clipboard.copyText(link);
    showToast('Link copied');
  };

  // Converting again returns the same invoice, which fetches one that sync left out.
  const openInvoice = async () => {
    const { id } = invoice ?? (await convertProposal(proposal.id));
    openIfFocused('InvoiceDetail', { invoiceId: id });
  };

  return {
    editDraft: {
      label: 'Edit estimate',
      onPress: () =>
        navigation.replace('EstimateBuilder', { proposalId: proposal.id }),
    },
    reviseProposal: {
      label: draftRevision ? 'Edit revision' : 'Revise',
      icon: 'pencil',
      needsConnection: !draftRevision,
      onPress: async () =>
        openBuilder(draftRevision ?? (await createRevision(proposal.id))),
    },
    openInvoice: {
      label: proposal.invoiceId ? 'Open invoice' : 'Convert to invoice',
      icon: 'receipt-text',
      needsConnection: !invoice,
      onPress: openInvoice,
    },
    openReplacement: {
      label: 'Open the newer revision',
      onPress: () =>
        navigation.replace('ProposalDetail', {
          proposalId: proposal.supersededById,
        }),
    },
    copyLink: { label: 'Copy link', icon: 'link-variant', onPress: copyLink },
    shareLink: {
      label: 'Share link',
      hint: 'By text message or another app',
      icon: 'share-variant',
      onPress: () => share.shareText(link),
    },
    downloadPdf: {
      label: 'Download PDF',
      icon: 'download',
      needsConnection: true,
      onPress: downloadPdf,
    },
    openPreview: {
      label: 'Preview',
      hint: 'See it as the client does',
      icon: 'eye-outline',
      onPress: () =>
        navigation.navigate('ProposalPreview', { proposalId: proposal.id }),
    },
    copyEstimate: {
      label: 'Copy to a new estimate',
      icon: 'content-copy',
      onPress: async () => openBuilder(await copyEstimate(proposal)),
    },
    openClient: {
      label: 'View client',
      icon: 'account-outline',
      onPress: () =>
        navigation.navigate(
          'ClientDetail',
          { clientId: proposal.clientId },
          { pop: true },
        ),
    },
  };
};

export default useProposalActions;
