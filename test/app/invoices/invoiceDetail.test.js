import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { expectServerRecords } from '../../support/expectServerRecords';
import { pressButton, setConnected } from '../../support/interactions';
import { expectLabel, expectText } from '../estimates/estimateFixtures';
import { renderInvoice } from './invoiceFixtures';

test('shows the balance and what is paid', async () => {
  await renderInvoice({ payment: {} });

  await expectText('$477.60');
  await expectText('$300.00 of $777.60 paid');
});

test('sends a draft', async () => {
  const { server } = await renderInvoice({ fields: { status: 'draft' } });

  await pressButton('Send');
  await pressButton('Send · $777.60');

  await expectServerRecords(server, 'invoices', [{ status: 'sent' }]);
});

test('says so when the due date of a converted draft cannot be stored', async () => {
  const { platform } = await renderInvoice({
    fields: { status: 'draft', proposalId: randomUUID() },
  });
  jest
    .spyOn(platform.storage, 'setMany')
    .mockRejectedValue(new Error('ENOSPC'));

  await pressButton(/^Due date/);
  await act(async () =>
    fireEvent(screen.getByTestId('date-picker'), 'select', '2099-03-15'),
  );

  await expectText(/^Couldn’t save on this phone/);
});

test('copies the pay link', async () => {
  const { platform, seeded, server } = await renderInvoice();

  await pressButton('Copy pay link');

  await expectText('Pay link copied');
  expect(platform.clipboard.copyText).toHaveBeenCalledWith(
    `${server.url}/i/${seeded.publicToken}`,
  );
});

test('asks before a pay link issues a draft', async () => {
  await renderInvoice({ fields: { status: 'draft' } });

  await pressButton('Copy pay link');

  await expectText('Issue this invoice?');
});

test('voids after a confirmation', async () => {
  await renderInvoice();

  await pressButton('More actions');
  await pressButton('Void');
  await pressButton('Void invoice');

  await expectText(/^Voided /);
});

test('says why Void was refused', async () => {
  const { server } = await renderInvoice({ payment: { method: 'card' } });
  server.overrideRoute('POST /invoices/:id/void', {
    status: 409,
    detail: 'INV-0001 has a card payment.',
  });

  await pressButton('More actions');
  await pressButton('Void');
  await pressButton('Void invoice');

  await expectText('INV-0001 has a card payment.');
});

test('offers no payment on a paid invoice', async () => {
  await renderInvoice({ fields: { amountPaid: 777.6 } });

  await expectText('$777.60 of $777.60 paid');
  expect(screen.queryByText('Record payment')).toBeNull();
});

test('reports an overpayment whose refund failed', async () => {
  await renderInvoice({ fields: { amountPaid: 1077.6 } });

  await expectText('Overpaid by $300.00.');
});

test('says which actions need a connection', async () => {
  const { platform } = await renderInvoice();

  await setConnected(platform, false);

  await expectLabel('Send · Needs connection');
  await expectLabel('Record payment · Needs connection');
  await expectLabel('Copy pay link · Needs connection');
});
