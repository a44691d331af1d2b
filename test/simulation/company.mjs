import { randomUUID } from 'node:crypto';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import { createSession } from '../../backend/models/sessions.js';
import { insertUser } from '../../backend/models/users.js';
import { hashPassword } from '../../backend/services/accounts/passwords.js';
import { createApi } from '../../src/services/createApi.js';
import { createHeadlessPlatform } from '../support/createHeadlessPlatform.js';

const PASSWORD = randomUUID();
const POLL_INTERVAL_MS = 25;

// Users are inserted with one shared hash, since hashing would dominate the run.
const passwordHash = await hashPassword(PASSWORD);

const createUserSession = async (database, fields) => {
  const email = `${randomUUID()}@example.com`;
  const user = await insertUser(database, {
    email,
    passwordHash,
    displayName: 'Sam',
    ...fields,
  });
  return { user, token: await createSession(database, user.id) };
};

/** Returns a new company, with its owner's API client, which has no faults. */
export const createCompany = async ({ url, dependencies: { database } }) => {
  const { token } = await createUserSession(database);
  const api = createApi({
    platform: createHeadlessPlatform({ apiUrl: url }),
    getToken: () => token,
  });
  const company = await api.createCompany({
    name: 'Simulated Landscaping',
    taxRatePct: 8,
  });

  return {
    api,

    async addMember() {
      const session = await createUserSession(database, {
        companyId: company.id,
        role: 'estimator',
      });
      return {
        session: { ...session, company },
        credentials: { email: session.user.email, password: PASSWORD },
      };
    },

    /** Delivery updates the proposal, at a time that the seed does not fix. */
    async waitForDeliveries() {
      const conditions = { companyId: company.id, deliveryStatus: 'queued' };
      while (await database('proposals').where(conditions).first('id')) {
        await waitForDelay(POLL_INTERVAL_MS);
      }
    },

    /** Returns the records by type, except for the price list. */
    async listAllRecords() {
      const { priceItems, ...records } = (await api.getSyncPage()).records;
      return records;
    },
  };
};
