import axe from 'axe-core';
import { beforeEach, describe, expect, test } from 'vitest';
import { createPasswordReset } from '../../models/passwordResets.js';
import { getPagePath } from '../../services/documents/documentTypes.js';
import { getInstantAfter } from '../../utils/instants.js';
import { createOwner } from '../support/accounts.js';
import { setCurrentTime } from '../support/clock.js';
import {
  createSentInvoice,
  createSentProposal,
  postAcceptance,
  postDecline,
  postRevision,
  postSend,
  postVoid,
  reloadDocument,
} from '../support/documents.js';
import { uploadImage } from '../support/media.js';
import { setUpBrowser } from '../support/setUpBrowser.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  enableCardPayments,
  insertPayment,
  ITEMS_WITH_OPTIONS,
} from './fixtures.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const openUrl = setUpBrowser();

const openDocument = (document, options) =>
  openUrl(`${server.url}${getPagePath(document)}`, options);

const createProposalWithOptions = async () =>
  createSentProposal(
    owner,
    { items: ITEMS_WITH_OPTIONS, notes: 'The gate code is on file.' },
    { snapshotUrl: await uploadImage(owner) },
  );

const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

const selectOption = (page, name) =>
  page.getByRole('checkbox', { name }).check();

describe.each([true, false])('with javaScriptEnabled %s', javaScriptEnabled => {
  test('the client accepts the total that the dialog shows', async () => {
    const proposal = await createProposalWithOptions();
    const page = await openDocument(proposal, { javaScriptEnabled });

    await selectOption(page, 'Mowing');
    await pressButton(page, 'Accept');
    await page.getByRole('dialog').getByText('$993.60').waitFor();
    await page.getByLabel('Your full name').fill('Pat Morgan');
    await pressButton(page, 'Accept proposal');
    await page.getByText('Proposal accepted').waitFor();

    expect((await reloadDocument(owner, proposal)).total).toBe(993.6);
  });

  test('the client goes back from accepting and declines', async () => {
    const proposal = await createProposalWithOptions();
    const page = await openDocument(proposal, { javaScriptEnabled });

    await pressButton(page, 'Accept');
    await pressButton(page, 'Go back');
    await pressButton(page, 'Decline');
    await pressButton(page, 'Decline proposal');
    await page.getByText('Proposal declined').waitFor();

    expect((await reloadDocument(owner, proposal)).status).toBe('declined');
  });
});

test('the displayed page records the view', async () => {
  const proposal = await createSentProposal(owner);

  await openDocument(proposal);

  await expect
    .poll(() => reloadDocument(owner, proposal), { timeout: 30_000 })
    .toMatchObject({ status: 'viewed' });
});

test('the total follows the selected options', async () => {
  const page = await openDocument(await createProposalWithOptions());

  await selectOption(page, 'Mowing');
  await selectOption(page, 'Aeration');

  await expect
    .poll(() => page.locator('#answer-total').innerText(), { timeout: 30_000 })
    .toBe('$1,101.60');
});

test('a total that failed to update is corrected before accepting', async () => {
  const page = await openDocument(await createProposalWithOptions());
  await page.context().setOffline(true);
  await selectOption(page, 'Mowing');
  await page.getByText('The total could not be updated').waitFor();
  await page.context().setOffline(false);

  await pressButton(page, 'Accept');

  expect(await page.getByRole('dialog').innerText()).toContain('$993.60');
});

test('the page requests nothing from a third party', async () => {
  const page = await openDocument(await createProposalWithOptions());

  const requests = await page.requests();

  expect(
    new Set(requests.map(request => new URL(request.url()).origin)),
  ).toEqual(new Set([server.url]));
});

describe.each([
  [320, '#FDE68A'],
  [1280, '#1E3A5F'],
])('at width %d in %s, axe finds no violation on', (width, brandColor) => {
  const findViolations = async path => {
    const page = await openUrl(`${server.url}${path}`, {
      viewport: { width, height: 844 },
    });
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate('axe.run()');
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  };

  beforeEach(async () => {
    await owner.patch('/company', { brandColor, phone: '614-555-0142' });
  });

  test.each(['', '?step=accept', '?step=decline'])(
    'an open proposal%s',
    async query => {
      const path = getPagePath(await createProposalWithOptions());

      expect(await findViolations(`${path}${query}`)).toEqual([]);
    },
  );

  test.each([
    ['an accepted', postAcceptance],
    ['a declined', postDecline],
  ])('%s proposal', async (description, postAnswer) => {
    const proposal = await createProposalWithOptions();
    await postAnswer(server, proposal);

    expect(await findViolations(getPagePath(proposal))).toEqual([]);
  });

  test.each([
    ['an expired proposal', createSentProposal],
    ['an overdue invoice', createSentInvoice],
  ])('%s', async (description, createSentDocument) => {
    const document = await createSentDocument(owner);
    setCurrentTime(getInstantAfter({ days: 45 }));

    expect(await findViolations(getPagePath(document))).toEqual([]);
  });

  test('a replaced proposal', async () => {
    const proposal = await createProposalWithOptions();
    const revision = await postRevision(owner, proposal);
    await postSend(owner, revision.body).expect(200);

    expect(await findViolations(getPagePath(proposal))).toEqual([]);
  });

  test('a void invoice', async () => {
    const invoice = await createSentInvoice(owner);
    await postVoid(owner, invoice).expect(200);

    expect(await findViolations(getPagePath(invoice))).toEqual([]);
  });

  test.each([300, 777.6])('an invoice with %d paid', async amount => {
    await enableCardPayments(owner);
    const invoice = await createSentInvoice(owner);
    await insertPayment(owner, invoice, { amount });

    expect(
      await findViolations(`${getPagePath(invoice)}?notice=card_unavailable`),
    ).toEqual([]);
  });

  test('the password reset form', async () => {
    const token = await createPasswordReset(
      server.dependencies.database,
      owner.user.id,
    );

    expect(await findViolations(`/reset-password/${token}`)).toEqual([]);
  });

  test('an unknown link', async () => {
    expect(await findViolations('/p/unknown')).toEqual([]);
  });
});
