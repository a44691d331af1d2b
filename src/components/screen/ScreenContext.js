import { createContext } from 'react';
import { spacing } from '../../constants/theme';

/** What a screen's scrolling body needs from the frame around it. */
export const ScreenContext = createContext({
  contentPadding: { padding: spacing.lg },
  onScroll: undefined,
});
