import { Piscina } from 'piscina';
import {
  assertNoFieldErrors,
  ValidationError,
} from '../../domain/ValidationError.js';
import { createBoundedQueue } from '../../utils/createBoundedQueue.js';

const THREAD_COUNT = 3;
const TIMEOUT_SECONDS = 10;

const pool = new Piscina({
  filename: new URL('geometryTasks.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: THREAD_COUNT,
  idleTimeout: 60_000,
});

const runQueuedTask = createBoundedQueue({
  concurrency: THREAD_COUNT,
  maximumWaiting: 100,
});

/**
 * Runs a task of geometryTasks.js in a worker thread, because merging many
 * shapes can take seconds, which other requests must not wait for.
 */
export const runGeometryTask = (name, ...taskArguments) =>
  runQueuedTask(async () => {
    const signal = AbortSignal.timeout(TIMEOUT_SECONDS * 1000);
    try {
      const { result, errors } = await pool.run(
        { name, taskArguments },
        { signal },
      );
      assertNoFieldErrors(errors);
      return result;
    } catch (error) {
      if (signal.aborted) {
        throw new ValidationError(
          'items',
          `These shapes take more than ${TIMEOUT_SECONDS} seconds to measure. Use fewer or simpler shapes.`,
        );
      }
      throw error;
    }
  });
