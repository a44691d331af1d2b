import { beforeEach, expect, test } from 'vitest';
import { recoverJobs } from '../../jobs/recoverJobs.js';
import { getInstantAfter } from '../../utils/instants.js';
import { createUser } from '../support/accounts.js';
import { readSubjects } from '../support/inbox.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { requestPasswordReset } from './support/requestPasswordReset.js';

const server = setUpTestServer();
let api;

const selectJobs = () =>
  server.dependencies.database('graphile_worker._private_jobs');

const lockJob = minutesAgo =>
  selectJobs().update({
    attempts: 1,
    lockedBy: 'another-process',
    lockedAt: getInstantAfter({ minutes: -minutesAgo }),
  });

beforeEach(async () => {
  await selectJobs().delete();
  api = await createUser(server);
  await requestPasswordReset(api);
});

test('runs the job of a killed process again', async () => {
  await lockJob(2);

  await recoverJobs(server.dependencies);

  expect(await readSubjects(server, api.user.email)).toEqual([
    'Reset your Yardmark password',
  ]);
});

test('leaves a recently started job to its process', async () => {
  await lockJob(0);

  await recoverJobs(server.dependencies);

  expect(await readSubjects(server, api.user.email)).toEqual([]);
});

test('deletes a job with no attempts left', async () => {
  await selectJobs().update({ attempts: 25 });

  await recoverJobs(server.dependencies);

  expect(await selectJobs()).toEqual([]);
});
