import { screen } from '@testing-library/react-native';
import { expectServerRecords } from '../../support/expectServerRecords';
import {
  fillField,
  pressButton,
  setConnected,
} from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { expectText } from '../estimates/estimateFixtures';
import { renderInvoice } from './invoiceFixtures';

const renderNewInvoice = () =>
  renderApp({
    seed: server => server.seedRecord('clients', { name: 'Oak Ridge HOA' }),
    route: 'InvoiceEditor',
    params: ({ id }) => ({ clientId: id }),
  });

const addCustomItem = async () => {
  await pressButton('Custom item');
  await fillField('Description', 'Storm cleanup');
  await fillField('Quantity', '2');
  await fillField('Unit price', '100');
  await pressButton(/^Add/);
};

test('saves an invoice without a proposal', async () => {
  const { server } = await renderNewInvoice();

  await addCustomItem();

  await expectServerRecords(server, 'invoices', [
    { status: 'draft', proposalId: null, total: 216 },
  ]);
});

test('has nothing to review until there is a line', async () => {
  await renderNewInvoice();

  expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
});

test('reviews a draft made offline, whose number is pending', async () => {
  const { platform } = await renderNewInvoice();
  await setConnected(platform, false);

  await addCustomItem();
  await pressButton('Review');

  await expectText('Number pending');
  await expectText('$0.00 of $216.00 paid');
});

test('deletes a draft', async () => {
  const { server } = await renderInvoice({ fields: { status: 'draft' } });

  await pressButton('Edit invoice');
  await pressButton('More actions');
  await pressButton('Delete draft');
  await pressButton('Delete');

  await expectServerRecords(server, 'invoices', []);
});

test('shows an issued invoice read-only', async () => {
  await renderInvoice({ route: 'InvoiceEditor' });

  await expectText('Balance due');
  expect(screen.queryByText('Custom item')).toBeNull();
});
