import { STATUS_CODES } from 'node:http';
import { finished } from 'node:stream';
import { describeProblem } from './describeProblem.js';

const DEFAULT_RETRY_AFTER_SECONDS = 5;

/** Logs a server fault, sets the status and headers, and returns the problem. */
export const prepareErrorResponse = (error, request, response) => {
  const problem = describeProblem(error);
  const { logger } = request.app.locals;
  if (problem.status === 503) {
    const { retryAfterSeconds = DEFAULT_RETRY_AFTER_SECONDS } = error;
    logger.warn({ err: error }, 'Service unavailable');
    response.set('Retry-After', String(retryAfterSeconds));
  } else if (problem.status >= 500) {
    logger.error({ err: error }, 'Request failed');
  }
  response.status(problem.status);
  return problem;
};

export const handleError = (error, request, response, next) => {
  if (response.headersSent) {
    request.app.locals.logger.warn({ err: error }, 'Response interrupted');
    response.destroy();
    return;
  }
  const problem = prepareErrorResponse(error, request, response);
  // Closing the connection on an unread body resets it, and the reply is lost.
  finished(request.resume(), () => {
    response.type('application/problem+json').json({
      type: 'about:blank',
      title: STATUS_CODES[problem.status],
      ...problem,
    });
  });
};
