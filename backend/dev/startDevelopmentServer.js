import path from 'node:path';
import { createDependencies } from '../config/dependencies.js';
import { readConfig } from '../config/environment.js';
import { migrateDatabase } from '../config/migrateDatabase.js';
import { startServer } from '../config/startServer.js';
import { startStandIns } from './standIns.js';

/**
 * Starts the real server with local stand-ins for the outside services.
 * @param {object} options
 * @param {{ DATABASE_URL: string, PORT: string }} options.environment Any other
 *   variable overrides its default.
 * @param {string} options.dataDirectory For media and the stand-ins' state.
 * @param {{ inbox?: number, cardProcessor?: number }} [options.standInPorts]
 *   Default to free ports.
 * @param {import('pino').Logger} [options.logger]
 */
export const startDevelopmentServer = async ({
  environment,
  dataDirectory,
  standInPorts,
  logger,
}) => {
  await migrateDatabase(environment.DATABASE_URL);
  const serverUrl = `http://127.0.0.1:${environment.PORT}`;
  const standIns = await startStandIns({
    serverUrl,
    dataDirectory,
    ports: standInPorts,
  });
  const config = readConfig({
    HOST: '127.0.0.1',
    PUBLIC_URL: serverUrl,
    MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
    LOG_LEVEL: 'warn',
    ...standIns.environment,
    ...environment,
  });
  const dependencies = createDependencies(config, {
    ...standIns.dependencyOptions,
    logger,
  });
  const stopServer = await startServer(dependencies);

  return {
    url: config.publicUrl,
    dependencies,
    standIns,
    close: async () => {
      await stopServer();
      await standIns.close();
    },
  };
};
