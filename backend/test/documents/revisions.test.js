import { beforeEach, expect, test } from 'vitest';
import { createOwner, getSuccessBody } from '../support/accounts.js';
import { setCurrentTime } from '../support/clock.js';
import {
  createAcceptedProposal,
  createSentProposal,
  postAcceptance,
  postRevision,
  postSend,
  reloadDocument,
} from '../support/documents.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const createRevision = proposal =>
  getSuccessBody(postRevision(owner, proposal));

const sendRevision = async proposal =>
  getSuccessBody(postSend(owner, await createRevision(proposal)));

test('starts a draft with the same number and amounts', async () => {
  const original = await createSentProposal(owner, { discount: 120 });

  expect(await createRevision(original)).toMatchObject({
    status: 'draft',
    number: 'P-0001',
    revision: 2,
    total: 648,
  });
});

test('returns the existing draft', async () => {
  const original = await createSentProposal(owner);

  const [first, second] = await Promise.all([
    createRevision(original),
    createRevision(original),
  ]);

  expect(second.id).toBe(first.id);
});

test('uses the current tax rate', async () => {
  const original = await createSentProposal(owner);
  await owner.patch('/company', { taxRatePct: 10 });

  expect((await createRevision(original)).total).toBe(792);
});

test('gives the revision of an expired proposal a new date', async () => {
  setCurrentTime('2026-03-10T18:00:00Z');
  const original = await createSentProposal(owner, {
    validUntil: '2026-03-10',
  });
  setCurrentTime('2026-03-12T18:00:00Z');

  expect((await createRevision(original)).validUntil).toBe('2026-04-11');
});

test('supersedes the earlier revision when it is sent', async () => {
  const original = await createSentProposal(owner);

  const revision = await sendRevision(original);

  expect((await reloadDocument(owner, original)).supersededById).toBe(
    revision.id,
  );
});

test('refuses the acceptance of a replaced revision', async () => {
  const original = await createSentProposal(owner);
  await sendRevision(original);

  const response = await postAcceptance(server, original);

  expect(response.status).toBe(409);
  expect(response.text).toContain('This proposal was replaced');
});

test('refuses to send a revision once the earlier one is accepted', async () => {
  const original = await createSentProposal(owner);
  const draft = await createRevision(original);
  await postAcceptance(server, original);

  expect((await postSend(owner, draft)).body.code).toBe('proposal_accepted');
});

test('refuses to revise an accepted proposal', async () => {
  const response = await postRevision(
    owner,
    await createAcceptedProposal(owner),
  );

  expect(response.body.code).toBe('proposal_accepted');
});
