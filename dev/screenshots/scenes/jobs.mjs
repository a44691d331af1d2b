import { pressButton, test } from '../../../test/e2e/support/fixtures.mjs';
import {
  captureAfterPress,
  captureChildScreen,
  captureScreen,
  captureScrollEnd,
  captureSheet,
} from '../support/capture.mjs';
import { signInToDemoCompany } from '../support/scenes.mjs';

test('jobs and proposals', async ({ page }) => {
  await signInToDemoCompany(page);
  await captureAfterPress(page, 'Jobs', 'jobs-list', 'Won this month');
  await captureChildScreen(page, 'New estimate', 'jobs-client-picker');
  await captureAfterPress(page, /Cedar Court Residence.*Viewed/, 'jobs-viewed');
  await captureSheet(page, 'More actions', 'jobs-menu');
  await captureScrollEnd(page, 'jobs-viewed-items');
  await pressButton(page, 'Back');
  await captureChildScreen(page, /June Nakamura/, 'jobs-accepted');
  await captureChildScreen(page, /Walter Brandt/, 'jobs-declined');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('Zimmerman');
  await captureScreen(page, 'jobs-no-match');
});
