import { test as baseTest, expect } from '@playwright/test';
import {
  createOwner,
  TEST_PASSWORD,
} from '../../../backend/test/support/accounts.js';

// Chromium itself logs every refused or offline request.
const BROWSER_NETWORK_MESSAGE = /^Failed to load resource/;

export { expect };

export const test = baseTest.extend({
  baseURL: process.env.E2E_APP_URL,
  server: {
    url: process.env.E2E_SERVER_URL,
    inboxUrl: process.env.E2E_INBOX_URL,
  },

  /** The API client of a new company's owner. */
  owner: async ({ server }, provide) => provide(await createOwner(server)),

  /** Fails any test in which a page logs an error or a warning. */
  consoleProblems: [
    async ({ context }, provide) => {
      const problems = [];
      context.on('weberror', event => problems.push(event.error().stack));
      context.on('console', message => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !BROWSER_NETWORK_MESSAGE.test(message.text())) {
          problems.push(message.text());
        }
      });
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

/** Screens lower in the stack stay in the document, hidden. */
export const findVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

export const signIn = async (page, { user }, password = TEST_PASSWORD) => {
  await page.goto('');
  await page.getByLabel('Email', { exact: true }).fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('button', { name: 'Jobs' })).toBeVisible();
};

/** Returns the place of an address in the demo neighborhood. */
export const findDemoPlace = async (api, address) =>
  (await api.get('/places').query({ q: address })).body.items[0];
