import { TEST_CARDS } from '../../backend/dev/cardProcessor/testCards.js';
import {
  createAcceptedProposal,
  createSentInvoice,
  createSentProposal,
} from '../../backend/test/support/documents.js';
import { connectPaymentAccount } from '../../backend/test/support/payments.js';
import {
  expect,
  findVisibleText,
  pressButton,
  signIn,
  test,
} from './support/fixtures.mjs';
import { openEmailedLink } from './support/inbox.mjs';
import { acceptProposal, fillField, openJob } from './support/proposals.mjs';

const payByCard = async (
  clientPage,
  buttonName,
  cardNumber = TEST_CARDS.approved,
) => {
  await pressButton(clientPage, buttonName);
  await fillField(clientPage, 'Card number', cardNumber);
  await pressButton(clientPage, /^Pay \$/);
};

const openFirstInvoice = async (page, owner) => {
  await signIn(page, owner);
  await pressButton(page, 'Invoices');
  await pressButton(page, /INV-0001/);
};

const recordCash = async (page, amount) => {
  await pressButton(page, 'Record payment');
  await fillField(page, 'Amount', amount);
  await pressButton(page, 'Save payment');
};

const dropResponse = async route => {
  await route.fetch();
  await route.abort();
};

test('acceptance check 9: $300 in cash leaves $477.60 on a converted invoice', async ({
  page,
  owner,
}) => {
  const proposal = await createAcceptedProposal(owner);
  await signIn(page, owner);
  await openJob(page, proposal);

  await pressButton(page, 'Convert to invoice');
  await recordCash(page, '300');

  await expect(findVisibleText(page, 'Partially paid')).toBeVisible();
  await expect(findVisibleText(page, '$477.60')).toBeVisible();
});

test('a payment entered again after a lost response and a restart is recorded once', async ({
  page,
  owner,
}) => {
  await createSentInvoice(owner);
  await openFirstInvoice(page, owner);
  await page.route('**/invoices/*/payments', dropResponse, { times: 1 });
  await recordCash(page, '300');
  await expect(findVisibleText(page, 'Retry')).toBeVisible();
  await page.reload();
  await pressButton(page, 'Invoices');
  await pressButton(page, /INV-0001/);
  await expect(findVisibleText(page, '$300.00 cash')).toBeVisible();

  await recordCash(page, '300');

  await expect(page.getByText('was already recorded')).toBeVisible();
  expect((await owner.get('/payments')).body.items).toHaveLength(1);
});

test('acceptance check 10: the client pays by card from the emailed link', async ({
  context,
  page,
  owner,
  server,
}) => {
  await connectPaymentAccount(owner);
  const { recipientEmail } = await createSentInvoice(owner);
  const clientPage = await openEmailedLink(context, server, recipientEmail);

  await payByCard(clientPage, 'Pay $777.60 by card');
  await expect(findVisibleText(clientPage, 'Paid in full')).toBeVisible();

  await openFirstInvoice(page, owner);
  await expect(findVisibleText(page, '$777.60 card')).toBeVisible();
  await expect(
    findVisibleText(page, 'Balance due').locator('..'),
  ).toContainText('Paid');
});

test('a client accepts, pays the deposit and then pays the balance', async ({
  context,
  page,
  owner,
  server,
}) => {
  await connectPaymentAccount(owner);
  const { recipientEmail } = await createSentProposal(owner, {
    depositPct: 25,
  });
  const clientPage = await openEmailedLink(context, server, recipientEmail);

  await acceptProposal(clientPage);
  await payByCard(clientPage, 'Pay $194.40 deposit');
  await payByCard(clientPage, 'Pay $583.20 by card');
  await expect(findVisibleText(clientPage, 'Paid in full')).toBeVisible();

  await openFirstInvoice(page, owner);
  await expect(findVisibleText(page, '$194.40 card')).toBeVisible();
  await expect(findVisibleText(page, '$583.20 card')).toBeVisible();
});

test('a declined card leaves the invoice payable', async ({
  context,
  owner,
  server,
}) => {
  await connectPaymentAccount(owner);
  const { recipientEmail } = await createSentInvoice(owner);
  const clientPage = await openEmailedLink(context, server, recipientEmail);

  await payByCard(clientPage, 'Pay $777.60 by card', TEST_CARDS.declined);
  await expect(clientPage.getByRole('alert')).toHaveText(
    'Your card was declined.',
  );
  await clientPage.getByRole('link', { name: 'Back to the invoice' }).click();

  await expect(
    findVisibleText(clientPage, 'Pay $777.60 by card'),
  ).toBeVisible();
});

test('an owner connects a payment account from Settings', async ({
  context,
  page,
  owner,
}) => {
  await signIn(page, owner);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Card payments/);

  const [onboardingPage] = await Promise.all([
    context.waitForEvent('page'),
    pressButton(page, 'Connect Stripe'),
  ]);
  await pressButton(onboardingPage, 'Submit details');
  await expect(
    findVisibleText(onboardingPage, 'Back to Yardmark'),
  ).toBeVisible();
  // A headless page is always visible, so its return to the foreground is simulated.
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );

  await expect(findVisibleText(page, 'Clients can pay by card')).toBeVisible();
});
