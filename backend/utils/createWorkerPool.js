import { Piscina } from 'piscina';
import { createBoundedQueue } from './createBoundedQueue.js';

/**
 * Returns a bounded queue that passes each task the worker pool once a thread is
 * free. Threads start on demand and stop when idle.
 * @param {{ moduleUrl: URL, threadCount: number, maximumWaiting: number }} options
 */
export const createWorkerPool = ({
  moduleUrl,
  threadCount,
  maximumWaiting,
}) => {
  const pool = new Piscina({
    filename: moduleUrl.href,
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: 60_000,
  });
  const runInQueue = createBoundedQueue({
    concurrency: threadCount,
    maximumWaiting,
  });
  return task => runInQueue(() => task(pool));
};
