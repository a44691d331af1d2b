import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../../backend/domain/formatting';
import useConfirmation from '../../hooks/useConfirmation';
import useToast from '../../hooks/useToast';
import { useActions } from '../../store';
import { getEditorRoute } from './useChangeDescription';

const describeLoss = dependentCount =>
  dependentCount > 0
    ? `What you entered will be lost, along with ${formatCount(dependentCount, 'change that depends', 'changes that depend')} on it.`
    : 'What you entered on this phone will be lost.';

/** Returns the `{ label, onPress }` ways out of a problem, the main one last. */
const useProblemChoices = change => {
  const { id, type, value, lastValue, problem } = change;
  const navigation = useNavigation();
  const actions = useActions();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const openEditor = recordId =>
    navigation.navigate(
      ...getEditorRoute(type, { ...lastValue, id: recordId }),
    );

  const createChoice = (label, runAction, toastMessage) => ({
    label,
    onPress: async () => {
      await runAction(id);
      showToast(toastMessage);
    },
  });

  const confirmDiscard = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this change?',
      message: describeLoss(actions.countDependentChanges(change)),
      confirmLabel: 'Discard change',
    });
    if (isConfirmed) {
      await actions.discardChange(id);
      showToast('Change discarded');
    }
  };

  const keepAsNewDraft = async () => {
    const draftId = await actions.keepAsNewDraft(id);
    showToast('Saved as a new draft', {
      actionLabel: 'Open',
      onAction: () => openEditor(draftId),
    });
  };

  const keepMine = () => actions.resolveConflict(id, 'mine');
  const keepTheirs = () => actions.resolveConflict(id, 'theirs');
  const discardChoice = { label: 'Discard', onPress: confirmDiscard };

  if (!value) {
    const keepChoice = createChoice(
      'Don’t delete',
      actions.discardChange,
      'Not deleted',
    );
    return problem.kind === 'editedBeforeDeletion'
      ? [createChoice('Delete anyway', keepMine, 'Deleted'), keepChoice]
      : [keepChoice];
  }

  switch (problem.kind) {
    case 'conflict':
      return [
        createChoice('Use theirs', keepTheirs, 'Kept their version'),
        createChoice('Keep mine', keepMine, 'Kept your version'),
      ];
    case 'frozen':
      return [
        discardChoice,
        { label: 'Keep as new draft', onPress: keepAsNewDraft },
      ];
    case 'deleted':
    case 'parentDeleted':
      return [
        discardChoice,
        createChoice(
          'Restore',
          actions.restoreChange,
          'Restored with your changes',
        ),
      ];
    default:
      return [
        discardChoice,
        { label: 'Retry', onPress: () => actions.retryChange(id) },
        { label: 'Fix', onPress: () => openEditor(id) },
      ];
  }
};

export default useProblemChoices;
