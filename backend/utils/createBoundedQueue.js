import PQueue from 'p-queue';
import { createBusyError } from './HttpError.js';

/** Returns a task runner that answers 503 once `maximumWaiting` tasks wait. */
export const createBoundedQueue = ({ concurrency, maximumWaiting }) => {
  const queue = new PQueue({ concurrency });
  return async task => {
    if (queue.size >= maximumWaiting) {
      throw createBusyError();
    }
    return queue.add(task);
  };
};
