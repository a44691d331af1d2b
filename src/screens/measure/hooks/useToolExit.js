import { useIsFocused } from '@react-navigation/native';
import useBackHandler from '../../../hooks/useBackHandler';
import useConfirmation from '../../../hooks/useConfirmation';
import useUnsavedGuard from '../../../hooks/useUnsavedGuard';
import { hasUnsavedSketch } from '../editor/editorState';
import { useEditorDispatch, useEditorState } from '../EditorContext';

const DISCARD_SKETCH_CONFIRMATION = {
  title: 'Discard this drawing?',
  message: 'The points you placed haven’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep drawing',
};

/** Returns `closeTool()`, which Android's back button also calls. An unsaved drawing asks first. */
const useToolExit = locator => {
  const dispatch = useEditorDispatch();
  const requestConfirmation = useConfirmation();
  const isFocused = useIsFocused();
  const isSketching = useEditorState(state => state.sketch !== null);
  const hasSelection = useEditorState(state => state.selectedId !== null);
  const isUnsaved = useEditorState(hasUnsavedSketch);

  const closeTool = async () => {
    if (locator.isMovingPin) {
      locator.stopMovingPin();
    } else if (!isSketching) {
      dispatch({ type: 'clearSelection' });
    } else if (
      !isUnsaved ||
      (await requestConfirmation(DISCARD_SKETCH_CONFIRMATION))
    ) {
      dispatch({ type: 'cancelSketch' });
    }
  };

  useUnsavedGuard(isUnsaved);
  useBackHandler(
    isFocused && (locator.isMovingPin || isSketching || hasSelection),
    closeTool,
  );

  return closeTool;
};

export default useToolExit;
