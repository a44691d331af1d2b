import { useNavigation } from '@react-navigation/native';
import { OverflowMenu } from '../../components';
import useDisclosure from '../../hooks/useDisclosure';
import { useIsOwner } from '../../store';
import SavePackageSheet from './SavePackageSheet';
import useEstimateCopy from './useEstimateCopy';

const EstimateMenu = ({
  editor: { draft, isStored, deleteDraft },
  onMeasure,
}) => {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const copyEstimate = useEstimateCopy();
  const packageSheet = useDisclosure();
  const hasLines = draft.items.length > 0;

  const openCopy = async () => {
    const copy = await copyEstimate(draft);
    navigation.replace('EstimateBuilder', { proposalId: copy.id });
  };

  return (
    <>
      <OverflowMenu
        actions={[
          {
            label: 'Edit measurements',
            hint: 'Linked quantities follow the shapes',
            icon: 'vector-polygon',
            onPress: onMeasure,
          },
          hasLines &&
            isOwner && {
              label: 'Save as a package',
              hint: 'Add these items to any job in one tap',
              icon: 'package-variant-closed',
              needsConnection: true,
              onPress: packageSheet.open,
            },
          hasLines && {
            label: 'Copy estimate',
            hint: 'Offer another version of this job',
            icon: 'content-copy',
            onPress: openCopy,
          },
          isStored && {
            label: 'Delete estimate',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteDraft,
          },
        ]}
      />
      <SavePackageSheet
        items={draft.items}
        isVisible={packageSheet.isOpen}
        onClose={packageSheet.close}
      />
    </>
  );
};

export default EstimateMenu;
