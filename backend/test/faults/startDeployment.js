import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort, { portNumbers } from 'get-port';
import { createDatabase } from '../../config/database.js';
import { migrateDatabase } from '../../config/migrateDatabase.js';
import { startStandIns } from '../../dev/standIns.js';
import {
  spawnServerProcess,
  waitUntilLogged,
} from '../operations/support/serverProcess.js';
import { createPostgresCluster } from './createPostgresCluster.js';
import { startImageryService } from './startImageryService.js';

const ENTRY_URL = new URL('serverEntry.js', import.meta.url);

// Below the ephemeral range, where a client could take the port during a restart.
const findFreePort = () =>
  getPort({ host: '127.0.0.1', port: portNumbers(5200, 5299) });

/**
 * Starts two server processes, their own PostgreSQL and the stand-ins.
 * @param {(cleanUp: Function) => void} addCleanup
 */
export const startDeployment = async addCleanup => {
  const directory = await mkdtemp(path.join(tmpdir(), 'yardmark-drill-'));
  addCleanup(() => rm(directory, { recursive: true }));
  const postgres = await createPostgresCluster(await findFreePort());
  addCleanup(postgres.close);
  await postgres.startCluster();
  await migrateDatabase(postgres.url);
  const database = createDatabase(postgres.url);
  addCleanup(() => database.destroy());

  const ports = [await findFreePort(), await findFreePort()];
  const serverUrl = `http://127.0.0.1:${ports[0]}`;
  const standIns = await startStandIns({ serverUrl });
  addCleanup(standIns.close);
  const imageryService = await startImageryService();
  addCleanup(imageryService.close);

  const servers = [];
  const outputs = [];
  const startServer = async index => {
    const environment = {
      ...standIns.environment,
      DATABASE_URL: postgres.url,
      HOST: '127.0.0.1',
      IMAGERY_URL_TEMPLATE: imageryService.urlTemplate,
      MALLOC_ARENA_MAX: '2',
      MEDIA_DIRECTORY: path.join(directory, 'media'),
      PORT: ports[index],
      PUBLIC_URL: serverUrl,
      STRIPE_ENDPOINT: JSON.stringify(standIns.cardProcessor.endpoint),
      TMPDIR: directory,
    };
    const server = spawnServerProcess(environment, ENTRY_URL);
    addCleanup(server.stopProcess);
    servers[index] = server;
    outputs.push(server.output);
    await waitUntilLogged(server, 'Server started');
  };
  await Promise.all([startServer(0), startServer(1)]);

  return {
    cardProcessor: standIns.cardProcessor,
    database,
    imageryService,
    inbox: standIns.inbox,
    outputs,
    postgres,
    servers,
    startServer,
  };
};
