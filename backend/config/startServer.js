import { once } from 'node:events';
import { createApp } from '../app.js';
import { startWorker } from '../jobs/index.js';
import { closeDependencies } from './dependencies.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;
// Above the 60 s for which common proxies reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

const closeHttpServer = async httpServer => {
  const timeout = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  const interval = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  await once(httpServer.close(), 'close');
  clearTimeout(timeout);
  clearInterval(interval);
};

/**
 * Serves HTTP and runs jobs.
 * @returns {Promise<() => Promise<void>>} Finishes the requests and jobs in
 *   progress, then closes `dependencies`.
 */
export const startServer = async dependencies => {
  const { host, port } = dependencies.config;
  const worker = await startWorker(dependencies);
  const httpServer = createApp(dependencies).listen(port, host);
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(httpServer, 'listening');
  dependencies.logger.info({ host, port }, 'Server started');

  return async () => {
    await Promise.all([closeHttpServer(httpServer), worker.stop()]);
    await closeDependencies(dependencies);
    dependencies.logger.info('Server stopped');
  };
};

export const stopOnSignal = stopServer => {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stopServer().then(() => process.exit(0));
    });
  }
};
