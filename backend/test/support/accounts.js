import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

export const TEST_PASSWORD = 'correct horse battery';

/** Returns the response's body, or throws unless its status is 2xx. */
export const getSuccessBody = async pendingResponse => {
  const response = await pendingResponse;
  if (!response.ok) {
    const { method, url } = response.request;
    throw new Error(
      `${method} ${url} returned ${response.status}: ${response.text}`,
    );
  }
  return response.body;
};

/** Returns `get(path)`, `post(path, body)` and so on, as one signed-in user. */
export const createApiClient = (server, { token, user }) => {
  const createMethod = method => (path, body) =>
    supertest(server.url)
      [method](path)
      .auth(token, { type: 'bearer' })
      .send(body);
  return {
    server,
    token,
    user,
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
};

/** @param {{ url: string }} server */
export const createUser = async (server, fields = {}) => {
  const session = await getSuccessBody(
    supertest(server.url)
      .post('/auth/sign-up')
      .send({
        email: `${randomUUID()}@example.com`,
        password: TEST_PASSWORD,
        displayName: 'Dana Whitfield',
        ...fields,
      }),
  );
  return createApiClient(server, session);
};

export const postSignIn = (server, email, password = TEST_PASSWORD) =>
  supertest(server.url).post('/auth/sign-in').send({ email, password });

/** Returns the API client of a new company's owner, with its `company`. */
export const createOwner = async (server, companyFields = {}) => {
  const api = await createUser(server);
  const company = await getSuccessBody(
    api.post('/companies', {
      name: 'Northfield Landscape Co.',
      currency: 'USD',
      taxRatePct: 8,
      timeZone: 'America/Los_Angeles',
      ...companyFields,
    }),
  );
  return { ...api, company };
};

export const createEstimator = async owner => {
  const { inviteCode } = await getSuccessBody(owner.post('/invites', {}));
  const api = await createUser(owner.server, { displayName: 'Marco Reyes' });
  const company = await getSuccessBody(
    api.post('/invites/accept', { inviteCode }),
  );
  return { ...api, company };
};
