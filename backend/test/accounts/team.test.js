import { beforeEach, describe, expect, test } from 'vitest';
import { getInstantAfter } from '../../utils/instants.js';
import {
  createEstimator,
  createOwner,
  createUser,
} from '../support/accounts.js';
import { setCurrentTime } from '../support/clock.js';
import { createClient, putNewRecord } from '../support/records.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

describe('invites', () => {
  const createInvite = async () => (await owner.post('/invites')).body;

  const acceptAsNewUser = async inviteCode =>
    (await createUser(server)).post('/invites/accept', { inviteCode });

  test('accepts a code typed in lowercase with spaces', async () => {
    const { inviteCode } = await createInvite();

    const response = await acceptAsNewUser(
      inviteCode.toLowerCase().replaceAll('-', ' '),
    );

    expect(response.body.id).toBe(owner.company.id);
  });

  test('admits one of two users who share a code', async () => {
    const { inviteCode } = await createInvite();

    const responses = await Promise.all(
      [inviteCode, inviteCode].map(acceptAsNewUser),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test('refuses a revoked code', async () => {
    const invite = await createInvite();
    await owner.delete(`/invites/${invite.id}`);

    expect((await acceptAsNewUser(invite.inviteCode)).status).toBe(422);
  });

  test.each([
    ['removed', path => owner.delete(path)],
    ['demoted', path => owner.patch(path, { role: 'estimator' })],
  ])('refuses a code that a %s owner could see', async (_, endOwnership) => {
    const path = `/members/${(await createEstimator(owner)).user.id}`;
    await owner.patch(path, { role: 'owner' });
    const { inviteCode } = await createInvite();

    await endOwnership(path);

    expect((await acceptAsNewUser(inviteCode)).status).toBe(422);
  });

  test('accepts a code after an estimator is removed', async () => {
    const estimator = await createEstimator(owner);
    const { inviteCode } = await createInvite();

    await owner.delete(`/members/${estimator.user.id}`);

    expect((await acceptAsNewUser(inviteCode)).status).toBe(200);
  });

  test('refuses a code after seven days', async () => {
    const { inviteCode } = await createInvite();
    setCurrentTime(getInstantAfter({ days: 7, minutes: 1 }));

    expect((await acceptAsNewUser(inviteCode)).status).toBe(422);
  });
});

describe('members', () => {
  test("ends a removed member's session at once", async () => {
    const estimator = await createEstimator(owner);

    await owner.delete(`/members/${estimator.user.id}`);

    expect((await estimator.get('/sync')).body).toMatchObject({
      status: 401,
      code: 'membership_ended',
    });
  });

  test("keeps a removed member's name in the timeline", async () => {
    const estimator = await createEstimator(owner);
    const client = await createClient(owner);
    await putNewRecord(estimator, 'activities', {
      clientId: client.id,
      text: 'Called',
    });

    await owner.delete(`/members/${estimator.user.id}`);

    expect((await owner.get('/activities')).body.items).toMatchObject([
      { userName: 'Marco Reyes' },
    ]);
  });

  test('applies a new role to an open session', async () => {
    const estimator = await createEstimator(owner);

    await owner.patch(`/members/${estimator.user.id}`, { role: 'owner' });

    expect((await estimator.patch('/company', { taxRatePct: 6 })).status).toBe(
      200,
    );
  });

  test('refuses to remove the last owner', async () => {
    expect((await owner.delete(`/members/${owner.user.id}`)).body.code).toBe(
      'last_owner',
    );
  });

  test('refuses to demote the last owner', async () => {
    const response = await owner.patch(`/members/${owner.user.id}`, {
      role: 'estimator',
    });

    expect(response.body.code).toBe('last_owner');
  });
});

test.each([
  ['name', ' '],
  ['taxRatePct', 30.5],
  ['currency', 'JPY'],
  ['timeZone', 'Mars/Olympus'],
  ['brandColor', 'red;x:y'],
  ['logoUrl', '/media/unknown.png'],
])('rejects the company setting %s = %j', async (field, value) => {
  const response = await owner.patch('/company', { [field]: value });

  expect(response.body.errors).toMatchObject([{ field }]);
});
