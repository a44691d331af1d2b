import { screen, waitFor } from '@testing-library/react-native';
import { createFakeFile } from '../../support/createFakePlatform';
import { pressButton, setConnected } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const IMPORT_ROUTE = 'POST /imports/clients';
const IGNORED_TOTAL = {
  ignoredCount: 1,
  ignoredRows: [{ row: 4, message: '“Total”: Looks like a row of totals.' }],
};

const createReply = (fields = {}) => ({
  body: {
    columns: [
      {
        header: 'Display Name',
        field: 'Name',
        sampleValue: 'Birch Hollow HOA',
      },
      { header: 'Lead Source', field: null, sampleValue: 'Yard sign' },
    ],
    rowCount: 2,
    createdCount: 2,
    updatedCount: 0,
    unchangedCount: 0,
    unlocatedCount: 0,
    errorCount: 0,
    errors: [],
    ignoredCount: 0,
    ignoredRows: [],
    ...fields,
  },
});

const createRowErrors = rowNumbers => ({
  errorCount: rowNumbers.length,
  errors: rowNumbers.map(row => ({
    row,
    field: 'name',
    message: 'Enter a name.',
  })),
});

const pickClientFile = async reply => {
  const app = await renderApp({ route: 'ImportExport' });
  let removeReply = app.server.overrideRoute(IMPORT_ROUTE, reply);
  app.platform.files.pickCsvFile.mockResolvedValue(
    createFakeFile({ name: 'clients.csv', type: 'text/csv', content: 'Name' }),
  );
  await pressButton('Import clients');
  const replaceReply = nextReply => {
    removeReply();
    removeReply = app.server.overrideRoute(IMPORT_ROUTE, nextReply);
  };
  return { ...app, replaceReply };
};

test('previews each imported column with a sample value', async () => {
  await pickClientFile(createReply());

  expect(await screen.findByText('Display Name')).toBeOnTheScreen();
  expect(screen.getByText('Birch Hollow HOA')).toBeOnTheScreen();
});

test('names the columns that are not imported', async () => {
  await pickClientFile(createReply());

  expect(
    await screen.findByText('Not imported: Lead Source'),
  ).toBeOnTheScreen();
});

test('shows a skipped row with its reason', async () => {
  await pickClientFile(createReply(createRowErrors([7])));

  expect(await screen.findByText('Row 7')).toBeOnTheScreen();
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('expands a long list of skipped rows', async () => {
  await pickClientFile(createReply(createRowErrors([2, 3, 4, 5, 6])));

  await pressButton('Show 2 more');

  expect(screen.getByText('Row 6')).toBeOnTheScreen();
});

test('previews an ignored row with its reason', async () => {
  await pickClientFile(createReply(IGNORED_TOTAL));

  expect(
    await screen.findByText('“Total”: Looks like a row of totals.'),
  ).toBeOnTheScreen();
});

test('lists an ignored row in the summary', async () => {
  await pickClientFile(createReply(IGNORED_TOTAL));

  await pressButton('Import 2 clients');

  await screen.findByText('2 clients imported');
  expect(screen.getByText('Row 4')).toBeOnTheScreen();
});

test('shows progress until the import has finished', async () => {
  const { replaceReply } = await pickClientFile(createReply());
  await screen.findByText('Display Name');
  let releaseReply;
  const release = new Promise(resolve => {
    releaseReply = resolve;
  });
  replaceReply({ ...createReply(), beforeHandling: () => release });

  await pressButton('Import 2 clients');

  expect(
    await screen.findByText(/^A large file can take a minute/),
  ).toBeOnTheScreen();
  releaseReply();
  expect(await screen.findByText('2 clients imported')).toBeOnTheScreen();
});

test('says how many imported properties have no location', async () => {
  await pickClientFile(createReply({ unlocatedCount: 1 }));

  await pressButton('Import 2 clients');

  expect(
    await screen.findByText(/^1 property is not on the map yet/),
  ).toBeOnTheScreen();
});

test('offers another file when nothing would change', async () => {
  await pickClientFile(createReply({ createdCount: 0, unchangedCount: 2 }));

  expect(
    await screen.findByText('This file has nothing new to import.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Choose another file' }),
  ).toBeOnTheScreen();
});

test('previews another file after one is refused', async () => {
  const { replaceReply } = await pickClientFile({
    status: 422,
    code: 'validation_failed',
    detail: 'This file is empty.',
  });
  await screen.findByText('This file is empty.');
  replaceReply(createReply());

  await pressButton('Choose another file');

  expect(await screen.findByText('Display Name')).toBeOnTheScreen();
});

test('retries an import that failed on the server', async () => {
  const { replaceReply } = await pickClientFile(createReply());
  await screen.findByText('Display Name');
  replaceReply({ status: 500 });
  await pressButton('Import 2 clients');
  await screen.findByText('Retry');
  replaceReply(createReply());

  await pressButton('Retry');

  expect(await screen.findByText('2 clients imported')).toBeOnTheScreen();
});

test('shares an exported file', async () => {
  const { platform } = await renderApp({ route: 'ImportExport' });

  await pressButton('Export invoices');

  await waitFor(() =>
    expect(platform.share.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'invoices.csv' }),
    ),
  );
});

test('disables import while offline', async () => {
  const { platform } = await renderApp({ route: 'ImportExport' });

  await setConnected(platform, false);

  expect(
    screen.getByRole('button', { name: 'Import clients · Needs connection' }),
  ).toBeDisabled();
});

test('is read-only for an estimator', async () => {
  await renderApp({ route: 'ImportExport', role: 'estimator' });

  expect(
    screen.getByText('Only an owner can import or export'),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^(Import|Export) / }),
  ).toBeNull();
});
