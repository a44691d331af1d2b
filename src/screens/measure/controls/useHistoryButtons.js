import { canRedo, canUndo } from '../editor/history';
import { useEditorDispatch, useEditorState } from '../EditorContext';

const useHistoryButtons = () => {
  const dispatch = useEditorDispatch();
  const [hasUndo, hasRedo] = useEditorState(state => [
    canUndo(state),
    canRedo(state),
  ]);
  return {
    undoProps: {
      icon: 'undo',
      label: 'Undo',
      isDisabled: !hasUndo,
      onPress: () => dispatch({ type: 'undoEdit' }),
    },
    redoProps: {
      icon: 'redo',
      label: 'Redo',
      isDisabled: !hasRedo,
      onPress: () => dispatch({ type: 'redoEdit' }),
    },
  };
};

export default useHistoryButtons;
