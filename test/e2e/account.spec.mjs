import { randomUUID } from 'node:crypto';
import {
  createEstimator,
  TEST_PASSWORD,
} from '../../backend/test/support/accounts.js';
import { createClient } from '../../backend/test/support/records.js';
import {
  expect,
  findVisibleText,
  pressButton,
  signIn,
  test,
} from './support/fixtures.mjs';
import { waitForEmail } from './support/inbox.mjs';

const INVITE_CODE_PATTERN = /\b[A-Z\d]{4}-[A-Z\d]{4}-[A-Z\d]{4}\b/;

const fillNewAccount = async (page, email) => {
  await page.getByRole('textbox', { name: 'Your name' }).fill('Sam Okafor');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
};

const openTeam = async (page, owner) => {
  await signIn(page, owner);
  await pressButton(page, 'Settings');
  await page.getByRole('button', { name: 'Team' }).click();
};

test('acceptance check 1: a new company starts with an empty client list and the add prompt', async ({
  page,
}) => {
  await page.goto('');
  await pressButton(page, 'Create an account');
  await fillNewAccount(page, `${randomUUID()}@example.com`);
  await pressButton(page, 'Create account');

  await page.getByLabel('Company name').fill('Okafor Gardens');
  await page.getByLabel('Tax rate').fill('8');
  await pressButton(page, 'Create company');

  await expect(findVisibleText(page, 'Add your first client')).toBeVisible();
});

test('a teammate joins with an emailed invite code and sees the company’s clients', async ({
  page,
  browser,
  server,
  owner,
}) => {
  const email = `${randomUUID()}@example.com`;
  await createClient(owner);
  await openTeam(page, owner);
  await pressButton(page, 'Invite');
  await page.getByLabel('Email (optional)').fill(email);
  await pressButton(page, 'Send invite');
  const [inviteCode] = (await waitForEmail(server, email)).text.match(
    INVITE_CODE_PATTERN,
  );

  const teammatePage = await browser.newPage();
  await teammatePage.goto('');
  await pressButton(teammatePage, 'Join your team with an invite code');
  await teammatePage.getByLabel('Invite code').fill(inviteCode);
  await fillNewAccount(teammatePage, email);
  await pressButton(teammatePage, 'Join team');

  await expect(findVisibleText(teammatePage, 'Oak Ridge HOA')).toBeVisible();
  await teammatePage.close();
});

test('a removed member is signed out and told why', async ({ page, owner }) => {
  const estimator = await createEstimator(owner);
  await signIn(page, estimator);

  await owner.delete(`/members/${estimator.user.id}`);

  await expect(
    findVisibleText(page, 'You’re no longer on that company’s team.'),
  ).toBeVisible();
});

test('a forgotten password is replaced through the emailed link', async ({
  page,
  server,
  owner,
}) => {
  await page.goto('');
  await page.getByLabel('Email').fill(owner.user.email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send reset link');
  const { links } = await waitForEmail(server, owner.user.email, /^Reset/);

  await page.goto(links[0]);
  await page.getByLabel('New password').fill('a different password');
  await pressButton(page, 'Save password');
  await expect(findVisibleText(page, 'Password changed')).toBeVisible();
  await signIn(page, owner, 'a different password');

  await expect(findVisibleText(page, 'Add your first client')).toBeVisible();
});
