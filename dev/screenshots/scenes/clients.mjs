import { pressButton, test } from '../../../test/e2e/support/fixtures.mjs';
import { fillField } from '../../../test/e2e/support/proposals.mjs';
import {
  captureAfterPress,
  captureScreen,
  captureScrollEnd,
  captureSheet,
  waitForText,
} from '../support/capture.mjs';
import { signInToDemoCompany } from '../support/scenes.mjs';

test.beforeEach(async ({ page }) => {
  await signInToDemoCompany(page);
  await waitForText(page, 'Birchwood Rentals');
});

test('client list and form', async ({ page }) => {
  await captureScreen(page, 'clients-list');
  await captureSheet(page, 'Create', 'clients-create-menu');
  await page.getByRole('searchbox').fill('Zimmerman');
  await captureScreen(page, 'clients-no-match');
  await captureAfterPress(page, 'Add client', 'clients-form');
  await fillField(page, 'Email', 'lee at example');
  await captureAfterPress(page, 'Save client', 'clients-form-field-errors');
  await fillField(page, 'Name', 'Lee Park');
  await fillField(page, 'Property address', 'Maple');
  await waitForText(page, 'Dublin, OH');
  await captureScreen(page, 'clients-form-suggestions');
  await captureAfterPress(page, 'Back', 'clients-form-discard');
});

test('client detail', async ({ page }) => {
  await captureAfterPress(page, /Grace Parsonage/, 'clients-detail');
  await captureSheet(page, 'Log note', 'clients-note');
  await captureScrollEnd(page, 'clients-timeline');
  await captureAfterPress(page, 'More actions', 'clients-menu');
  await captureSheet(page, 'Delete client', 'clients-delete');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit client');
  await fillField(page, 'Property address', '18 Cedar');
  await captureAfterPress(page, /^18 Cedar Ct/, 'clients-form-moved-property');
});
