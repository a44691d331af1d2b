import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { getInstantAfter } from '../../utils/instants.js';
import { waitUntil } from '../operations/support/waitUntil.js';
import { createUser, postSignIn, TEST_PASSWORD } from '../support/accounts.js';
import { setCurrentTime } from '../support/clock.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const OTHER_ADDRESS_HEADER = { 'X-Forwarded-For': '203.0.113.7' };

const server = setUpTestServer({
  getEnvironment: () => ({ PROXY_COUNT: '1' }),
});

const selectCounters = (limitName = '') =>
  server.dependencies.database('rateLimits').whereLike('key', `${limitName}%`);

beforeEach(async () => {
  await selectCounters().delete();
});

describe('after ten failed sign-ins', () => {
  let email;

  beforeEach(async () => {
    email = (await createUser(server)).user.email;
    await Promise.all(
      range(10).map(() => postSignIn(server, email, 'wrong').expect(401)),
    );
  });

  test('refuses the right password', async () => {
    expect((await postSignIn(server, email)).status).toBe(429);
  });

  test('accepts the right password from another IP address', async () => {
    const response = await postSignIn(server, email).set(OTHER_ADDRESS_HEADER);

    expect(response.status).toBe(200);
  });

  test('accepts the right password 15 minutes later', async () => {
    setCurrentTime(getInstantAfter({ minutes: 15 }));

    expect((await postSignIn(server, email)).status).toBe(200);
  });
});

test('counts no failure for 25 concurrent sign-ins with the right password', async () => {
  const { email } = (await createUser(server)).user;
  await Promise.all(range(25).map(() => postSignIn(server, email)));
  await waitUntil('no attempt is counted', () =>
    selectCounters('password').where({ hitCount: 0 }).first(),
  );

  expect((await postSignIn(server, email)).status).toBe(200);
});

describe.each([
  ['/auth/sign-up', 201],
  ['/auth/sign-in', 401],
  ['/auth/password-resets', 204],
])('after 2,000 requests to %s from one IP address', (path, usualStatus) => {
  const postCredentials = () =>
    server.request
      .post(path)
      .send({ email: `${randomUUID()}@example.com`, password: TEST_PASSWORD });

  beforeEach(async () => {
    await postCredentials();
    await selectCounters('ipAddress').update({ hitCount: 1_999 });
    await postCredentials().expect(usualStatus);
  });

  test('refuses the next one', async () => {
    expect(await postCredentials()).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.any(String) },
      body: {
        detail:
          'The limit is 2,000 attempts from one network in 15 minutes. Try again later.',
      },
    });
  });

  test('serves another IP address', async () => {
    const response = await postCredentials().set(OTHER_ADDRESS_HEADER);

    expect(response.status).toBe(usualStatus);
  });
});
