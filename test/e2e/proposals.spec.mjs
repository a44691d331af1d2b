import { createEstimator } from '../../backend/test/support/accounts.js';
import { createSentProposal } from '../../backend/test/support/documents.js';
import {
  createClient,
  createProperty,
  createProposal,
} from '../../backend/test/support/records.js';
import {
  expect,
  findVisibleText,
  pressButton,
  signIn,
  test,
} from './support/fixtures.mjs';
import { openEmailedLink } from './support/inbox.mjs';
import {
  acceptProposal,
  fillField,
  findAmountRow,
  openJob,
  sendEstimate,
  startEstimate,
} from './support/proposals.mjs';

const addCustomItem = async (page, { unit, ...textByField }) => {
  await pressButton(page, 'Price list');
  await pressButton(page, 'Custom item');
  await page
    .getByRole('combobox', { name: 'Unit' })
    .selectOption({ label: unit });
  for (const [field, text] of Object.entries(textByField)) {
    await fillField(page, field, text);
  }
  await pressButton(page, /^Add ·/);
};

test('acceptance check 6: totals include markup and tax', async ({
  page,
  owner,
}) => {
  const client = await createClient(owner);
  await createProperty(owner, { clientId: client.id });
  await signIn(page, owner);
  await startEstimate(page, client);
  await pressButton(page, 'Build estimate');

  await addCustomItem(page, {
    unit: 'sq ft',
    Description: 'Overseeding',
    Quantity: '5000',
    'Unit price': '0.10',
  });
  await addCustomItem(page, {
    unit: 'each',
    Description: 'Cleanup',
    'Unit price': '200',
    Markup: '10',
  });

  await expect(findAmountRow(page, 'Subtotal', '$720.00')).toBeVisible();
  await expect(findAmountRow(page, 'Tax 8%', '$57.60')).toBeVisible();
  await expect(findAmountRow(page, 'Total', '$777.60')).toBeVisible();
});

test('acceptance check 7: a sent proposal is emailed as a link to a branded page', async ({
  page,
  context,
  server,
  owner,
}) => {
  await owner.patch('/company', { brandColor: '#1E3A5F' }).expect(200);
  const client = await createClient(owner);
  const proposal = await createProposal(owner, {
    property: await createProperty(owner, { clientId: client.id }),
  });
  await signIn(page, owner);
  await openJob(page, proposal);

  await sendEstimate(page);

  await expect(findVisibleText(page, 'Sent')).toBeVisible();
  const header = (
    await openEmailedLink(context, server, client.email)
  ).getByRole('banner');
  await expect(header).toContainText('Northfield Landscape Co.');
  await expect(header).toHaveCSS('background-color', 'rgb(30, 58, 95)');
});

test('acceptance check 8: acceptance on the web page reaches the app and the timeline', async ({
  page,
  context,
  server,
  owner,
}) => {
  const proposal = await createSentProposal(owner);
  await signIn(page, owner);
  await openJob(page, proposal);

  await acceptProposal(
    await openEmailedLink(context, server, proposal.recipientEmail),
  );

  await page.bringToFront();
  await expect(findVisibleText(page, 'Accepted by Pat Morgan')).toBeVisible();
  await pressButton(page, 'More actions');
  await pressButton(page, 'View client');
  await expect(
    page.getByRole('button', { name: 'Proposal P-0001 accepted' }),
  ).toBeVisible();
});

test('acceptance check 12: an estimator sees a read-only price list', async ({
  page,
  owner,
}) => {
  await signIn(page, await createEstimator(owner));

  await pressButton(page, 'Settings');
  await pressButton(page, /^Price list/);

  await expect(
    findVisibleText(page, 'Only an owner can change the price list.'),
  ).toBeVisible();
  await expect(findVisibleText(page, 'Mowing')).toBeVisible();
  await expect(page.getByRole('button')).toHaveAccessibleName('Back');
});
