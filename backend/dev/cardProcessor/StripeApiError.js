/** Becomes the body of one of Stripe's error responses. */
export class StripeApiError extends Error {
  constructor(status, code, message, type = 'invalid_request_error') {
    super(message);
    Object.assign(this, { status, code, type });
  }
}
