import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { LIMITS } from '../domain/limits.js';
import { createRateLimitStore } from '../models/rateLimits.js';
import { HttpError } from '../utils/HttpError.js';

const WINDOW_MINUTES = 15;
const PASSWORD_RESETS_PER_WINDOW = 5;

const getEmailKey = request =>
  (request.scope?.user.email ?? request.body.email).trim().toLowerCase();

const createLimiter = (database, { prefix, attemptsName, ...options }) =>
  rateLimit({
    ...options,
    windowMs: WINDOW_MINUTES * 60_000,
    store: createRateLimitStore(database, prefix, { minutes: WINDOW_MINUTES }),
    standardHeaders: true,
    legacyHeaders: false,
    handler: (request, response, next) =>
      next(
        new HttpError(
          429,
          'rate_limited',
          `The limit is ${options.limit} ${attemptsName} in ${WINDOW_MINUTES} minutes. Try again later.`,
        ),
      ),
  });

export const createRateLimiters = database => ({
  limitPasswordAttempts: createLimiter(database, {
    prefix: 'password',
    attemptsName: 'failed attempts',
    limit: LIMITS.failedSignIns,
    skipSuccessfulRequests: true,
    keyGenerator: request =>
      `${getEmailKey(request)} ${ipKeyGenerator(request.ip)}`,
  }),
  limitPasswordResets: createLimiter(database, {
    prefix: 'reset',
    attemptsName: 'reset emails',
    limit: PASSWORD_RESETS_PER_WINDOW,
    keyGenerator: getEmailKey,
  }),
});

export const limitPasswordAttempts = (request, response, next) =>
  request.app.locals.rateLimiters.limitPasswordAttempts(
    request,
    response,
    next,
  );

export const limitPasswordResets = (request, response, next) =>
  request.app.locals.rateLimiters.limitPasswordResets(request, response, next);
