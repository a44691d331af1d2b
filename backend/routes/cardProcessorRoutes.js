import express, { Router } from 'express';
import {
  confirmReturningCheckout,
  receiveStripeWebhook,
  requireReturningCheckout,
  showProcessorNotice,
  startCheckout,
} from '../controllers/checkoutController.js';
import {
  refreshOnboardingLink,
  showOnboardingReturnPage,
} from '../controllers/paymentAccountController.js';
import { LIMITS } from '../domain/limits.js';
import { handlePageError } from '../middlewares/handlePageError.js';
import { loadPublicDocument } from '../middlewares/loadPublicDocument.js';
import { parseForm } from '../middlewares/parseForm.js';
import { requirePaymentGateway } from '../middlewares/requirePaymentGateway.js';

const router = Router();
const loadInvoice = loadPublicDocument('invoices');

router.post(
  '/webhooks/stripe',
  requirePaymentGateway,
  express.raw({ type: 'application/json', limit: LIMITS.jsonBodyBytes }),
  receiveStripeWebhook,
);

router.post(
  '/i/:token/pay',
  parseForm,
  loadInvoice,
  startCheckout,
  showProcessorNotice('card_unavailable'),
);
router.get(
  '/i/:token',
  requireReturningCheckout,
  loadInvoice,
  confirmReturningCheckout,
  showProcessorNotice('payment_pending'),
);

router.get(
  '/payment-account/refresh/:token',
  requirePaymentGateway,
  refreshOnboardingLink,
);
router.get('/payment-account/return', showOnboardingReturnPage);

router.use(['/i', '/payment-account'], handlePageError);

export default router;
