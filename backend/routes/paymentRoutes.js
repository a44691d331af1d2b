import { Router } from 'express';
import {
  createOnboardingLink,
  getPaymentAccount,
} from '../controllers/paymentAccountController.js';
import {
  recordPayment,
  reversePayment,
} from '../controllers/paymentController.js';
import {
  getInvoicesSummary,
  getJobsSummary,
} from '../controllers/summaryController.js';
import { requireRole } from '../middlewares/authorization.js';
import { requirePaymentGateway } from '../middlewares/requirePaymentGateway.js';

const router = Router();

router.post('/invoices/:id/payments', recordPayment);
router.post('/payments/:id/reversal', requireRole('owner'), reversePayment);

router.get('/payment-account', getPaymentAccount);
router.post(
  '/payment-account/onboarding-link',
  requireRole('owner'),
  requirePaymentGateway,
  createOnboardingLink,
);

router.get('/summaries/jobs', getJobsSummary);
router.get('/summaries/invoices', getInvoicesSummary);

export default router;
