import { TEST_LOGINS } from '../../../backend/dev/testLogins.js';
import { createApiClient } from '../../../backend/test/support/accounts.js';
import {
  createClient,
  createProperty,
} from '../../../backend/test/support/records.js';
import {
  findDemoPlace,
  pressButton,
  signIn,
} from '../../../test/e2e/support/fixtures.mjs';
import { startEstimate } from '../../../test/e2e/support/proposals.mjs';
import { waitForText, waitUntilToastCloses } from './capture.mjs';

const findLogin = role => TEST_LOGINS.find(login => login.role === role);

export const signInToDemoCompany = (page, role = 'owner') => {
  const login = findLogin(role);
  return signIn(page, { user: login }, login.password);
};

/** Returns the demo company's sent proposal or invoice for `clientName`. */
export const findDemoDocument = async (server, resource, clientName) => {
  const { email, password } = findLogin('owner');
  const response = await fetch(`${server.url}/auth/sign-in`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password }),
  });
  const api = createApiClient(server, await response.json());
  const { body } = await api.get(`/${resource}`).query({ q: clientName });
  return body.items.find(({ status }) => status !== 'draft');
};

/** Opens Measure on a lot of the demo neighborhood that has no shapes, and returns its client. */
export const openUnmeasuredLot = async (page, owner) => {
  const client = await createClient(owner, {
    name: 'Cedar Court Residence',
    email: null,
  });
  const place = await findDemoPlace(owner, '18 Cedar Ct');
  await createProperty(owner, { ...place, clientId: client.id });
  await signIn(page, owner);
  await startEstimate(page, client);
  return client;
};

/** Leaves requests that match `urlPattern` pending. */
export const stallRequests = (page, urlPattern) =>
  page.route(urlPattern, () => {});

export const stubResponse = (page, urlPattern, status, json) =>
  page.route(urlPattern, route => route.fulfill({ status, json }));

export const failRequests = (page, urlPattern) =>
  stubResponse(page, urlPattern, 500, { code: 'internal_error' });

/** Goes from the demo company's Jobs tab to a new draft with measured lines. */
export const copyDemoEstimate = async page => {
  await pressButton(page, /Cedar Court Residence.*Viewed/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Copy to a new estimate');
  await waitForText(page, /^Estimate P-/);
  await waitUntilToastCloses(page);
};

export const confirmDraftDeletion = page =>
  Promise.all([
    page.waitForResponse(response => response.request().method() === 'DELETE'),
    pressButton(page, 'Delete'),
  ]);
