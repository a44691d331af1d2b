import { readFile } from 'node:fs/promises';
import { createClient } from '../../backend/test/support/records.js';
import {
  expect,
  findVisibleText,
  pressButton,
  signIn,
  test,
} from './support/fixtures.mjs';

const CLIENT_FILE = {
  name: 'customers.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    [
      'Customer;E-mail;Address;City;State',
      'José Muñoz;jose@example.com;18 Cedar Court;Dublin;Ohio',
      'Lee Park;lee at example;77 Maple St;Dublin;OH',
    ].join('\r\n'),
  ),
};

const openImportExport = async (page, owner) => {
  await signIn(page, owner);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Import and export');
};

const chooseClientFile = async page => {
  const pendingChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import clients');
  await (await pendingChooser).setFiles(CLIENT_FILE);
};

test('a preview lists the rows to fix and saves nothing', async ({
  page,
  owner,
}) => {
  await openImportExport(page, owner);

  await chooseClientFile(page);

  await expect(findVisibleText(page, 'Row 3')).toBeVisible();
  expect((await owner.get('/clients')).body.items).toEqual([]);
});

test('an imported client appears in the client list', async ({
  page,
  owner,
}) => {
  await openImportExport(page, owner);
  await chooseClientFile(page);

  await pressButton(page, 'Import 1 client');
  await pressButton(page, 'View clients');

  await expect(findVisibleText(page, 'José Muñoz')).toBeVisible();
});

test('an export holds the clients of the company', async ({ page, owner }) => {
  await createClient(owner, { name: 'Oak Ridge HOA' });
  await openImportExport(page, owner);
  const pendingDownload = page.waitForEvent('download');

  await pressButton(page, 'Export clients');

  const filePath = await (await pendingDownload).path();
  expect(await readFile(filePath, 'utf8')).toContain('Oak Ridge HOA');
});
