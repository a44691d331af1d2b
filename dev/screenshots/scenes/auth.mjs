import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../../backend/test/support/accounts.js';
import { test } from '../../../test/e2e/support/fixtures.mjs';
import { fillField } from '../../../test/e2e/support/proposals.mjs';
import {
  captureAfterPress,
  captureChildScreen,
  captureScreen,
  waitForText,
} from '../support/capture.mjs';
import { failRequests, stallRequests } from '../support/scenes.mjs';

test('sign in', async ({ page }) => {
  await page.goto('');
  await waitForText(page, 'Create an account');
  await captureScreen(page, 'auth-sign-in');
  await captureAfterPress(page, 'Sign in', 'auth-sign-in-field-errors');
  await fillField(page, 'Email', 'sam@example.com');
  await fillField(page, 'Password', TEST_PASSWORD);
  await failRequests(page, '**/auth/sign-in');
  await captureAfterPress(page, 'Sign in', 'auth-sign-in-failed', 'Retry');
  await stallRequests(page, '**/auth/sign-in');
  await captureAfterPress(page, 'Sign in', 'auth-sign-in-working');
  await captureAfterPress(page, 'Forgot password?', 'auth-reset');
  await captureAfterPress(
    page,
    'Send reset link',
    'auth-reset-sent',
    'Check your email',
  );
});

test('sign up, and the empty company', async ({ page }) => {
  await page.goto('');
  await captureChildScreen(page, /^Join your team/, 'auth-join-team');
  await captureAfterPress(page, 'Create an account', 'auth-sign-up');
  await fillField(page, 'Your name', 'Sam Okafor');
  await fillField(page, 'Email', `${randomUUID()}@example.com`);
  await fillField(page, 'Password', TEST_PASSWORD);
  await captureAfterPress(page, 'Create account', 'auth-company', 'Welcome');
  await fillField(page, 'Company name', 'Okafor Gardens');
  await captureAfterPress(
    page,
    'Create company',
    'empty-clients',
    'Add your first client',
  );
  await captureAfterPress(page, 'Jobs', 'empty-jobs');
  await captureChildScreen(page, 'New estimate', 'empty-client-picker');
  await captureAfterPress(page, 'Invoices', 'empty-invoices');
  await captureAfterPress(page, 'Settings', 'empty-settings');
  await captureChildScreen(page, /^Card payments/, 'empty-card-payments');
});
