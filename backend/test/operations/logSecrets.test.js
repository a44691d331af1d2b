import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../../config/logger.js';
import {
  createOwner,
  createUser,
  getSuccessBody,
  TEST_PASSWORD,
} from '../support/accounts.js';
import {
  createSentInvoice,
  createSentProposal,
  postAcceptance,
} from '../support/documents.js';
import { requestPasswordReset } from './support/requestPasswordReset.js';
import { setUpDeployment } from './support/setUpDeployment.js';

const NEW_PASSWORD = 'another long passphrase';

const deployment = setUpDeployment();

const createSecrets = async server => {
  const owner = await createOwner(server);
  const newUser = await createUser(server);
  const invite = await getSuccessBody(
    owner.post('/invites', { email: newUser.user.email }),
  );
  await requestPasswordReset(owner);
  const { links } = await deployment.waitForEmail(owner.user.email);
  const secrets = {
    ownerSessionToken: owner.token,
    userSessionToken: newUser.token,
    proposalToken: (await createSentProposal(owner)).publicToken,
    invoiceToken: (await createSentInvoice(owner)).publicToken,
    imageryToken: (await getSuccessBody(owner.get('/imagery/access'))).token,
    resetToken: links[0].split('/').at(-1),
    inviteCode: invite.inviteCode,
    password: TEST_PASSWORD,
    newPassword: NEW_PASSWORD,
    signingSecret: deployment.environment.SIGNING_SECRET,
  };
  return { owner, newUser, secrets };
};

/** Sends each secret in a valid request and in a refused one. */
const sendSecrets = async ({ owner, newUser, secrets }) => {
  const { proposalToken, invoiceToken, imageryToken, resetToken } = secrets;
  const { inviteCode, password, newPassword } = secrets;
  const { email } = owner.user;
  const anonymous = supertest(owner.server.url);
  const resetPath = `/reset-password/${resetToken}`;
  const requests = [
    anonymous.post('/auth/sign-in').send({ email, password }),
    anonymous.post('/auth/sign-in').send({ email, password: newPassword }),
    anonymous.post('/auth/sign-in').type('json').send(`{"a":${password}}`),
    anonymous.post('/auth/sign-up').send({ email: `2${email}`, password }),
    anonymous.get(`/p/${proposalToken}`),
    anonymous.get(`/p/${proposalToken}%E0/unknown`),
    postAcceptance(owner.server, { publicToken: proposalToken }),
    anonymous.get(`/i/${invoiceToken}`),
    anonymous.post(`/i/${invoiceToken}/pay`),
    anonymous.get(`/imagery/tiles/19/1/1?token=${imageryToken}`),
    anonymous.get(`/imagery/tiles/x/1/1?token=${imageryToken}`),
    owner.get(`/unknown/${invoiceToken}`),
    owner.post('/invites/accept', { inviteCode }),
    newUser.post('/invites/accept', { inviteCode }),
    owner.post('/account/password', { currentPassword: password, newPassword }),
    anonymous.get(resetPath),
    anonymous.post(resetPath).type('form').send({ password: 'short' }),
    anonymous.post(resetPath).type('form').send({ password: newPassword }),
  ];
  for (const request of requests) {
    await request;
  }
};

/** PostgreSQL then attaches the whole refused row to each error. */
const refuseWrites = async () => {
  for (const table of ['users', 'sessions', 'proposals']) {
    const alterTable = action =>
      deployment.database.raw(`alter table ${table} ${action}`);
    await alterTable('add constraint refusal check (false) not valid');
    onTestFinished(() => alterTable('drop constraint refusal'));
  }
};

test.each([
  ['requests succeed or are refused', 303, () => {}],
  ['the database is down', 503, () => deployment.databaseProxy.startOutage()],
  ['queries fail', 500, refuseWrites],
])('logs no secret while %s', async (name, expectedStatus, injectFault) => {
  const server = await deployment.startServer({ LOG_LEVEL: 'debug' });
  const fixture = await createSecrets(server);
  await injectFault();

  await sendSecrets(fixture);
  await server.stopProcess();

  const log = server.output.stdout + server.output.stderr;
  expect(log).toContain(`"status":${expectedStatus}`);
  expect(
    Object.entries(fixture.secrets).filter(([, value]) => log.includes(value)),
  ).toEqual([]);
});

test('logs only the origin of a URL that an error quotes', () => {
  const lines = [];
  const logger = createLogger('warn', { write: line => lines.push(line) });

  logger.warn('554 Blocked "https://user:key@example.com/p/token?a=b" as spam');

  expect(JSON.parse(lines[0]).msg).toBe(
    '554 Blocked "https://example.com" as spam',
  );
});
