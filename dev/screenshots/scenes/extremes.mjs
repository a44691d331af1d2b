import {
  pressButton,
  signIn,
  test,
} from '../../../test/e2e/support/fixtures.mjs';
import { waitForEmail } from '../../../test/e2e/support/inbox.mjs';
import {
  captureAfterPress,
  captureChildScreen,
  captureScreen,
  captureScrollEnd,
  waitForText,
} from '../support/capture.mjs';
import {
  captureClientPage,
  captureEmail,
  capturePdf,
} from '../support/captureDocuments.mjs';
import { createExtremeCompany } from '../support/extremeCompany.mjs';

test('extreme content in the app', async ({ page, server }) => {
  const { owner, proposal, draft } = await createExtremeCompany(server);
  await signIn(page, owner);
  await waitForText(page, 'The Preserve');
  await captureScreen(page, 'extreme-clients');
  await captureChildScreen(page, /The Preserve/, 'extreme-client');
  await captureAfterPress(page, 'Jobs', 'extreme-jobs', 'Won this month');
  await captureChildScreen(
    page,
    new RegExp(proposal.number),
    'extreme-proposal',
  );
  await captureAfterPress(page, new RegExp(draft.number), 'extreme-estimate');
  await captureScrollEnd(page, 'extreme-estimate-totals');
  await captureChildScreen(page, 'Preview', 'extreme-preview');
  await pressButton(page, 'Back');
  await captureAfterPress(page, 'Invoices', 'extreme-invoices', 'Outstanding');
  await captureChildScreen(page, /The Preserve/, 'extreme-invoice');
  await captureAfterPress(page, 'Settings', 'extreme-settings');
  await captureChildScreen(page, /^Branding/, 'extreme-branding');
});

test('extreme content in documents', async ({ page, server }) => {
  const { client, proposal, invoice } = await createExtremeCompany(server);
  await captureClientPage(page, server, proposal, 'extreme-proposal');
  await captureClientPage(page, server, invoice, 'extreme-invoice');
  await capturePdf(server, proposal, 'extreme-proposal');
  await captureEmail(
    page,
    await waitForEmail(server, client.email, /^Proposal/),
    'extreme',
  );
});
