import { useRef, useState } from 'react';
import {
  getErrorMessage,
  isRetryable,
  logUnexpectedError,
} from '../utils/errors';
import useToast from './useToast';

/**
 * Tracks the promise that `action` may return. Calls are ignored while it is
 * pending, and a rejection is shown as a toast.
 */
const useAsyncAction = action => {
  const showToast = useToast();
  const isPending = useRef(false);
  const [isWorking, setIsWorking] = useState(false);

  const trackPromise = async (promise, retryAction) => {
    isPending.current = true;
    setIsWorking(true);
    try {
      await promise;
    } catch (error) {
      logUnexpectedError(error);
      showToast(getErrorMessage(error), {
        variant: 'error',
        actionLabel: 'Retry',
        onAction: isRetryable(error) ? retryAction : undefined,
      });
    } finally {
      isPending.current = false;
      setIsWorking(false);
    }
  };

  const runAction = (...actionArguments) => {
    const result = isPending.current ? undefined : action(...actionArguments);
    return result?.then
      ? trackPromise(result, () => runAction(...actionArguments))
      : undefined;
  };

  return { runAction, isWorking };
};

export default useAsyncAction;
