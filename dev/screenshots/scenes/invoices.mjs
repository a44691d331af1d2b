import { createInvoice } from '../../../backend/test/support/records.js';
import {
  pressButton,
  signIn,
  test,
} from '../../../test/e2e/support/fixtures.mjs';
import { fillField } from '../../../test/e2e/support/proposals.mjs';
import {
  captureAfterPress,
  captureChildScreen,
  captureSheet,
  waitForText,
} from '../support/capture.mjs';
import { signInToDemoCompany } from '../support/scenes.mjs';

test('invoices and payments', async ({ page }) => {
  await signInToDemoCompany(page);
  await captureAfterPress(page, 'Invoices', 'invoices-list', 'Outstanding');
  await captureChildScreen(page, /Nadia Haddad/, 'invoices-paid');
  await captureChildScreen(page, /Willow Bend/, 'invoices-overdue');
  await captureAfterPress(page, /Grace Parsonage/, 'invoices-partially-paid');
  await captureAfterPress(page, 'More actions', 'invoices-menu');
  await captureSheet(page, 'Void', 'invoices-void-confirmation');
  await captureSheet(page, /^Reverse/, 'invoices-reversal');
  await captureAfterPress(page, 'Record payment', 'invoices-payment');
  await fillField(page, 'Amount', '99999');
  await captureAfterPress(page, 'Save payment', 'invoices-payment-field-error');
});

test('invoice editor', async ({ page, owner }) => {
  await createInvoice(owner);
  await signIn(page, owner);
  await pressButton(page, 'Invoices');
  await pressButton(page, 'New invoice');
  await captureChildScreen(page, /Oak Ridge HOA/, 'invoices-editor-empty');
  await captureAfterPress(page, /Oak Ridge HOA/, 'invoices-draft');
  await captureAfterPress(page, 'Edit invoice', 'invoices-editor');
  await pressButton(page, 'Review');
  await captureAfterPress(page, 'Copy pay link', 'invoices-issue');
  await pressButton(page, 'Issue invoice');
  await waitForText(page, 'Pay link copied');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Void');
  await captureAfterPress(page, 'Void invoice', 'invoices-void', /^Voided/);
});
