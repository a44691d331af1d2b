import Stripe from 'stripe';
import { createObjectId, getEpochSeconds } from './store.js';

const DELIVERY_TIMEOUT_MS = 30_000;

/** Events wait in a queue until delivered, so a test can drop or reorder them. */
export const createWebhooks = ({ webhookUrl, webhookSecret }) => {
  const queuedEvents = [];

  const takeEvents = () => queuedEvents.splice(0);

  /** Returns the response's status, or null if the server did not answer. */
  const deliverEvent = async event => {
    const payload = JSON.stringify(event, null, 2);
    const response = await fetch(webhookUrl, {
      method: 'POST',
      body: payload,
      headers: {
        'Content-Type': 'application/json; charset=utf-8',
        'Stripe-Signature': Stripe.webhooks.generateTestHeaderString({
          payload,
          secret: webhookSecret,
        }),
      },
      signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
    }).catch(() => null);
    return response?.status ?? null;
  };

  return {
    takeEvents,
    deliverEvent,
    deliverQueuedEvents: () => Promise.all(takeEvents().map(deliverEvent)),
    queueEvent: (type, accountId, object) => {
      queuedEvents.push({
        id: createObjectId('evt'),
        object: 'event',
        account: accountId,
        api_version: Stripe.API_VERSION,
        created: getEpochSeconds(),
        data: { object },
        livemode: false,
        pending_webhooks: 1,
        request: { id: null, idempotency_key: null },
        type,
      });
    },
  };
};
