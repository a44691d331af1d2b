import {
  refreshAccountStatus,
  resumeOnboarding,
  startOnboarding,
} from '../services/payments/paymentAccounts.js';
import { renderMessagePage } from '../views/standalonePages.js';

const RETURN_TO_APP = {
  label: 'Back to Yardmark',
  url: 'yardmark://card-payments',
};

export const getPaymentAccount = async (request, response) => {
  const dependencies = request.app.locals;
  if (!dependencies.paymentGateway) {
    response.json({ status: 'not_connected', isProcessorConfigured: false });
    return;
  }
  const company = await refreshAccountStatus(
    dependencies,
    request.scope.company.id,
  );
  response.json({
    status: company.paymentAccountStatus,
    isProcessorConfigured: true,
  });
};

export const createOnboardingLink = async (request, response) => {
  const url = await startOnboarding(
    request.app.locals,
    request.scope,
    request.body,
  );
  response.json({ url });
};

export const refreshOnboardingLink = async (request, response) => {
  const url = await resumeOnboarding(request.app.locals, request.params.token);
  if (url) {
    response.redirect(303, url);
    return;
  }
  response.status(410).send(
    renderMessagePage({
      tone: 'neutral',
      title: 'This setup link has expired',
      text: 'What you entered is saved. Continue from Card payments in the app.',
      action: RETURN_TO_APP,
    }),
  );
};

// The processor sends the owner here whether or not they finished.
export const showOnboardingReturnPage = (request, response) => {
  response.send(
    renderMessagePage({
      tone: 'success',
      title: 'Your details are saved',
      text: 'The app shows whether card payments are on, or whether Stripe needs anything more.',
      action: RETURN_TO_APP,
    }),
  );
};
