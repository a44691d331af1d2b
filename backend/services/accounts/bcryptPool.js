import { createWorkerPool } from '../../utils/createWorkerPool.js';

const runWithPool = createWorkerPool({
  moduleUrl: new URL('bcryptTasks.js', import.meta.url),
  threadCount: 2,
  maximumWaiting: 500,
});

/**
 * Runs a task of bcryptTasks.js in a worker thread, because bcryptjs blocks the
 * event loop. A task can wait for seconds, so never run one in a transaction.
 */
export const runBcryptTask = (name, input) =>
  runWithPool(pool => pool.run(input, { name }));
