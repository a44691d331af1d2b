import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';
import { loadDemoNeighborhood } from '../../../backend/dev/neighborhood/loadDemoNeighborhood.js';
import { startTemporaryServer } from '../../../backend/dev/startTemporaryServer.js';

/** Builds the browser preview for `apiUrl` and serves it on a free port. */
export const startBuiltPreview = async apiUrl => {
  const outDir = await mkdtemp(path.join(tmpdir(), 'yardmark-preview-'));
  const config = {
    configFile: fileURLToPath(
      new URL('../../../dev/preview/vite.config.mjs', import.meta.url),
    ),
    logLevel: 'warn',
    define: { 'import.meta.env.VITE_API_URL': JSON.stringify(apiUrl) },
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls.local[0],
    close: async () => {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
};

/** Returns the teardown. With the three E2E_ variables set, tests use servers that already run. */
export const startSeededServers = async seedServer => {
  if (process.env.E2E_APP_URL) {
    return undefined;
  }
  const server = await startTemporaryServer();
  await seedServer(server);
  const app = await startBuiltPreview(server.url);
  Object.assign(process.env, {
    E2E_APP_URL: app.url,
    E2E_SERVER_URL: server.url,
    E2E_INBOX_URL: server.standIns.inbox.url,
  });
  return async () => {
    await app.close();
    await server.close();
  };
};

export default () =>
  startSeededServers(server => loadDemoNeighborhood(server.dependencies));
