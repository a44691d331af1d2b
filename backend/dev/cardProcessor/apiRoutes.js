import { omit } from 'es-toolkit';
import express, { Router } from 'express';
import { parseParameters } from './parameters.js';
import { StripeApiError } from './StripeApiError.js';

/** Returns the first result of a repeated Idempotency-Key. */
const createIdempotentHandler = getResult => {
  const attemptsByKey = new Map();
  return (request, response) => {
    const key = request.get('Idempotency-Key');
    const parameters = JSON.stringify([request.originalUrl, request.body]);
    const attempt = attemptsByKey.get(key) ?? {
      parameters,
      result: getResult(request),
    };
    if (attempt.parameters !== parameters) {
      throw new StripeApiError(
        400,
        undefined,
        `The key ${key} was first used with other parameters.`,
        'idempotency_error',
      );
    }
    if (key) {
      attemptsByKey.set(key, attempt);
    }
    response.json(attempt.result);
  };
};

const sendApiError = (error, request, response, next) => {
  const { status = 500, type = 'api_error', code, message } = error;
  response.status(status).json({ error: { type, code, message } });
};

/** The part of Stripe's HTTP API that the server calls. */
export const createApiRoutes = (processor, { secretKey, isAvailable }) => {
  const { accounts, charges, sessions } = processor;
  const router = Router();
  const addRoute = (method, path, getResult) =>
    router[method](path, createIdempotentHandler(getResult));
  const getAccountId = request =>
    accounts.getAccount(request.get('Stripe-Account')).id;
  const getSession = request =>
    sessions.getSession(request.params.id, getAccountId(request));
  const listByPayment = (request, listObjects) => {
    const charge = charges.getCharge(
      getAccountId(request),
      request.query.payment_intent,
    );
    const data = listObjects(charge.payment_intent).reverse();
    return { object: 'list', data, has_more: false, url: request.path };
  };

  router.use(['/v1', '/v2'], (request, response, next) => {
    if (!isAvailable()) {
      response.set('Stripe-Should-Retry', 'false');
      throw new StripeApiError(
        503,
        undefined,
        'Simulated outage.',
        'api_error',
      );
    }
    if (request.get('Authorization') !== `Bearer ${secretKey}`) {
      throw new StripeApiError(401, undefined, 'Invalid API key provided.');
    }
    next();
  });
  router.use('/v1', express.urlencoded({ extended: true }));
  router.use('/v2', express.json());

  addRoute('post', '/v2/core/accounts', ({ body }) =>
    omit(accounts.createAccount(parseParameters('AccountCreateParams', body)), [
      'configuration',
    ]),
  );
  addRoute('get', '/v2/core/accounts/:id', ({ params, query }) =>
    omit(
      accounts.getAccount(params.id),
      query.include?.includes('configuration.merchant')
        ? []
        : ['configuration'],
    ),
  );
  addRoute('post', '/v2/core/account_links', ({ body }) =>
    accounts.createLink(parseParameters('AccountLinkCreateParams', body)),
  );

  addRoute('post', '/v1/checkout/sessions', request =>
    sessions.createSession(
      getAccountId(request),
      parseParameters('SessionCreateParams', request.body),
    ),
  );
  addRoute('get', '/v1/checkout/sessions/:id', getSession);
  addRoute('post', '/v1/checkout/sessions/:id/expire', request =>
    sessions.expireSession(getSession(request).id),
  );

  addRoute('post', '/v1/refunds', request =>
    charges.createRefund(
      getAccountId(request),
      parseParameters('RefundCreateParams', request.body),
    ),
  );
  addRoute('get', '/v1/refunds', request =>
    listByPayment(request, charges.listRefunds),
  );
  addRoute('get', '/v1/disputes', request =>
    listByPayment(request, charges.listDisputes),
  );

  return router.use(sendApiError);
};
