import { beforeEach, describe, expect, test, vi } from 'vitest';
import { findCheckout } from '../../models/checkouts.js';
import { synchronizeDisputes } from '../../services/payments/disputes.js';
import { getSuccessBody } from '../support/accounts.js';
import { postVoid } from '../support/documents.js';
import { readEmails } from '../support/inbox.js';
import { createConnectedOwner } from '../support/payments.js';
import { setUpCardPayments } from './support/setUpCardPayments.js';

const fixture = setUpCardPayments();
const { server } = fixture;
let session;

beforeEach(async () => {
  fixture.owner = await createConnectedOwner(server);
  await fixture.resetInvoice();
  session = await fixture.payAtProcessor();
  await fixture.deliverEvents();
});

/** `amount` is in cents, and defaults to the whole charge. */
const openDispute = amount =>
  fixture.processor.charges.createDispute(
    fixture.owner.company.paymentAccountId,
    session.payment_intent,
    amount,
  );

const closeDispute = ({ id }, status) => {
  fixture.processor.charges.closeDispute(id, status);
  return fixture.deliverEvents();
};

const loseDispute = amount => closeDispute(openDispute(amount), 'lost');

const readDisputeEmails = async () =>
  (await readEmails(server, fixture.owner.user.email)).filter(({ subject }) =>
    /dispute/i.test(subject),
  );

const getCollectedAmount = async () => {
  const summary = await getSuccessBody(
    fixture.owner.get('/summaries/invoices'),
  );
  return summary.collectedByMonth.at(-1).amount;
};

describe('an open dispute', () => {
  test('notifies the owner once', async () => {
    const { webhooks } = fixture.processor;
    openDispute();
    const [createdEvent] = webhooks.takeEvents();

    await webhooks.deliverEvent(createdEvent);
    await webhooks.deliverEvent(createdEvent);

    expect(await readDisputeEmails()).toMatchObject([
      { subject: 'Oak Ridge HOA disputed a payment on INV-0001' },
    ]);
  });

  test('leaves the invoice paid', async () => {
    openDispute();
    await fixture.deliverEvents();

    expect((await fixture.reloadInvoice()).status).toBe('paid');
  });
});

describe('a lost dispute', () => {
  test.each([
    [77_760, { status: 'sent', balance: 777.6 }],
    [10_000, { status: 'partially_paid', balance: 100 }],
    [80_000, { status: 'sent', balance: 777.6 }],
  ])('of %i cents leaves the invoice %j', async (amount, expected) => {
    await loseDispute(amount);

    expect(await fixture.reloadInvoice()).toMatchObject(expected);
  });

  test('adds to an earlier one on the same payment', async () => {
    await loseDispute(10_000);
    await loseDispute(5_000);

    expect((await fixture.reloadInvoice()).balance).toBe(150);
  });

  test('takes no more than a refund left of the payment', async () => {
    fixture.refundInDashboard(session, 10_000);

    await loseDispute();

    expect((await fixture.reloadInvoice()).amountPaid).toBe(0);
    expect(await getCollectedAmount()).toBe(0);
  });

  test('does not count as collected', async () => {
    await loseDispute(10_000);

    expect(await getCollectedAmount()).toBe(677.6);
  });

  test('tells the owner the new balance', async () => {
    await loseDispute(10_000);

    expect(await readDisputeEmails()).toMatchObject([
      {
        subject: 'Dispute lost on INV-0001',
        text: expect.stringContaining('Balance due: $100.00'),
      },
    ]);
  });

  test('lets the client pay again', async () => {
    await loseDispute();

    await fixture.payAtProcessor();
    await fixture.deliverEvents();

    expect((await fixture.reloadInvoice()).amountPaid).toBe(777.6);
  });

  test('no longer blocks Void', async () => {
    await loseDispute();

    expect((await postVoid(fixture.owner, fixture.invoice)).status).toBe(200);
  });

  test('counts as paid again when the bank reverses its decision', async () => {
    const dispute = openDispute();
    await closeDispute(dispute, 'lost');

    await closeDispute(dispute, 'won');

    expect((await fixture.reloadInvoice()).status).toBe('paid');
  });

  test('still counts as collected if it was stored before the chargeback migration', async () => {
    const { database } = server.dependencies;
    const name = '20270110002000_add_chargeback_amount.js';
    await database.migrate.down({ name });
    await database('payments')
      .where({ invoiceId: fixture.invoice.id })
      .update({ disputeStatus: 'lost' });

    await database.migrate.up({ name });

    expect(await fixture.listPayments()).toMatchObject([
      { amount: 777.6, disputeStatus: 'lost', chargebackAmount: 0 },
    ]);
    expect(await getCollectedAmount()).toBe(777.6);
  });
});

describe('an outcome', () => {
  test('is kept when the opening event arrives last', async () => {
    const dispute = openDispute();
    const [createdEvent] = fixture.processor.webhooks.takeEvents();

    await closeDispute(dispute, 'won');
    await fixture.processor.webhooks.deliverEvent(createdEvent);

    expect(await fixture.listPayments()).toMatchObject([
      { disputeStatus: 'won' },
    ]);
  });

  test("is kept when the processor's answer from before it arrives last", async () => {
    const { database, paymentGateway } = server.dependencies;
    const dispute = openDispute();
    const slowGateway = {
      listDisputes: vi
        .fn(paymentGateway.listDisputes)
        .mockImplementationOnce(async () => {
          await closeDispute(dispute, 'lost');
          return [{ status: 'needs_response', amount: 777.6 }];
        }),
    };

    await synchronizeDisputes(
      { database, paymentGateway: slowGateway },
      await findCheckout(database, { id: session.id }),
    );

    expect(await fixture.listPayments()).toMatchObject([
      { disputeStatus: 'lost' },
    ]);
  });
});
