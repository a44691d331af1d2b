import { Piscina } from 'piscina';
import { createBoundedQueue } from '../../utils/createBoundedQueue.js';

const THREAD_COUNT = 2;

const pool = new Piscina({
  filename: new URL('bcryptTasks.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: THREAD_COUNT,
  idleTimeout: 60_000,
});

const runInQueue = createBoundedQueue({
  concurrency: THREAD_COUNT,
  maximumWaiting: 500,
});

/**
 * Runs a task of bcryptTasks.js in a worker thread, because bcryptjs blocks the
 * event loop. A task can wait for seconds, so never run one in a transaction.
 */
export const runBcryptTask = (name, input) =>
  runInQueue(() => pool.run(input, { name }));
