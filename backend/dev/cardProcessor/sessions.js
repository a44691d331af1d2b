import { createObjectId, getEpochSeconds } from './store.js';
import { StripeApiError } from './StripeApiError.js';

const MINIMUM_AMOUNT = 50;
const MAXIMUM_AMOUNT = 99_999_999;
const MINIMUM_LIFETIME_SECONDS = 30 * 60;
const MAXIMUM_LIFETIME_SECONDS = 24 * 60 * 60;

const assertValidSession = ({ amount_total, created, expires_at }) => {
  if (amount_total < MINIMUM_AMOUNT) {
    throw new StripeApiError(
      400,
      'amount_too_small',
      `The total must be at least ${MINIMUM_AMOUNT}.`,
    );
  }
  if (amount_total > MAXIMUM_AMOUNT) {
    throw new StripeApiError(
      400,
      'amount_too_large',
      `The total must be at most ${MAXIMUM_AMOUNT}.`,
    );
  }
  const lifetime = expires_at - created;
  if (
    lifetime < MINIMUM_LIFETIME_SECONDS ||
    lifetime > MAXIMUM_LIFETIME_SECONDS
  ) {
    throw new StripeApiError(
      400,
      undefined,
      'expires_at must be 30 minutes to 24 hours ahead.',
    );
  }
};

const buildSession = (parameters, url) => {
  const id = createObjectId('cs_test');
  const created = getEpochSeconds();
  const [{ quantity, price_data }] = parameters.line_items;
  return {
    id,
    object: 'checkout.session',
    amount_subtotal: quantity * price_data.unit_amount,
    amount_total: quantity * price_data.unit_amount,
    cancel_url: parameters.cancel_url ?? null,
    client_reference_id: parameters.client_reference_id ?? null,
    created,
    currency: price_data.currency,
    customer_email: parameters.customer_email ?? null,
    expires_at: parameters.expires_at ?? created + MAXIMUM_LIFETIME_SECONDS,
    livemode: false,
    metadata: {},
    mode: parameters.mode,
    payment_intent: null,
    payment_method_types: ['card'],
    payment_status: 'unpaid',
    status: 'open',
    success_url: parameters.success_url,
    url: `${url}/checkout/${id}`,
  };
};

export const createSessions = ({ store, webhooks, url }) => {
  const closeSession = (id, eventType, fields) => {
    const { object, accountId } = store.getEntry(id);
    if (object.status !== 'open') {
      throw new StripeApiError(
        400,
        undefined,
        `The session must be open, but it is ${object.status}.`,
      );
    }
    const session = store.updateObject(id, { ...fields, url: null });
    webhooks.queueEvent(eventType, accountId, session);
    return session;
  };

  const expireSession = id =>
    closeSession(id, 'checkout.session.expired', { status: 'expired' });

  return {
    expireSession,

    createSession: (accountId, parameters) => {
      const session = buildSession(parameters, url);
      assertValidSession(session);
      const productName = parameters.line_items[0].price_data.product_data.name;
      return store.saveEntry({ object: session, accountId, productName });
    },

    getSession: (id, accountId) => {
      const session = store.getEntry(id, accountId).object;
      return session.status === 'open' &&
        session.expires_at <= getEpochSeconds()
        ? expireSession(id)
        : session;
    },

    listSessions: conditions =>
      store.listObjects({ object: 'checkout.session', ...conditions }),

    paySession: id =>
      closeSession(id, 'checkout.session.completed', {
        status: 'complete',
        payment_status: 'paid',
        payment_intent: createObjectId('pi'),
      }),
  };
};
