import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { updateCompany } from '../../models/companies.js';
import { createAccounts } from './accounts.js';
import { createApiRoutes } from './apiRoutes.js';
import { createCharges } from './charges.js';
import { createPageRoutes } from './pageRoutes.js';
import { createSessions } from './sessions.js';
import { createStore } from './store.js';
import { createWebhooks } from './webhooks.js';

const HOST = '127.0.0.1';
const SECRET_KEY = 'sk_test_development';
const WEBHOOK_SECRET = 'whsec_development';

const createProcessor = ({ url, serverUrl, dataDirectory }) => {
  const context = {
    url,
    store: createStore(
      dataDirectory && path.join(dataDirectory, 'cardProcessor.json'),
    ),
    webhooks: createWebhooks({
      webhookUrl: `${serverUrl}/webhooks/stripe`,
      webhookSecret: WEBHOOK_SECRET,
    }),
  };
  return {
    ...context,
    accounts: createAccounts(context),
    sessions: createSessions(context),
    charges: createCharges(context),
  };
};

/**
 * Starts a local server that speaks Stripe's HTTP API to the real SDK.
 * @param {object} options
 * @param {string} options.serverUrl Receives the webhooks.
 * @param {number} [options.port] A free one by default.
 * @param {string} [options.dataDirectory] Keeps its state across restarts.
 */
export const startCardProcessor = async ({
  serverUrl,
  port = 0,
  dataDirectory,
}) => {
  let isAvailable = true;
  const app = express().set('query parser', 'extended');
  const httpServer = app.listen(port, HOST);
  await once(httpServer, 'listening');
  const endpoint = {
    protocol: 'http',
    host: HOST,
    port: httpServer.address().port,
  };
  const url = `http://${HOST}:${endpoint.port}`;
  const processor = createProcessor({ url, serverUrl, dataDirectory });
  app.use(
    createApiRoutes(processor, {
      secretKey: SECRET_KEY,
      isAvailable: () => isAvailable,
    }),
    createPageRoutes(processor),
  );

  return {
    ...processor,
    endpoint,
    environment: {
      STRIPE_SECRET_KEY: SECRET_KEY,
      STRIPE_WEBHOOK_SECRET: WEBHOOK_SECRET,
    },
    /** Gives the company of `write` an account that has finished onboarding. */
    connectCompany: write => {
      const account = processor.accounts.createAccount(
        { display_name: write.company.name },
        'active',
      );
      return updateCompany(write, {
        paymentAccountId: account.id,
        paymentAccountStatus: 'connected',
      });
    },
    /** Starts or ends a simulated outage of the API. */
    setAvailable: value => {
      isAvailable = value;
    },
    close: () => httpServer.close().closeAllConnections(),
  };
};
