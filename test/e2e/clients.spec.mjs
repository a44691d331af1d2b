import { createClient } from '../../backend/test/support/records.js';
import { expect, pressButton, signIn, test } from './support/fixtures.mjs';

const openNewClientForm = async (page, owner) => {
  await signIn(page, owner);
  await pressButton(page, 'Create');
  await page.getByRole('button', { name: 'New client' }).click();
};

test('acceptance check 2: a new client is listed, and found by street name', async ({
  page,
  owner,
}) => {
  const getRow = name => page.getByRole('button', { name });
  await createClient(owner, { name: 'Birchwood Plaza' });
  await openNewClientForm(page, owner);
  await page.getByRole('textbox', { name: 'Name' }).fill('Oak Ridge HOA');
  await page.getByLabel('Property address').fill('18 ced');
  await pressButton(page, '18 Cedar Ct, Dublin, OH 43017');
  await pressButton(page, 'Save client');
  await expect(
    page.getByRole('heading', { name: 'Oak Ridge HOA' }),
  ).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getRow('Oak Ridge HOA')).toBeVisible();

  await page.getByRole('searchbox').fill('cedar');

  await expect(getRow('Birchwood Plaza')).toBeHidden();
  await expect(getRow('Oak Ridge HOA')).toBeVisible();
});

test('saving the client form scrolls its first error into view', async ({
  page,
  owner,
}) => {
  await openNewClientForm(page, owner);
  await page.getByLabel('Notes').fill('Gate code 4412');
  await expect(
    page.getByRole('textbox', { name: 'Name' }),
  ).not.toBeInViewport();

  await pressButton(page, 'Save client');

  await expect(page.getByText('Enter a name.')).toBeInViewport();
});
