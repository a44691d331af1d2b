import { TEST_CARDS } from '../../../backend/dev/cardProcessor/testCards.js';
import {
  createAcceptedProposal,
  createSentInvoice,
} from '../../../backend/test/support/documents.js';
import {
  connectPaymentAccount,
  postPayment,
  startCheckout,
} from '../../../backend/test/support/payments.js';
import { test } from '../../../test/e2e/support/fixtures.mjs';
import { waitForEmail } from '../../../test/e2e/support/inbox.mjs';
import { captureWebPage, waitForText } from '../support/capture.mjs';
import {
  captureClientPage,
  captureEmail,
} from '../support/captureDocuments.mjs';
import { REMINDER_RECIPIENT } from '../support/seedReminders.mjs';

test('document and account emails', async ({ page, server, owner }) => {
  await connectPaymentAccount(owner);
  const proposal = await createAcceptedProposal(owner, { depositPct: 25 });
  await captureClientPage(page, server, proposal, 'proposal-deposit-due');
  const { recipientEmail, clientId } = proposal;
  const invoice = await createSentInvoice(owner, { clientId });
  await postPayment(owner, invoice, { shouldEmailReceipt: true });
  await owner.post('/invites', { email: recipientEmail });
  await owner.post('/auth/password-resets', { email: owner.user.email });

  for (const [name, address, subjectPattern] of [
    ['proposal', recipientEmail, /^Proposal/],
    ['acceptance', recipientEmail, /^You accepted/],
    ['invoice', recipientEmail, /^Invoice/],
    ['receipt', recipientEmail, /^Receipt/],
    ['invite', recipientEmail, /^Join/],
    ['owner-notice', owner.user.email, /accepted/],
    ['password-reset', owner.user.email, /^Reset/],
  ]) {
    await captureEmail(
      page,
      await waitForEmail(server, address, subjectPattern),
      name,
    );
  }
  await page.getByRole('link', { name: 'Choose a new password' }).click();
  await waitForText(page, 'Save password');
  await captureWebPage(page, 'password-reset');
});

test('reminders', async ({ page, server }) => {
  for (const [name, subjectPattern] of [
    ['proposal-reminder', /^Reminder: Proposal/],
    ['invoice-reminder', /^Reminder: Invoice/],
  ]) {
    await captureEmail(
      page,
      await waitForEmail(server, REMINDER_RECIPIENT, subjectPattern),
      name,
    );
  }
});

test('a disputed card payment', async ({ page, server, owner }) => {
  await connectPaymentAccount(owner);
  const { url } = await startCheckout(server, await createSentInvoice(owner));
  await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ cardNumber: TEST_CARDS.disputed }),
  });

  for (const [name, subjectPattern] of [
    ['card-payment', / paid /],
    ['dispute', /disputed/],
  ]) {
    await captureEmail(
      page,
      await waitForEmail(server, owner.user.email, subjectPattern),
      name,
    );
  }
});
