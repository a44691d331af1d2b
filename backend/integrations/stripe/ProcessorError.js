import Stripe from 'stripe';
import { HttpError } from '../../utils/HttpError.js';

const REFUSAL_TYPES = [
  'StripeCardError',
  'StripeInvalidRequestError',
  'StripePermissionError',
];

/** A failed call to the processor. With `isRefusal`, a retry would fail too. */
export class ProcessorError extends HttpError {
  name = 'ProcessorError';

  constructor(stripeError) {
    const isRefusal = REFUSAL_TYPES.includes(stripeError.type);
    super(
      503,
      'processor_unavailable',
      isRefusal
        ? 'Stripe did not accept the request. If it happens again, tell whoever runs your Yardmark server.'
        : 'Stripe is not responding. Try again in a few minutes. You can still record cash and checks.',
    );
    this.isRefusal = isRefusal;
    this.processorCode = stripeError.code;
    this.processorMessage = stripeError.message;
  }
}

export const translateErrors =
  callProcessor =>
  async (...parameters) => {
    try {
      return await callProcessor(...parameters);
    } catch (error) {
      throw error instanceof Stripe.errors.StripeError
        ? new ProcessorError(error)
        : error;
    }
  };

/** Resolves to null if `pendingCall` is refused by the processor. */
export const catchRefusal = pendingCall =>
  pendingCall.catch(error => {
    if (error.isRefusal) {
      return null;
    }
    throw error;
  });
