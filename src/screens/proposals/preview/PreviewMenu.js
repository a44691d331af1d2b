import { useNavigation } from '@react-navigation/native';
import { OverflowMenu } from '../../../components';
import { usePdfDownload } from '../../../components/documents';
import useToast from '../../../hooks/useToast';
import { useIsOwner } from '../../../store';

const PreviewMenu = ({ proposal, uploadSnapshot }) => {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const showToast = useToast();
  const downloadPdf = usePdfDownload('proposals', proposal.id, {
    uploadSnapshot,
  });

  // The menu closes at once, so a toast shows the progress.
  const startDownload = () => {
    showToast('Preparing the PDF…');
    return downloadPdf();
  };

  return (
    <OverflowMenu
      actions={[
        {
          label: 'Download PDF',
          icon: 'download',
          needsConnection: true,
          onPress: startDownload,
        },
        isOwner &&
          proposal.status === 'draft' && {
            label: 'Branding and terms',
            hint: 'Change the logo, color or terms',
            icon: 'palette-outline',
            onPress: () => navigation.navigate('Branding'),
          },
      ]}
    />
  );
};

export default PreviewMenu;
