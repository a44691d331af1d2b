import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, beforeAll, inject } from 'vitest';
import { createApp } from '../../app.js';
import {
  closeDependencies,
  createDependencies,
} from '../../config/dependencies.js';
import { readConfig } from '../../config/environment.js';
import { createLogger } from '../../config/logger.js';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { startStandIns } from '../../dev/standIns.js';
import { createWorkerOptions } from '../../jobs/index.js';

/**
 * Runs the real app for one test file, on a database of its own. The returned
 * object is filled before the first test with `url`, `request` (supertest, no
 * token), `dependencies`, `standIns`, `logLines`, and `runJobs()`, which runs
 * the jobs that are due.
 * @param {object} [options]
 * @param {() => object} [options.getEnvironment] Overrides variables.
 * @param {(dependencies: object) => object} [options.getOverrides] Overrides
 *   dependencies.
 */
export const setUpTestServer = ({ getEnvironment, getOverrides } = {}) => {
  const server = { logLines: [] };
  const httpServer = createServer();
  let realDependencies;

  beforeAll(async () => {
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    server.url = `http://127.0.0.1:${httpServer.address().port}`;
    server.standIns = await startStandIns({ serverUrl: server.url });
    const config = readConfig({
      ...server.standIns.environment,
      DATABASE_URL: await createTemporaryDatabase({
        templateUrl: inject('templateUrl'),
      }),
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: server.url,
      MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'yardmark-media-')),
      ...(await getEnvironment?.()),
    });
    realDependencies = createDependencies(config, {
      ...server.standIns.dependencyOptions,
      logger: createLogger('info', {
        write: line => server.logLines.push(line),
      }),
    });
    server.dependencies = {
      ...realDependencies,
      ...(await getOverrides?.(realDependencies)),
    };
    server.request = supertest(server.url);
    server.runJobs = () =>
      runOnce({ ...createWorkerOptions(server.dependencies), concurrency: 1 });
    httpServer.on(
      'request',
      createApp(server.dependencies, { shouldValidateResponses: true }),
    );
  });

  afterAll(async () => {
    const { databaseUrl, mediaDirectory } = realDependencies.config;
    httpServer.close().closeAllConnections();
    await closeDependencies(realDependencies);
    await server.standIns.close();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  });

  return server;
};
