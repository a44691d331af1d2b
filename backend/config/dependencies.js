import { createDatabase } from './database.js';
import { createLogger } from './logger.js';

/**
 * Builds what the app and the jobs depend on. Controllers read it from
 * `request.app.locals`.
 * @param {ReturnType<import('./environment.js').readConfig>} config
 */
export const createDependencies = (
  config,
  { logger = createLogger(config.logLevel) } = {},
) => {
  const database = createDatabase(config.databaseUrl);
  return { config, logger, database };
};

export const closeDependencies = async ({ database }) => {
  await database.destroy();
};
