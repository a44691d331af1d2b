import {
  assertNoFieldErrors,
  ValidationError,
} from '../../domain/ValidationError.js';
import { createWorkerPool } from '../../utils/createWorkerPool.js';

const TIMEOUT_SECONDS = 10;

const runWithPool = createWorkerPool({
  moduleUrl: new URL('geometryTasks.js', import.meta.url),
  threadCount: 3,
  maximumWaiting: 100,
});

/**
 * Runs a task of geometryTasks.js in a worker thread, because merging many
 * shapes can take seconds, which other requests must not wait for.
 */
export const runGeometryTask = (name, ...taskArguments) =>
  runWithPool(async pool => {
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
