import AxeBuilder from '@axe-core/playwright';
import {
  createSentInvoice,
  createSentProposal,
} from '../../backend/test/support/documents.js';
import { postPayment } from '../../backend/test/support/payments.js';
import { createMeasurement } from '../../backend/test/support/records.js';
import { expect, pressButton, signIn, test } from './support/fixtures.mjs';

const FAILING_IMPACTS = ['serious', 'critical'];

// Contrast is measured wrongly while a screen or a sheet fades in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Runs axe once the page shows `expectedText`. */
const expectNoViolations = async (page, expectedText) => {
  await expect(
    page.getByText(expectedText).filter({ visible: true }).first(),
  ).toBeVisible();
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  const failures = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(failures, `violations beside "${expectedText}"`).toEqual([]);
};

/** @param {[buttonName: string | RegExp, expectedText: string][]} steps */
const checkAfterEachPress = async (page, steps) => {
  for (const [buttonName, expectedText] of steps) {
    await pressButton(page, buttonName);
    await expectNoViolations(page, expectedText);
  }
};

test.describe('axe finds no serious or critical violation in', () => {
  test('sign-in and sign-up', async ({ page }) => {
    await page.goto('');

    await checkAfterEachPress(page, [
      ['Sign in', 'Enter your password'],
      ['Create an account', 'At least 8 characters'],
    ]);
  });

  test('clients', async ({ page, owner }) => {
    await createSentInvoice(owner);
    await signIn(page, owner);

    await checkAfterEachPress(page, [
      ['Clients', 'Oak Ridge HOA'],
      [/Oak Ridge HOA/, 'INV-0001'],
      ['More actions', 'Delete client'],
      ['Edit client', 'Billing and notes'],
    ]);
  });

  test('measuring, estimating and sending', async ({ page, owner }) => {
    await createMeasurement(owner);
    await signIn(page, owner);
    await pressButton(page, /Oak Ridge HOA/);

    await checkAfterEachPress(page, [
      ['Estimate', 'Auto-measure'],
      ['Build estimate', 'What does the job need?'],
      ['Price list', 'Custom item'],
      [/^Aeration/, 'New item'],
      [/^Add ·/, 'Subtotal'],
      ['Preview', 'For Oak Ridge HOA'],
      ['Send', 'Send proposal'],
    ]);
  });

  test('jobs', async ({ page, owner }) => {
    await createSentProposal(owner);
    await signIn(page, owner);

    await checkAfterEachPress(page, [
      ['Jobs', 'Won this month'],
      [/P-0001/, 'Sent to the client'],
    ]);
  });

  test('invoices', async ({ page, owner }) => {
    await postPayment(owner, await createSentInvoice(owner));
    await signIn(page, owner);

    await checkAfterEachPress(page, [
      ['Invoices', 'Collected in'],
      [/INV-0001/, 'Balance due'],
      ['Record payment', 'Date received'],
    ]);
  });

  test('settings', async ({ page, owner }) => {
    await signIn(page, owner);
    await pressButton(page, 'Settings');

    await checkAfterEachPress(page, [
      ['Branding and terms', 'Brand color'],
      ['Back', 'Sign out'],
      [/^Price list/, 'Mowing'],
      ['Add service', 'New service'],
    ]);
  });
});
