import { once } from 'node:events';
import { createAccount } from './accounts.js';
import { createFakeApp } from './createFakeApp.js';
import { createDatabase } from './database.js';
import { createOverrides } from './overrides.js';
import { removeRecord, saveRecord } from './records.js';

const DISPLAY_NAMES = { owner: 'Dana Whitfield', estimator: 'Marco Reyes' };

const seedAccount = (
  database,
  {
    role = 'owner',
    email = `${role}@example.com`,
    displayName = DISPLAY_NAMES[role],
    password = 'correct-password',
    company: settings,
  } = {},
) => {
  const company = database.updateCompany(settings);
  const session = createAccount(database, {
    companyId: company.id,
    role,
    email,
    displayName,
    password,
  });
  return { ...session, company, password };
};

/**
 * Serves the API of one company from memory, on a loopback port.
 *
 * @param {object} [options]
 * @param {number} [options.port] Defaults to a free one.
 * @param {object | ((body: object) => object)} [options.measureResult] The
 *   response to `POST /measure`.
 */
export const startFakeServer = async ({ port = 0, measureResult } = {}) => {
  const database = createDatabase();
  const { overrideRoute, applyOverrides } = createOverrides();
  const requests = [];
  const httpServer = createFakeApp({
    database,
    applyOverrides,
    requests,
    measureResult,
  }).listen(port, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    /** `{ method, path, query, body, headers }` of each request, in order. */
    requests,
    overrideRoute,
    seedAccount: options => seedAccount(database, options),
    /** Creates a record, or edits one as another phone would. Nothing is validated. */
    seedRecord: (type, fields) => saveRecord(database, type, fields),
    deleteRecord: (type, id) => removeRecord(database, type, id),
    getRecords: database.findRecords,
    getCompany: () => database.company,
    updateCompany: database.updateCompany,
    expireSessions: () => database.userIdsByToken.clear(),
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
};
