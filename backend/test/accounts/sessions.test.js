import { describe, expect, test } from 'vitest';
import { getInstantAfter } from '../../utils/instants.js';
import {
  createApiClient,
  createEstimator,
  createOwner,
  createUser,
  postSignIn,
  TEST_PASSWORD,
} from '../support/accounts.js';
import { setCurrentTime } from '../support/clock.js';
import { createInvoice, createProposal } from '../support/records.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

describe('signing in', () => {
  test("ignores the email's case and surrounding spaces", async () => {
    await createUser(server, { email: 'dana@example.com' });

    const response = await postSignIn(server, ' Dana@Example.COM ');

    expect(response.body.user.email).toBe('dana@example.com');
  });

  test('answers an unknown email like a wrong password', async () => {
    const { user } = await createUser(server);

    const wrongPassword = await postSignIn(
      server,
      user.email,
      'wrong password',
    );
    const unknownEmail = await postSignIn(server, 'unknown@example.com');

    expect(wrongPassword.status).toBe(401);
    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  test('tells apart passwords that differ after 72 bytes', async () => {
    const prefix = 'x'.repeat(72);
    const { user } = await createUser(server, { password: `${prefix}a` });

    expect((await postSignIn(server, user.email, `${prefix}b`)).status).toBe(
      401,
    );
  });

  test('refuses a second account for one email', async () => {
    const { user } = await createUser(server);

    const response = await server.request
      .post('/auth/sign-up')
      .send({ email: user.email.toUpperCase(), password: TEST_PASSWORD });

    expect(response.body.errors).toMatchObject([{ field: 'email' }]);
  });
});

describe('sessions', () => {
  test('ends at sign-out', async () => {
    const api = await createUser(server);

    await api.post('/auth/sign-out');

    expect((await api.get('/account')).status).toBe(401);
  });

  test('expires after 90 idle days', async () => {
    const api = await createUser(server);

    setCurrentTime(getInstantAfter({ days: 91 }));

    expect((await api.get('/account')).status).toBe(401);
  });

  test('is renewed by use', async () => {
    const api = await createUser(server);
    setCurrentTime(getInstantAfter({ days: 60 }));
    await api.get('/account');

    setCurrentTime(getInstantAfter({ days: 60 }));

    expect((await api.get('/account')).status).toBe(200);
  });
});

describe('changing the password', () => {
  const postPasswordChange = (api, currentPassword) =>
    api.post('/account/password', {
      currentPassword,
      newPassword: 'a new password',
    });

  test('needs the current password', async () => {
    const response = await postPasswordChange(
      await createUser(server),
      'wrong password',
    );

    expect(response.body.errors).toMatchObject([{ field: 'currentPassword' }]);
  });

  test('answers a repeat of a successful change with its first result', async () => {
    const api = await createUser(server);
    const postWithKey = () =>
      postPasswordChange(api, TEST_PASSWORD).set('Idempotency-Key', 'change');
    await postWithKey();

    expect((await postWithKey()).status).toBe(204);
  });

  test('ends only the other sessions', async () => {
    const api = await createUser(server);
    const otherPhone = createApiClient(
      server,
      (await postSignIn(server, api.user.email)).body,
    );

    await postPasswordChange(api, TEST_PASSWORD);

    expect((await otherPhone.get('/account')).status).toBe(401);
    expect((await api.get('/account')).status).toBe(200);
  });
});

describe('deleting an account', () => {
  const postDeletion = api =>
    api.post('/account/deletion', { password: TEST_PASSWORD });

  test('deletes the company with its only member', async () => {
    const owner = await createOwner(server);
    await createProposal(owner);
    await createInvoice(owner);

    await postDeletion(owner);

    const { database } = server.dependencies;
    expect(
      await database('clients').where({ companyId: owner.company.id }),
    ).toEqual([]);
  });

  test("keeps the company's records when an estimator leaves", async () => {
    const owner = await createOwner(server);
    const estimator = await createEstimator(owner);
    const { id } = await createProposal(estimator);

    await postDeletion(estimator).expect(204);

    expect((await owner.get(`/proposals/${id}`)).status).toBe(200);
  });

  test('refuses the last owner of a team', async () => {
    const owner = await createOwner(server);
    await createEstimator(owner);

    expect((await postDeletion(owner)).body.code).toBe('last_owner');
  });
});
