import { assertDatabaseMigrated, assertDatabaseReachable } from './database.js';
import { createDependencies } from './dependencies.js';
import { readConfig } from './environment.js';
import { handleUncaughtErrors } from './handleUncaughtErrors.js';
import { startServer, stopOnSignal } from './startServer.js';

/**
 * Checks the environment, then serves until the process is signaled.
 * @param {object} [dependencyOptions] The options of createDependencies.
 */
export const runServer = async dependencyOptions => {
  const config = readConfig(process.env);
  await assertDatabaseReachable(config.databaseUrl);
  const dependencies = createDependencies(config, dependencyOptions);
  await assertDatabaseMigrated(dependencies.database);
  await dependencies.mediaStore.assertWritable();
  handleUncaughtErrors(dependencies.logger);
  stopOnSignal(await startServer(dependencies));
};
