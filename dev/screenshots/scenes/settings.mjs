import { createEstimator } from '../../../backend/test/support/accounts.js';
import { createOnboardingUrl } from '../../../backend/test/support/payments.js';
import {
  pressButton,
  signIn,
  test,
} from '../../../test/e2e/support/fixtures.mjs';
import {
  captureAfterPress,
  captureChildScreen,
  captureScreen,
  captureScrollEnd,
  captureSheet,
  closeSheet,
  waitForText,
  waitUntilToastCloses,
} from '../support/capture.mjs';
import { signInToDemoCompany } from '../support/scenes.mjs';

const COMPANY_SCREENS = {
  branding: /^Branding/,
  'price-list': /^Price list/,
  tax: /^Tax/,
  'card-payments': /^Card payments/,
  reminders: /^Reminders/,
  team: /^Team/,
};

const CLIENT_FILE = {
  name: 'customers.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    [
      'Customer,E-mail,Address',
      'Ana Ruiz,ana@example.com,18 Cedar Ct',
      'Lee Park,lee at example,77 Maple St',
    ].join('\n'),
  ),
};

for (const role of ['owner', 'estimator']) {
  test(`company settings for an ${role}`, async ({ page }) => {
    await signInToDemoCompany(page, role);
    await captureAfterPress(page, 'Settings', `settings-${role}`, 'people');
    for (const [name, buttonName] of Object.entries(COMPANY_SCREENS)) {
      await captureChildScreen(page, buttonName, `settings-${role}-${name}`);
    }
  });
}

test('company details, price list and account', async ({ page }) => {
  await signInToDemoCompany(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Branding/);
  await waitForText(page, 'Company details');
  await captureScrollEnd(page, 'settings-terms');
  await pressButton(page, 'Back');
  await pressButton(page, /^Price list/);
  await captureChildScreen(page, /^Paver patio/, 'settings-package');
  await captureSheet(page, /^Mowing/, 'settings-service');
  await page.getByRole('searchbox').fill('Snow');
  await captureScreen(page, 'settings-service-no-match');
  await pressButton(page, 'Back');
  await captureSheet(page, 'Sign out', 'settings-sign-out');
  await captureAfterPress(page, 'Account', 'settings-account');
  await captureSheet(page, 'Change password', 'settings-account-password');
  await captureSheet(page, 'Delete account', 'settings-account-delete');
});

test('invitations and imports', async ({ page, owner }) => {
  await createEstimator(owner);
  await signIn(page, owner);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Team/);
  await captureSheet(page, /^Manage/, 'settings-member-menu');
  await captureAfterPress(page, 'Invite', 'settings-invite');
  await captureAfterPress(
    page,
    'Get a code',
    'settings-invite-code',
    'Share code',
  );
  await closeSheet(page);
  await pressButton(page, 'Back');
  await captureAfterPress(page, /^Import/, 'settings-import-export');
  page.on('filechooser', chooser => chooser.setFiles(CLIENT_FILE));
  await captureAfterPress(
    page,
    'Import clients',
    'settings-import-preview',
    'Row 3',
  );
  await captureAfterPress(
    page,
    'Import 1 client',
    'settings-import-summary',
    'View clients',
  );
});

test('card payments that need details', async ({ page, owner }) => {
  await createOnboardingUrl(owner);
  await signIn(page, owner);
  await captureAfterPress(
    page,
    'Settings',
    'settings-needs-details',
    'Needs details',
  );
  await captureAfterPress(
    page,
    /^Card payments/,
    'settings-card-payments-needs-details',
    'Continue setup',
  );
});

test('an owner steps down', async ({ page, owner }) => {
  await createEstimator(owner);
  await signIn(page, owner);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Team/);
  await pressButton(page, /^Manage/);
  await pressButton(page, /^Make owner/);
  await waitForText(page, 'is now an owner');
  await waitUntilToastCloses(page);
  await captureAfterPress(
    page,
    `Manage ${owner.user.displayName}`,
    'settings-step-down-menu',
  );
  await captureAfterPress(page, /^Step down to/, 'settings-step-down');
  await captureAfterPress(
    page,
    'Step down',
    'settings-stepped-down',
    'Only an owner',
  );
});
