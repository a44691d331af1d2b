import { createClient } from '../../../backend/test/support/records.js';
import {
  pressButton,
  signIn,
  test,
} from '../../../test/e2e/support/fixtures.mjs';
import { fillField } from '../../../test/e2e/support/proposals.mjs';
import {
  captureAfterPress,
  captureChildScreen,
  captureScreen,
  waitForText,
} from '../support/capture.mjs';
import {
  failRequests,
  signInToDemoCompany,
  stallRequests,
  stubResponse,
} from '../support/scenes.mjs';

test('first load', async ({ page }) => {
  await stallRequests(page, /\/(sync|proposals|summaries)/);
  await signInToDemoCompany(page);
  await captureScreen(page, 'sync-loading-clients');
  await page.goto('');
  await captureAfterPress(page, 'Jobs', 'sync-loading-jobs');
  await failRequests(page, /\/sync/);
  await page.goto('');
  await waitForText(page, 'Retry');
  await captureScreen(page, 'sync-failed');
  await stubResponse(page, /\/sync/, 401, { code: 'unauthorized' });
  await page.goto('');
  await waitForText(page, 'You were signed out');
  await captureScreen(page, 'sync-session-expired');
});

test('offline', async ({ page, context }) => {
  await signInToDemoCompany(page);
  await pressButton(page, 'Jobs');
  await waitForText(page, 'Won this month');
  await pressButton(page, 'Clients');
  await pressButton(page, /Grace Parsonage/);
  await context.setOffline(true);
  await pressButton(page, 'Log note');
  await fillField(page, 'What happened?', 'Wants a quote for the side yard.');
  await captureAfterPress(page, 'Save note', 'sync-offline-client');
  await captureChildScreen(page, /cash payment/, 'sync-offline-invoice');
  await captureChildScreen(page, /^Offline/, 'sync-pending');
  await pressButton(page, 'Back');
  await captureAfterPress(page, 'Jobs', 'sync-offline-jobs');
  await pressButton(page, /Maple Street Duplex/);
  await captureAfterPress(page, 'Preview', 'sync-offline-preview');
});

test('conflict', async ({ page, context, owner }) => {
  const client = await createClient(owner);
  await signIn(page, owner);
  await pressButton(page, /Oak Ridge HOA/);
  await context.setOffline(true);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit client');
  await fillField(page, 'Phone', '(614) 555-0142');
  await pressButton(page, 'Save client');
  await owner
    .put(`/clients/${client.id}`, { ...client, phone: '(614) 555-0199' })
    .expect(200);
  await context.setOffline(false);
  await captureAfterPress(page, /needs your attention/, 'sync-conflict');
  await captureAfterPress(page, /mine/, 'sync-done', 'Everything is synced');
});
