import { renderMessagePage } from '../views/standalonePages.js';
import { prepareErrorResponse } from './handleError.js';

const describePageError = ({ status, detail }) => {
  if (status === 404) {
    return {
      tone: 'neutral',
      title: 'This link does not work',
      text: 'Check that you opened the whole link from your email, or ask the company that sent it for a new one.',
    };
  }
  if (status >= 500) {
    return {
      tone: 'warning',
      title: 'Something went wrong on our side',
      text: 'Your link is fine. Please try again in a minute.',
    };
  }
  return { tone: 'warning', title: 'That did not work', text: detail };
};

/** Answers a failed request from a browser with a page, not with JSON. */
export const handlePageError = (error, request, response, next) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const problem = prepareErrorResponse(error, request, response);
  response.send(renderMessagePage(describePageError(problem)));
};
