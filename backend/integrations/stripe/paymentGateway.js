import { mapValues } from 'es-toolkit';
import Stripe from 'stripe';
import { HttpError } from '../../utils/HttpError.js';
import { createAccountCalls } from './accountCalls.js';
import { createChargeCalls } from './chargeCalls.js';
import { translateErrors } from './ProcessorError.js';
import { readEventSubject } from './readObjects.js';

// Both attempts end before the app's own 15 s timeout.
const CLIENT_OPTIONS = {
  timeout: 6_000,
  maxNetworkRetries: 1,
  telemetry: false,
};

const verifyEvent = (rawBody, signature, secret) => {
  try {
    return Stripe.webhooks.constructEvent(rawBody, signature, secret);
  } catch {
    throw new HttpError(
      400,
      'invalid_signature',
      'The Stripe-Signature header does not match the body.',
    );
  }
};

/**
 * Returns the card processor's client, or null when none is configured.
 * Amounts are in major units, and a failed call throws a ProcessorError.
 * @param {{ host: string, port: number, protocol: string }} [endpoint] Defaults
 *   to Stripe's.
 */
export const createPaymentGateway = (
  { stripeSecretKey, stripeWebhookSecret },
  endpoint,
) => {
  if (!stripeSecretKey) {
    return null;
  }
  const stripe = new Stripe(stripeSecretKey, {
    ...CLIENT_OPTIONS,
    ...endpoint,
  });
  const isLiveMode = stripeSecretKey.includes('_live_');
  return {
    ...mapValues(
      { ...createAccountCalls(stripe), ...createChargeCalls(stripe) },
      translateErrors,
    ),

    /** Returns null for an event that is authentic but does not apply here. */
    readEvent: (rawBody, signature) => {
      const event = verifyEvent(rawBody, signature, stripeWebhookSecret);
      const subject = readEventSubject(event);
      return subject && event.account && event.livemode === isLiveMode
        ? { ...subject, accountId: event.account }
        : null;
    },
  };
};
