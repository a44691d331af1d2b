import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { createTemporaryDatabase, dropDatabase } from './databases.js';
import { startDevelopmentServer } from './startDevelopmentServer.js';

/** Starts the server on a free port and an empty database that `close` drops. */
export const startTemporaryServer = async (environment = {}) => {
  const databaseUrl = await createTemporaryDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'yardmark-'));
  const server = await startDevelopmentServer({
    dataDirectory,
    environment: {
      DATABASE_URL: databaseUrl,
      PORT: String(await getPort()),
      ...environment,
    },
  });
  return {
    ...server,
    close: async () => {
      await server.close();
      await dropDatabase(databaseUrl);
      await rm(dataDirectory, { recursive: true });
    },
  };
};
