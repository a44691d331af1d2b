import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import useConfirmation from './useConfirmation';

export const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** Asks before leaving the screen while `isDirty`. The returned functions are for after a save. */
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

  const allowLeaving = () => {
    isLeavingAllowed.current = true;
  };

  // The user can open another screen while a request is pending.
  const goBackIfFocused = () => {
    if (navigation.isFocused()) {
      allowLeaving();
      navigation.goBack();
    }
  };

  return { allowLeaving, goBackIfFocused };
};

export default useUnsavedGuard;
