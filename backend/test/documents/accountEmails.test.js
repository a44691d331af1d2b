import { beforeEach, describe, expect, test } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { setCurrentTime } from '../support/clock.js';
import { readEmails } from '../support/inbox.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

test('an invite with an address emails its code', async () => {
  const { body: invite } = await owner.post('/invites', {
    email: 'crew@example.com',
  });

  const [email] = await readEmails(server, 'crew@example.com');

  expect(email.text).toContain(`Invite code: ${invite.inviteCode}`);
});

describe('a password reset', () => {
  const requestResetEmails = async email => {
    await server.request
      .post('/auth/password-resets')
      .send({ email })
      .expect(204);
    return readEmails(server, email);
  };

  const requestResetPath = async () => {
    const [email] = await requestResetEmails(owner.user.email);
    return new URL(email.links[0]).pathname;
  };

  const postPassword = (resetPath, password) =>
    server.request.post(resetPath).type('form').send({ password });

  test('emails nobody for an unknown address', async () => {
    expect(await requestResetEmails('nobody@example.com')).toEqual([]);
  });

  test('sets the password from the emailed page', async () => {
    const resetPath = await requestResetPath();
    await server.request.get(resetPath).expect(200);

    await postPassword(resetPath, 'a new password');

    const response = await server.request
      .post('/auth/sign-in')
      .send({ email: owner.user.email, password: 'a new password' });
    expect(response.status).toBe(200);
  });

  test('shows the form again for a short password', async () => {
    const response = await postPassword(await requestResetPath(), 'short');

    expect(response.status).toBe(422);
    expect(response.text).toContain('Save password');
  });

  test('works once', async () => {
    const resetPath = await requestResetPath();
    await postPassword(resetPath, 'a new password');

    const response = await postPassword(resetPath, 'another password');

    expect(response.text).toContain('This link has expired');
  });

  test('expires after an hour', async () => {
    setCurrentTime('2026-03-10T18:00:00Z');
    const resetPath = await requestResetPath();
    setCurrentTime('2026-03-10T19:00:00Z');

    expect((await server.request.get(resetPath)).status).toBe(404);
  });
});
