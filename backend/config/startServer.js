import { once } from 'node:events';
import { withTimeout } from 'es-toolkit';
import { createApp } from '../app.js';
import { startWorker } from '../jobs/index.js';
import { ConfigurationError } from './ConfigurationError.js';
import { createHttpServer } from './createHttpServer.js';
import { closeDependencies } from './dependencies.js';

const DRAIN_TIMEOUT_MS = 20_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;
// Above the 60 s for which common proxies reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

const startHttpServer = async dependencies => {
  const { host, port } = dependencies.config;
  const httpServer = createHttpServer(createApp(dependencies));
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new ConfigurationError(
      `Cannot listen on ${host}:${port} (${error.code}); correct HOST or PORT.`,
    );
  }
  return httpServer;
};

const closeHttpServer = async httpServer => {
  const timeout = setTimeout(
    () => httpServer.closeAllConnections(),
    DRAIN_TIMEOUT_MS,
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
  const { config, logger } = dependencies;
  const httpServer = await startHttpServer(dependencies);
  const worker = await startWorker(dependencies);
  logger.info({ host: config.host, port: config.port }, 'Server started');

  const stopServer = async () => {
    // The worker's stop can fail while the database is down.
    await Promise.allSettled([closeHttpServer(httpServer), worker.stop()]);
    await closeDependencies(dependencies);
    logger.info('Server stopped');
  };
  return () =>
    withTimeout(stopServer, SHUTDOWN_TIMEOUT_MS).catch(error =>
      logger.warn({ err: error }, 'Server stopped with work in progress'),
    );
};

export const stopOnSignal = stopServer => {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stopServer().then(() => process.exit(0));
    });
  }
};
