import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import useConfirmation from './useConfirmation';

export const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before leaving the screen while `isDirty`. Returns `allowLeaving()`,
 * to be called before navigating away after a save.
 */
const useUnsavedGuard = isDirty => {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (
      isLeavingAllowed.current ||
      (await requestConfirmation(DISCARD_CONFIRMATION))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
};

export default useUnsavedGuard;
