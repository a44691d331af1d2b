import { DateTime } from 'luxon';
import { convertToMinorUnits } from '../../domain/money.js';
import { readDispute, readRefund, readSession } from './readObjects.js';

const SESSION_LIFETIME = { hours: 1 };
const MAXIMUM_LIST_LENGTH = 1_000;

const buildSessionParameters = charge => ({
  mode: 'payment',
  allowed_payment_method_types: ['card'],
  // The card is charged, and refunded, in the invoice's currency.
  adaptive_pricing: { enabled: false },
  client_reference_id: charge.invoiceId,
  customer_email: charge.email ?? undefined,
  line_items: [
    {
      quantity: 1,
      price_data: {
        currency: charge.currency.toLowerCase(),
        unit_amount: convertToMinorUnits(charge.amount),
        product_data: { name: charge.description },
      },
    },
  ],
  payment_intent_data: { description: charge.description },
  expires_at: DateTime.now().plus(SESSION_LIFETIME).toUnixInteger(),
  success_url: `${charge.returnUrl}?session_id={CHECKOUT_SESSION_ID}`,
  cancel_url: charge.cancelUrl,
});

/** Returns a payment's objects of one SDK resource, newest first. */
const listByPayment = (resource, accountId, paymentIntentId) =>
  resource
    .list({ payment_intent: paymentIntentId }, { stripeAccount: accountId })
    .autoPagingToArray({ limit: MAXIMUM_LIST_LENGTH });

/** Each call acts on the connected account `accountId`: a direct charge. */
export const createChargeCalls = ({ v1: { checkout, disputes, refunds } }) => ({
  createSession: async (accountId, charge) =>
    readSession(
      await checkout.sessions.create(buildSessionParameters(charge), {
        stripeAccount: accountId,
      }),
    ),

  getSession: async (accountId, sessionId) =>
    readSession(
      await checkout.sessions.retrieve(
        sessionId,
        {},
        { stripeAccount: accountId },
      ),
    ),

  expireSession: async (accountId, sessionId) =>
    readSession(
      await checkout.sessions.expire(
        sessionId,
        {},
        { stripeAccount: accountId },
      ),
    ),

  createRefund: async (accountId, { id, paymentIntentId, amount }) =>
    readRefund(
      await refunds.create(
        {
          payment_intent: paymentIntentId,
          amount: convertToMinorUnits(amount),
          metadata: { refund_id: id },
        },
        { stripeAccount: accountId, idempotencyKey: `refund-${id}` },
      ),
    ),

  listRefunds: async (accountId, paymentIntentId) =>
    (await listByPayment(refunds, accountId, paymentIntentId)).map(readRefund),

  listDisputes: async (accountId, paymentIntentId) =>
    (await listByPayment(disputes, accountId, paymentIntentId)).map(
      readDispute,
    ),
});
