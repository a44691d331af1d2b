import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { expectText } from '../estimates/estimateFixtures';
import { seedInvoice } from './invoiceFixtures';

const SUMMARY = {
  outstandingTotal: 0,
  outstandingCount: 0,
  overdueTotal: 0,
  overdueCount: 0,
  collectedByMonth: [
    { month: '2027-02', amount: 1200 },
    { month: '2027-03', amount: 4860 },
  ],
};

const renderInvoices = summaryOverride =>
  renderApp({
    route: 'Invoices',
    seed: server => {
      seedInvoice(server, { amountPaid: 300 });
      seedInvoice(server, { dueDate: '2020-01-01' }, { name: 'Willow Bend' });
      seedInvoice(server, { amountPaid: 777.6 }, { name: 'Lakeside Dental' });
      if (summaryOverride) {
        server.overrideRoute('GET /summaries/invoices', summaryOverride);
      }
    },
  });

const expectListedNumbers = numbers =>
  waitFor(() =>
    expect(
      screen
        .getAllByText(/^INV-\d+/)
        .map(({ props }) => props.children.split(' ')[0])
        .sort(),
    ).toEqual(numbers),
  );

test('prompts for the first invoice', async () => {
  await renderApp({ route: 'Invoices' });

  await expectText('No invoices yet');
});

test('shows the outstanding total', async () => {
  await renderInvoices();

  await expectText('$1,255');
});

test('lists a partly paid invoice with its balance', async () => {
  await renderInvoices();

  await expectText('$477.60');
});

test.each([
  ['Unpaid', ['INV-0001', 'INV-0002']],
  ['Overdue', ['INV-0002']],
  ['Paid', ['INV-0003']],
])('filters by %s', async (filterName, numbers) => {
  await renderInvoices();

  await pressControl('radio', filterName);

  await expectListedNumbers(numbers);
});

test('finds an invoice by client name', async () => {
  await renderInvoices();

  await pressButton('Search');
  await fillField('Search client, address or number', 'willow');

  await expectListedNumbers(['INV-0002']);
});

test('shows the amount of the month pressed in the chart', async () => {
  await renderInvoices({ body: SUMMARY });

  await pressControl('radio', 'February, $1,200');

  await expectText('Collected in February');
  await expectText('$1,200');
});

test('keeps the list when the summary fails', async () => {
  await renderInvoices({ status: 500, detail: 'The summary failed.' });

  await expectText('The summary failed.');
  await expectListedNumbers(['INV-0001', 'INV-0002', 'INV-0003']);
});
