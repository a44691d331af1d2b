import { ProcessorError } from '../integrations/stripe/ProcessorError.js';
import { getPagePath } from '../services/documents/documentTypes.js';
import {
  confirmCheckout,
  openCheckout,
} from '../services/payments/checkouts.js';
import { applyProcessorEvent } from '../services/payments/processorEvents.js';

const AMOUNT_ERROR_CODES = ['amount_too_small', 'amount_too_large'];

const getNoticePath = ({ publicLink }, notice) =>
  `${getPagePath(publicLink.document)}${notice ? `?notice=${notice}` : ''}`;

export const startCheckout = async (request, response) => {
  const { checkoutUrl, notice } = await openCheckout(
    request.app.locals,
    request.publicLink,
    request.body.portion,
  );
  response.redirect(303, checkoutUrl ?? getNoticePath(request, notice));
};

/** Passes an ordinary visit on to the route of the invoice page. */
export const requireReturningCheckout = (request, response, next) =>
  typeof request.query.session_id === 'string' ? next() : next('route');

export const confirmReturningCheckout = async (request, response) => {
  const notice = await confirmCheckout(
    request.app.locals,
    request.publicLink.document.id,
    request.query.session_id,
  );
  response.redirect(303, getNoticePath(request, notice));
};

/** Answers a failed call to the processor with a notice on the invoice page. */
export const showProcessorNotice =
  defaultNotice => (error, request, response, next) => {
    if (!(error instanceof ProcessorError)) {
      next(error);
      return;
    }
    request.app.locals.logger.error({ err: error }, 'Card checkout failed');
    const notice = AMOUNT_ERROR_CODES.includes(error.processorCode)
      ? error.processorCode
      : defaultNotice;
    response.redirect(303, getNoticePath(request, notice));
  };

export const receiveStripeWebhook = async (request, response) => {
  const event = request.app.locals.paymentGateway.readEvent(
    request.body,
    request.get('Stripe-Signature'),
  );
  if (event) {
    await applyProcessorEvent(request.app.locals, event);
  }
  response.status(204).end();
};
