import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  setConnected,
} from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const SEARCH_LABEL = 'Search name, phone or address';

const seedTwoClients = server => {
  const client = server.seedRecord('clients', {
    name: 'Oak Ridge HOA',
    phone: '(614) 555-0142',
  });
  server.seedRecord('properties', {
    clientId: client.id,
    address: '1420 Juniper Dr, Dublin, OH',
  });
  server.seedRecord('clients', { name: 'Birchwood Plaza' });
  return client;
};

const seedInvoiceDue = dueDate => server =>
  server.seedRecord('invoices', {
    clientId: seedTwoClients(server).id,
    items: [{ description: 'Cleanup', qty: 1, unit: 'each', unitPrice: 720 }],
    status: 'sent',
    issuedAt: '2020-01-01T12:00:00.000Z',
    amountPaid: 300,
    dueDate,
  });

test('prompts a new company to add its first client', async () => {
  await renderApp();

  expect(screen.getByText('Add your first client')).toBeOnTheScreen();
});

test('does not offer an estimator the spreadsheet import', async () => {
  await renderApp({ role: 'estimator' });

  expect(screen.queryByText('Import from a spreadsheet')).toBeNull();
});

test('loads the list on Retry after a failed first sync', async () => {
  const { seeded: removeOverride } = await renderApp({
    seed: server => {
      seedTwoClients(server);
      return server.overrideRoute('GET /sync', { status: 500 });
    },
  });
  removeOverride();

  await pressButton('Retry');

  expect(await screen.findByText('Oak Ridge HOA')).toBeOnTheScreen();
});

test('lists only the clients that match the search', async () => {
  await renderApp({ seed: seedTwoClients });

  await fillField(SEARCH_LABEL, 'juniper');

  expect(screen.getByText('Oak Ridge HOA')).toBeOnTheScreen();
  expect(screen.queryByText('Birchwood Plaza')).toBeNull();
});

test('leads from a search without a match back to all clients', async () => {
  await renderApp({ seed: seedTwoClients });
  await fillField(SEARCH_LABEL, 'willow');

  await pressButton('Show all clients');

  expect(screen.getByText('Birchwood Plaza')).toBeOnTheScreen();
});

test('starts a new client with the name that had no match', async () => {
  await renderApp({ seed: seedTwoClients });
  await fillField(SEARCH_LABEL, 'Willow Bend');

  await pressButton('Add as a new client');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
    'Willow Bend',
  );
});

test('shows the balance of an issued invoice as due', async () => {
  await renderApp({
    company: { taxRatePct: 8 },
    seed: seedInvoiceDue('2099-01-01'),
  });

  expect(screen.getByRole('button', { name: /Oak Ridge/ })).toHaveTextContent(
    /\$477\.60due/,
  );
});

test('shows a balance past its due date as overdue', async () => {
  await renderApp({ seed: seedInvoiceDue('2020-02-01') });

  expect(screen.getByText('overdue')).toBeOnTheScreen();
});

test('keeps the list and shows a banner when the connection drops', async () => {
  const { platform } = await renderApp({ seed: seedTwoClients });

  await setConnected(platform, false);

  expect(screen.getByText('Offline. You can keep working.')).toBeOnTheScreen();
  expect(screen.getByText('Oak Ridge HOA')).toBeOnTheScreen();
});

test('opens the client form from the center button', async () => {
  await renderApp();

  await pressButton('Create');
  await pressButton('New client');

  expect(await screen.findByLabelText('Property address')).toBeOnTheScreen();
});
