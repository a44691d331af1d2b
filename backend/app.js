import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { handleError } from './middlewares/handleError.js';
import { createBodyMemoryLimiter } from './middlewares/limitBodyMemory.js';
import { logRequest } from './middlewares/logRequest.js';
import { createRateLimiters } from './middlewares/rateLimits.js';
import { setSecurityHeaders } from './middlewares/setSecurityHeaders.js';
import { createContractValidator } from './middlewares/validateRequest.js';
import routes from './routes/index.js';

/** @param {ReturnType<import('./config/dependencies.js').createDependencies>} dependencies */
export const createApp = (
  dependencies,
  { shouldValidateResponses = false } = {},
) => {
  const app = express();
  app.set('trust proxy', dependencies.config.proxyCount);
  app.set('etag', false);
  Object.assign(app.locals, dependencies, {
    contractValidator: createContractValidator({ shouldValidateResponses }),
    rateLimiters: createRateLimiters(dependencies),
  });

  app.use(logRequest);
  app.use(setSecurityHeaders);
  // Any origin may call: sessions are bearer tokens, never cookies.
  app.use(cors({ exposedHeaders: ['Retry-After'], maxAge: 7_200 }));
  app.use(compression());
  app.use(createBodyMemoryLimiter());
  app.use(routes);
  app.use(handleError);
  return app;
};
