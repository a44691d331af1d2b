import { mapValues } from 'es-toolkit';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { formatNumber } from '../domain/formatting.js';
import { LIMITS } from '../domain/limits.js';
import { createRateLimitStore } from '../models/rateLimits.js';
import { HttpError } from '../utils/HttpError.js';

const WINDOW_MINUTES = 15;
// 401 at sign-in, and a field error for a signed-in user.
const WRONG_PASSWORD_STATUSES = [401, 422];

const getEmailKey = request =>
  (request.scope?.user.email ?? request.body.email).trim().toLowerCase();

/** `countedName` completes the refusal; the rest are express-rate-limit options. */
const RATE_LIMITS = {
  password: {
    countedName: 'failed attempts',
    limit: LIMITS.failedSignIns,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (request, response) =>
      !WRONG_PASSWORD_STATUSES.includes(response.statusCode),
    keyGenerator: request =>
      `${getEmailKey(request)} ${ipKeyGenerator(request.ip)}`,
  },
  reset: {
    countedName: 'reset emails',
    limit: LIMITS.passwordResetsPerEmail,
    keyGenerator: getEmailKey,
  },
  ipAddress: {
    countedName: 'attempts from one network',
    limit: LIMITS.authRequestsPerIpAddress,
    keyGenerator: request =>
      `${request.route.path} ${ipKeyGenerator(request.ip)}`,
  },
};

export const createRateLimiters = ({ database, logger }) =>
  mapValues(RATE_LIMITS, ({ countedName, ...options }, limitName) =>
    rateLimit({
      ...options,
      logger,
      windowMs: WINDOW_MINUTES * 60_000,
      store: createRateLimitStore(database, limitName, {
        minutes: WINDOW_MINUTES,
      }),
      standardHeaders: true,
      legacyHeaders: false,
      handler: (request, response, next) =>
        next(
          new HttpError(
            429,
            'rate_limited',
            `The limit is ${formatNumber(options.limit)} ${countedName} in ${WINDOW_MINUTES} minutes. Try again later.`,
          ),
        ),
    }),
  );

const applyRateLimit = limitName => (request, response, next) =>
  request.app.locals.rateLimiters[limitName](request, response, next);

export const limitPasswordAttempts = applyRateLimit('password');
export const limitPasswordResets = applyRateLimit('reset');
export const limitIpAddress = applyRateLimit('ipAddress');
