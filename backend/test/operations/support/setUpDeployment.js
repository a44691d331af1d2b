import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { afterAll, beforeAll, inject, onTestFinished } from 'vitest';
import { createDatabase } from '../../../config/database.js';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../../dev/databases.js';
import { startStandIns } from '../../../dev/standIns.js';
import { spawnServerProcess, waitUntilLogged } from './serverProcess.js';
import { startDatabaseProxy } from './startDatabaseProxy.js';
import { waitUntil } from './waitUntil.js';

/**
 * Prepares one test file for running `server.js` as a process. The returned
 * object is filled before the first test with `database`, `inbox`,
 * `environment` and `databaseProxy`, through which the servers connect.
 */
export const setUpDeployment = () => {
  let databaseUrl;
  let standIns;

  const deployment = {
    /** The process is killed at the end of the test. */
    spawnServer: async overrides => {
      const server = spawnServerProcess({
        ...deployment.environment,
        PORT: await getPort(),
        ...overrides,
      });
      onTestFinished(async () => {
        await server.stopProcess('SIGKILL');
        deployment.databaseProxy.endOutage();
      });
      return server;
    },

    startServer: async overrides => {
      const server = await deployment.spawnServer(overrides);
      await waitUntilLogged(server, 'Server started');
      return server;
    },

    /** Blocks writes to `table` until `releaseLock` or the end of the test. */
    lockTable: async table => {
      const transaction = await deployment.database.transaction();
      const releaseLock = () =>
        transaction.isCompleted() || transaction.commit();
      onTestFinished(releaseLock);
      await transaction.raw('lock table ?? in exclusive mode', [table]);
      const findBlockedQuery = () =>
        transaction('pgLocks')
          .whereRaw('pg_backend_pid() = any(pg_blocking_pids(pid))')
          .first();
      return {
        releaseLock,
        waitUntilContended: () =>
          waitUntil(`a query waits for ${table}`, findBlockedQuery),
      };
    },

    waitForEmail: address =>
      waitUntil(
        `${address} has an email`,
        () => deployment.inbox.listMessages(address)[0],
      ),
  };

  beforeAll(async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'yardmark-'));
    databaseUrl = await createTemporaryDatabase({
      templateUrl: inject('templateUrl'),
    });
    standIns = await startStandIns({});
    deployment.inbox = standIns.inbox;
    deployment.database = createDatabase(databaseUrl);
    deployment.databaseProxy = await startDatabaseProxy(databaseUrl);
    deployment.environment = {
      ...standIns.environment,
      DATABASE_URL: deployment.databaseProxy.url,
      HOST: '127.0.0.1',
      MEDIA_DIRECTORY: path.join(directory, 'media'),
      PUBLIC_URL: 'https://yardmark.example.com',
      // With a key, server.js would call the real Stripe.
      STRIPE_SECRET_KEY: '',
      TMPDIR: directory,
    };
  });

  afterAll(async () => {
    deployment.databaseProxy.close();
    await deployment.database.destroy();
    await standIns.close();
    await dropDatabase(databaseUrl);
    await rm(deployment.environment.TMPDIR, { recursive: true, maxRetries: 5 });
  });

  return deployment;
};
