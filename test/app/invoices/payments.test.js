import { screen } from '@testing-library/react-native';
import { expectServerRecords } from '../../support/expectServerRecords';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { launchApp, navigateTo } from '../../support/renderApp';
import {
  expectText,
  expectTextBehindSheet,
} from '../estimates/estimateFixtures';
import { renderInvoice } from './invoiceFixtures';

const BALANCE_WARNING = /^The balance is now \$477\.60, so this payment may be/;

const recordAmount = async amount => {
  await pressButton('Record payment');
  await fillField('Amount', amount);
  await pressButton('Save payment');
};

test('records a partial cash payment', async () => {
  await renderInvoice();

  await recordAmount('300');

  await expectText('Partially paid');
  await expectText('$477.60');
});

test('records a check for the whole balance, with its number', async () => {
  const { server } = await renderInvoice();

  await pressButton('Record payment');
  await pressControl('radio', 'Check');
  await fillField('Check number (optional)', '1042');
  await pressButton('Save payment');

  await expectServerRecords(server, 'payments', [
    { amount: 777.6, method: 'check', reference: '1042' },
  ]);
});

test('suggests the deposit while only that is due', async () => {
  const { server } = await renderInvoice({
    fields: { dueDate: null, depositPct: 25 },
  });

  await pressButton('Record payment');
  await pressButton('Save payment');

  await expectServerRecords(server, 'payments', [{ amount: 194.4 }]);
});

test('rejects more than the balance', async () => {
  await renderInvoice({ payment: {} });

  await recordAmount('477.61');

  await expectText('That is more than the $477.60 still owed.');
});

describe('after the response to a payment is lost', () => {
  const recordWithLostResponse = async ({ server }, amount = '300') => {
    server.overrideRoute('POST /invoices/:id/payments', {
      dropsResponse: true,
      times: 1,
    });
    await recordAmount(amount);
    await expectText('Retry');
  };

  test('Retry records it once', async () => {
    const app = await renderInvoice();
    await recordWithLostResponse(app);

    await pressButton('Retry');

    await expectText('$300.00 cash payment recorded');
    expect(app.server.getRecords('payments')).toHaveLength(1);
  });

  test('Retry succeeds although sync has marked the invoice paid', async () => {
    await recordWithLostResponse(await renderInvoice(), '777.60');
    await expectTextBehindSheet('$777.60 of $777.60 paid');

    await pressButton('Retry');

    await expectText('$777.60 cash payment recorded');
  });

  test('saving it with other details is refused', async () => {
    const app = await renderInvoice();
    await recordWithLostResponse(app);
    await expectTextBehindSheet('$300.00 of $777.60 paid');

    await fillField('Reference (optional)', 'Front desk');
    await pressButton('Save payment');

    await expectText(BALANCE_WARNING);
    expect(app.server.getRecords('payments')).toHaveLength(1);
  });

  test('entering it again after a restart, before it has synced, is refused', async () => {
    const app = await renderInvoice();
    app.server.overrideRoute('GET *', { status: 500 });
    await recordWithLostResponse(app);
    screen.unmount();
    await launchApp(app.platform);
    await navigateTo('InvoiceDetail', { invoiceId: app.seeded.id });

    await recordAmount('300');

    await expectText(BALANCE_WARNING);
    expect(app.server.getRecords('payments')).toHaveLength(1);
  });

  test('an identical payment is recorded on a second press', async () => {
    await recordWithLostResponse(await renderInvoice());
    await pressButton('Close');
    await pressButton('Discard');
    await expectText('$300.00 of $777.60 paid');

    await recordAmount('300');
    await expectText(/^A \$300\.00 cash payment was already recorded/);
    await pressButton('Save payment');

    await expectText('$600.00 of $777.60 paid');
  });
});

test.each([
  ['an old one', { createdAt: '2020-04-02T17:00:00.000Z' }],
  ['a reversed one', { reversedAt: '2020-04-02T17:00:00.000Z' }],
])(
  'records at once a payment of the same amount as %s',
  async (_name, payment) => {
    await renderInvoice({ payment });

    await recordAmount('300');

    await expectText('$300.00 cash payment recorded');
  },
);

test('records a payment beside a teammate’s unseen one only on a second press', async () => {
  const { server, seeded } = await renderInvoice();
  await pressButton('Record payment');
  server.seedRecord('invoices', { id: seeded.id, amountPaid: 300 });

  await fillField('Amount', '300');
  await pressButton('Save payment');
  await expectText(BALANCE_WARNING);
  await pressButton('Save payment');

  await expectText('$600.00 of $777.60 paid');
});

test('offers no receipt for a client without an email', async () => {
  await renderInvoice({ fields: { status: 'draft' }, client: { email: null } });

  await pressButton('Record payment');

  await expectText('$777.60 still owed');
  expect(screen.queryByText('Email a receipt')).toBeNull();
});

test('lets an owner reverse a payment with a reason', async () => {
  await renderInvoice({ payment: {} });

  await pressButton('Reverse $300.00 cash payment');
  await fillField('Reason', 'Wrong invoice');
  await pressButton('Reverse payment');

  await expectText('Reversed: Wrong invoice');
  await expectText('$0.00 of $777.60 paid');
});

test.each([
  ['to an estimator', 'estimator', 'cash'],
  ['for a card payment', 'owner', 'card'],
])('offers no reversal %s', async (_name, role, method) => {
  await renderInvoice({ role, payment: { method } });

  await expectText(`$300.00 ${method}`);
  expect(screen.queryByLabelText(/^Reverse/)).toBeNull();
});

test('shows the refund and dispute of a card payment', async () => {
  await renderInvoice({
    payment: {
      method: 'card',
      refundedAmount: 50,
      disputeStatus: 'needs_response',
    },
  });

  await expectText('$50.00 refunded · Disputed. Respond in Stripe.');
});

test('shows what a lost dispute charged back', async () => {
  await renderInvoice({
    payment: { method: 'card', disputeStatus: 'lost', chargebackAmount: 100 },
  });

  await expectText('Dispute lost · $100.00 charged back');
});
