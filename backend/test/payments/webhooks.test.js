import { beforeEach, describe, expect, test } from 'vitest';
import { readTimeline } from '../support/documents.js';
import { readSubjects } from '../support/inbox.js';
import { createConnectedOwner, postReversal } from '../support/payments.js';
import { setUpCardPayments } from './support/setUpCardPayments.js';

const fixture = setUpCardPayments();
const { server } = fixture;
let session;
let paidEvent;

beforeEach(async () => {
  session = await fixture.payAtProcessor();
  [paidEvent] = fixture.processor.webhooks.takeEvents();
});

const deliverEvent = event => fixture.processor.webhooks.deliverEvent(event);

const deliverSessionEvent = (type, sessionFields) =>
  deliverEvent({
    ...paidEvent,
    type,
    data: { object: { ...session, ...sessionFields } },
  });

const readOwnerSubjects = async () =>
  (await readSubjects(server, fixture.owner.user.email)).filter(subject =>
    subject.includes(fixture.invoice.number),
  );

describe('a paid session', () => {
  test('marks the invoice paid', async () => {
    await deliverEvent(paidEvent);

    expect(await fixture.reloadInvoice()).toMatchObject({
      status: 'paid',
      amountPaid: 777.6,
    });
  });

  test('is recorded once when delivered concurrently and under a new event id', async () => {
    const { owner, invoice } = fixture;
    const statuses = [
      ...(await Promise.all([
        deliverEvent(paidEvent),
        deliverEvent(paidEvent),
      ])),
      await deliverEvent({ ...paidEvent, id: 'evt_redelivered' }),
    ];

    expect(statuses).toEqual([204, 204, 204]);
    expect(await fixture.listPayments()).toMatchObject([
      { amount: 777.6, method: 'card', externalId: session.payment_intent },
    ]);
    expect(await readTimeline(owner, invoice)).toEqual([
      `$777.60 card payment on ${invoice.number}`,
      `Invoice ${invoice.number} sent · $777.60`,
    ]);
  });

  test('emails the owner', async () => {
    await deliverEvent(paidEvent);

    expect(await readOwnerSubjects()).toEqual([
      `Oak Ridge HOA paid $777.60 on ${fixture.invoice.number}`,
    ]);
  });

  test('emails the client a receipt', async () => {
    await deliverEvent(paidEvent);

    expect(
      await readSubjects(server, fixture.invoice.recipientEmail),
    ).toContain(
      `Receipt for invoice ${fixture.invoice.number} from Northfield Landscape Co.`,
    );
  });

  test('stays recorded when an outdated event follows', async () => {
    await deliverEvent(paidEvent);

    await deliverSessionEvent('checkout.session.expired', {
      status: 'expired',
      payment_status: 'unpaid',
      payment_intent: null,
    });

    expect((await fixture.reloadInvoice()).status).toBe('paid');
  });

  test('cannot be reversed like cash', async () => {
    await deliverEvent(paidEvent);

    const response = await postReversal(
      fixture.owner,
      (await fixture.listPayments())[0],
    );

    expect(response.body.code).toBe('payment_not_reversible');
  });
});

describe('an event that records nothing', () => {
  test.each([
    [
      "another company's account",
      async () => {
        const { company } = await createConnectedOwner(server);
        return deliverEvent({
          ...paidEvent,
          account: company.paymentAccountId,
        });
      },
    ],
    ['no account', () => deliverEvent({ ...paidEvent, account: undefined })],
    [
      'the other livemode',
      () => deliverEvent({ ...paidEvent, livemode: true }),
    ],
    [
      'an unused type',
      () => deliverEvent({ ...paidEvent, type: 'payout.paid' }),
    ],
    [
      'an unknown session',
      () => deliverSessionEvent(paidEvent.type, { id: 'cs_test_other' }),
    ],
    [
      'an unpaid session',
      () => deliverSessionEvent(paidEvent.type, { payment_status: 'unpaid' }),
    ],
  ])('is acknowledged when it has %s', async (_name, deliverVariant) => {
    expect(await deliverVariant()).toBe(204);
    expect(await fixture.listPayments()).toEqual([]);
  });

  test.each([
    ['no signature', {}],
    ['a wrong signature', { 'Stripe-Signature': 't=1,v1=00' }],
  ])('is refused when it has %s', async (_name, headers) => {
    await server.request
      .post('/webhooks/stripe')
      .set(headers)
      .send(paidEvent)
      .expect(400);

    expect(await fixture.listPayments()).toEqual([]);
  });
});
