import { STATUS_CODES } from 'node:http';
import { describeProblem } from './describeProblem.js';

/** Logs a server fault, sets the status and headers, and returns the problem. */
export const prepareErrorResponse = (error, request, response) => {
  const problem = describeProblem(error);
  if (problem.status >= 500) {
    request.app.locals.logger.error({ err: error }, 'Request failed');
  }
  if (error.retryAfterSeconds) {
    response.set('Retry-After', String(error.retryAfterSeconds));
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
  response.type('application/problem+json').json({
    type: 'about:blank',
    title: STATUS_CODES[problem.status],
    ...problem,
  });
};
