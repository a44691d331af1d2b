import { Router } from 'express';
import {
  recordPayment,
  reversePayment,
} from '../controllers/paymentController.js';
import {
  getInvoicesSummary,
  getJobsSummary,
} from '../controllers/summaryController.js';
import { requireRole } from '../middlewares/authorization.js';

const router = Router();

router.post('/invoices/:id/payments', recordPayment);
router.post('/payments/:id/reversal', requireRole('owner'), reversePayment);

router.get('/summaries/jobs', getJobsSummary);
router.get('/summaries/invoices', getInvoicesSummary);

export default router;
