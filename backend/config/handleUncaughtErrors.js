import { isDatabaseUnavailable } from './isDatabaseUnavailable.js';

/** Replaces Node's crash report, which prints every property of an error. */
export const handleUncaughtErrors = logger => {
  process.on('uncaughtException', (error, origin) => {
    // graphile-worker does not await the query that releases a finished job.
    // The job stays locked until recoverJobs finds it.
    if (origin === 'unhandledRejection' && isDatabaseUnavailable(error)) {
      logger.warn({ err: error }, 'Background query failed');
      return;
    }
    logger.fatal({ err: error }, 'Server crashed');
    process.exit(1);
  });
};
