import {
  createClient,
  createMeasurement,
  createProperty,
} from '../../backend/test/support/records.js';
import { placeRectangle, readLabelTotal } from './support/drawing.mjs';
import {
  expect,
  findDemoPlace,
  findVisibleText,
  pressButton,
  signIn,
  test,
} from './support/fixtures.mjs';
import { fillField } from './support/proposals.mjs';
import { waitUntilSyncIsStored } from './support/waitUntilSyncIsStored.mjs';

const NOTE = 'Board meets on Thursday.';

// A phone has the app installed, so its files load in airplane mode too.
test.beforeEach(async ({ context, baseURL }) => {
  await context.route(
    url => url.origin === new URL(baseURL).origin,
    async route => route.fulfill({ response: await route.fetch() }),
  );
  // Chromium treats a fulfilled page as public, and the server is on loopback.
  await context.grantPermissions(['local-network-access']);
});

const listRecords = async (owner, resource) =>
  (await owner.get(`/${resource}`)).body.items;

const signInWithClient = async (page, owner) => {
  const client = await createClient(owner);
  const place = await findDemoPlace(owner, '18 Cedar Ct');
  await createProperty(owner, { clientId: client.id, ...place });
  await signIn(page, owner);
  await expect(findVisibleText(page, client.name)).toBeVisible();
  await waitUntilSyncIsStored(page, owner);
  return client;
};

const priceMowing = async page => {
  await pressButton(page, 'Build estimate');
  await page.getByRole('checkbox', { name: /^Mowing/ }).click();
  await pressButton(page, 'Preview');
};

const restartAndReconnect = async (page, bannerText) => {
  await page.reload();
  await page.getByText(bannerText).filter({ visible: true }).click();
  await page.context().setOffline(false);
  await expect(findVisibleText(page, 'Everything is synced')).toBeVisible();
};

test('acceptance check 11: a note and a draft made in airplane mode survive a restart and sync on reconnect', async ({
  page,
  context,
  owner,
}) => {
  const client = await signInWithClient(page, owner);
  await context.setOffline(true);

  await page.getByRole('button', { name: client.name }).click();
  await pressButton(page, 'Log note');
  await fillField(page, 'What happened?', NOTE);
  await pressButton(page, 'Save note');
  await pressButton(page, 'Estimate');
  await placeRectangle(page, { length: 80, width: 80 });
  await priceMowing(page);
  await expect(
    page.getByRole('button', { name: 'Send · Needs connection' }),
  ).toBeDisabled();
  expect(await listRecords(owner, 'proposals')).toEqual([]);
  await restartAndReconnect(page, '3 changes are saved on this phone.');

  expect(await listRecords(owner, 'activities')).toMatchObject([
    { text: NOTE },
  ]);
  expect(await listRecords(owner, 'proposals')).toMatchObject([
    { number: 'P-0001', status: 'draft', subtotal: 1350 },
  ]);
});

test('a cold start in airplane mode can estimate for a new client with a typed address', async ({
  page,
  context,
  owner,
}) => {
  await signInWithClient(page, owner);
  await context.setOffline(true);
  await page.reload();

  await pressButton(page, 'Add client');
  await fillField(page, 'Name', 'Luis Ortega');
  await fillField(page, 'Property address', '7 Quarry Rd');
  await pressButton(page, 'Save client');
  await pressButton(page, 'Estimate');
  await pressButton(page, 'Skip');
  await pressButton(page, 'Price list');
  await page.getByLabel('Search services').fill('labor');
  await pressButton(page, /^Labor/);
  await fillField(page, 'Quantity', '4');
  await pressButton(page, 'Add · $280.00');
  await pressButton(page, 'Preview');
  await restartAndReconnect(page, '3 changes are saved on this phone.');

  expect(await listRecords(owner, 'proposals')).toMatchObject([
    { subtotal: 280 },
  ]);
});

test('a cold start in airplane mode finds a client by street and opens its saved shapes', async ({
  page,
  context,
  owner,
}) => {
  await createMeasurement(owner);
  await signIn(page, owner);
  await expect(findVisibleText(page, 'Oak Ridge HOA')).toBeVisible();
  await waitUntilSyncIsStored(page, owner);
  await context.setOffline(true);
  await page.reload();

  await page.getByPlaceholder('Search name, phone or address').fill('1420');
  await page.getByRole('button', { name: 'Oak Ridge HOA' }).click();
  await pressButton(page, 'Estimate');

  expect(await readLabelTotal(page, 'Turf')).toBeCloseTo(10_000, -1);
});
