import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

/** Holds `{ store, dispatch }`. Parts subscribe by selector, so a drag renders only those that show it. */
export const EditorContext = createContext(null);

export const useEditorState = selector =>
  useStore(useContext(EditorContext).store, useShallow(selector));

export const useEditorDispatch = () => useContext(EditorContext).dispatch;
