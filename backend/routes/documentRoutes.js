import { Router } from 'express';
import {
  convertProposal,
  createPayLink,
  createRevision,
  sendInvoice,
  sendProposal,
  voidInvoice,
} from '../controllers/documentController.js';
import { uploadMedia } from '../controllers/mediaController.js';
import { getDocumentPdf } from '../controllers/pdfController.js';
import { receiveImage } from '../middlewares/receiveImage.js';

const router = Router();

router.post('/media', receiveImage, uploadMedia);

router.post('/proposals/:id/send', sendProposal);
router.post('/proposals/:id/revisions', createRevision);
router.post('/proposals/:id/invoice', convertProposal);
router.get('/proposals/:id/pdf', getDocumentPdf('proposals'));

router.post('/invoices/:id/send', sendInvoice);
router.post('/invoices/:id/pay-link', createPayLink);
router.post('/invoices/:id/void', voidInvoice);
router.get('/invoices/:id/pdf', getDocumentPdf('invoices'));

export default router;
