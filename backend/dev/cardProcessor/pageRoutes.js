import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { Router } from 'express';
import { formatMoney } from '../../domain/formatting.js';
import { convertToMajorUnits } from '../../domain/money.js';
import { parseForm } from '../../middlewares/parseForm.js';
import { getCurrentInstant } from '../../utils/instants.js';
import { StripeApiError } from './StripeApiError.js';
import { findCardOutcome, TEST_CARDS } from './testCards.js';

const eta = new Eta({
  views: fileURLToPath(new URL('views', import.meta.url)),
});

const formatMinorUnits = (amount, currency) =>
  formatMoney(convertToMajorUnits(amount), currency);

const createOnboardingRoutes = ({ accounts, webhooks }) => {
  const getLink = ({ params }) => {
    const link = accounts.findLink(params.token);
    if (!link) {
      throw new StripeApiError(404, undefined, 'This link does not exist.');
    }
    return link;
  };

  const showOnboarding = (request, response) => {
    const link = getLink(request);
    const { refresh_url, return_url } = link.use_case.account_onboarding;
    if (link.expires_at <= getCurrentInstant()) {
      response.redirect(303, refresh_url);
      return;
    }
    // A link opens once.
    link.expires_at = link.created;
    const account = accounts.getAccount(link.account);
    response.send(eta.render('onboarding', { account, returnUrl: return_url }));
  };

  const completeOnboarding = async (request, response) => {
    const link = getLink(request);
    accounts.setCapabilityStatus(link.account, 'active');
    await webhooks.deliverQueuedEvents();
    response.redirect(303, link.use_case.account_onboarding.return_url);
  };

  return Router()
    .get('/:token', showOnboarding)
    .post('/:token', completeOnboarding);
};

const createCheckoutRoutes = ({
  accounts,
  charges,
  sessions,
  store,
  webhooks,
}) => {
  const renderCheckout = (id, error) => {
    const session = sessions.getSession(id);
    const { accountId, productName } = store.getEntry(id);
    return eta.render('checkout', {
      session,
      productName,
      error,
      account: accounts.getAccount(accountId),
      amount: formatMinorUnits(session.amount_total, session.currency),
      testCards: TEST_CARDS,
    });
  };

  const chargeCard = async ({ params: { id }, body }, response) => {
    const outcome = findCardOutcome(body.cardNumber) ?? 'declined';
    if (outcome === 'declined' || sessions.getSession(id).status !== 'open') {
      response.send(renderCheckout(id, 'Your card was declined.'));
      return;
    }
    const session = sessions.paySession(id);
    if (outcome === 'disputed') {
      charges.createDispute(
        store.getEntry(id).accountId,
        session.payment_intent,
      );
    }
    await webhooks.deliverQueuedEvents();
    response.redirect(
      303,
      session.success_url.replace('{CHECKOUT_SESSION_ID}', id),
    );
  };

  return Router()
    .get('/:id', ({ params }, response) =>
      response.send(renderCheckout(params.id)),
    )
    .post('/:id', chargeCard);
};

const createDashboardRoutes = ({ charges, sessions, store, webhooks }) => {
  const describePayment = ({ id, payment_intent }) => {
    const { accountId, productName } = store.getEntry(id);
    const charge = charges.getCharge(accountId, payment_intent);
    return {
      id,
      productName,
      amount: formatMinorUnits(charge.amount, charge.currency),
      isRefunded: charge.refunded,
      dispute: charges.listDisputes(payment_intent).at(-1),
    };
  };

  const showDashboard = (request, response) => {
    const payments = sessions
      .listSessions({ payment_status: 'paid' })
      .map(describePayment)
      .reverse();
    response.send(eta.render('dashboard', { payments }));
  };

  const refundPayment = async (request, response) => {
    const { accountId, object } = store.getEntry(request.params.id);
    charges.createRefund(accountId, { payment_intent: object.payment_intent });
    await webhooks.deliverQueuedEvents();
    response.redirect(303, '/');
  };

  const closeDispute = async (request, response) => {
    charges.closeDispute(request.params.id, request.body.status);
    await webhooks.deliverQueuedEvents();
    response.redirect(303, '/');
  };

  return Router()
    .get('/', showDashboard)
    .post('/refund/:id', refundPayment)
    .post('/dispute/:id', closeDispute);
};

/** The pages that Stripe hosts. */
export const createPageRoutes = processor =>
  Router()
    .use(parseForm)
    .use('/onboarding', createOnboardingRoutes(processor))
    .use('/checkout', createCheckoutRoutes(processor))
    .use(createDashboardRoutes(processor));
