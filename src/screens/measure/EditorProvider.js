import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';
import { usePlatform } from '../../platform/PlatformContext';
import { reduceEditor } from './editor/editorReducer';
import { createEditorState } from './editor/editorState';
import { EditorContext } from './EditorContext';
import useChangeSaver from './hooks/useChangeSaver';

const createEditor = (initialValues, dependencies) => {
  const store = createStore(() => createEditorState(initialValues));
  const dispatch = action =>
    store.setState(state => reduceEditor(state, action, dependencies));
  return { store, dispatch };
};

/** Connects the pure editor to the app: saved records flow in; changes and haptics flow out. */
const EditorProvider = ({ property, shapes, initialViewport, children }) => {
  const { createId, haptics } = usePlatform();
  const saveChange = useChangeSaver(property.id);
  const { boundary = null, boundarySource = null } = property;
  const [editor] = useState(() =>
    createEditor(
      { shapes, lot: { boundary, boundarySource }, viewport: initialViewport },
      { createId },
    ),
  );

  useLayoutEffect(() => {
    editor.dispatch({
      type: 'replaceSavedData',
      shapes,
      lot: { boundary, boundarySource },
    });
  }, [editor, shapes, boundary, boundarySource]);

  const playFeedback = ({ lastFeedback, errorMessage }) => {
    if (lastFeedback.type === 'warning') {
      haptics.playWarning();
      AccessibilityInfo.announceForAccessibility(errorMessage);
    } else {
      haptics.playTap();
    }
  };

  const runSideEffects = useEffectEvent((state, previousState) => {
    if (state.lastFeedback !== previousState.lastFeedback) {
      playFeedback(state);
    }
    if (state.lastChange !== previousState.lastChange) {
      saveChange(state.lastChange);
    }
  });

  useLayoutEffect(
    () =>
      editor.store.subscribe((state, previousState) =>
        runSideEffects(state, previousState),
      ),
    [editor],
  );

  return <EditorContext value={editor}>{children}</EditorContext>;
};

export default EditorProvider;
