import { HttpError } from '../utils/HttpError.js';

export const requirePaymentGateway = (request, response, next) => {
  if (!request.app.locals.paymentGateway) {
    throw new HttpError(
      409,
      'processor_not_configured',
      'Card payments are not set up on this server. You can still record cash and checks.',
    );
  }
  next();
};
