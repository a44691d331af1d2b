import { createMailer } from '../integrations/mailer.js';
import { createMediaStore } from '../integrations/mediaStore.js';
import { createPdfRenderer } from '../integrations/pdfRenderer.js';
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
  return {
    config,
    logger,
    database,
    mailer: createMailer(config),
    mediaStore: createMediaStore(config),
    pdfRenderer: createPdfRenderer(config),
  };
};

export const closeDependencies = async ({ database, pdfRenderer }) => {
  await pdfRenderer.close();
  await database.destroy();
};
