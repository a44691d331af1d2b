import { createAutoMeasurer } from '../imagery/createAutoMeasurer.js';
import { createImagery } from '../imagery/createImagery.js';
import { createMailer } from '../integrations/mailer.js';
import { createMediaStore } from '../integrations/mediaStore.js';
import { createPdfRenderer } from '../integrations/pdfRenderer.js';
import { createPaymentGateway } from '../integrations/stripe/paymentGateway.js';
import { findParcelAt } from '../models/parcels.js';
import { createDatabase } from './database.js';
import { createLogger } from './logger.js';

/**
 * Builds what the app and the jobs depend on. Controllers read it from
 * `request.app.locals`.
 * @param {ReturnType<import('./environment.js').readConfig>} config
 */
export const createDependencies = (
  config,
  { logger = createLogger(config.logLevel), stripeEndpoint } = {},
) => {
  const database = createDatabase(config.databaseUrl, logger);
  const imagery = createImagery({ config, database, logger });
  return {
    config,
    logger,
    database,
    imagery,
    autoMeasurer: createAutoMeasurer({
      imagery,
      findParcel: pin => findParcelAt(database, pin),
    }),
    mailer: createMailer(config),
    mediaStore: createMediaStore(config),
    paymentGateway: createPaymentGateway(config, stripeEndpoint),
    pdfRenderer: createPdfRenderer(config),
  };
};

export const closeDependencies = async ({
  autoMeasurer,
  database,
  pdfRenderer,
}) => {
  autoMeasurer.close();
  await pdfRenderer.close();
  await database.destroy();
};
