import PQueue from 'p-queue';
import { createBusyError } from './HttpError.js';

/**
 * Returns a task runner that answers 503 once `maximumWaiting` tasks wait, and
 * in place of a task whose turn comes after `maximumWaitMs`.
 */
export const createBoundedQueue = ({
  concurrency,
  maximumWaiting,
  maximumWaitMs = Infinity,
}) => {
  const queue = new PQueue({ concurrency });
  return async task => {
    if (queue.size >= maximumWaiting) {
      throw createBusyError();
    }
    const deadlineMs = performance.now() + maximumWaitMs;
    return queue.add(() => {
      if (performance.now() > deadlineMs) {
        throw createBusyError();
      }
      return task();
    });
  };
};
