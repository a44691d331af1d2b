import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import {
  acceptProposal,
  declineProposal,
  markProposalViewed,
  showInvoicePage,
  showProposalPage,
  showRefusedAnswer,
} from '../controllers/clientPageController.js';
import { getMedia, hideMediaPath } from '../controllers/mediaController.js';
import {
  requireValidResetLink,
  resetPassword,
  showPasswordResetPage,
  showRefusedPassword,
} from '../controllers/passwordResetController.js';
import { getPublicPdf } from '../controllers/pdfController.js';
import { handlePageError } from '../middlewares/handlePageError.js';
import {
  loadPublicDocument,
  rejectUnknownLink,
} from '../middlewares/loadPublicDocument.js';
import { parseForm } from '../middlewares/parseForm.js';

const PAGE_PATHS = ['/p', '/i', '/reset-password', '/assets'];
const ASSET_DIRECTORY = fileURLToPath(new URL('../public', import.meta.url));

const router = Router();
const loadProposal = loadPublicDocument('proposals');
const loadInvoice = loadPublicDocument('invoices');

router.get('/media/:fileName', getMedia);
router.use('/media', hideMediaPath);
router.use('/assets', express.static(ASSET_DIRECTORY));

router.get('/p/:token', loadProposal, showProposalPage);
router.get('/p/:token/pdf', loadProposal, getPublicPdf);
router.post('/p/:token/viewed', loadProposal, markProposalViewed);
router.post(
  '/p/:token/accept',
  parseForm,
  loadProposal,
  acceptProposal,
  showRefusedAnswer('accept'),
);
router.post(
  '/p/:token/decline',
  parseForm,
  loadProposal,
  declineProposal,
  showRefusedAnswer('decline'),
);

router.get('/i/:token', loadInvoice, showInvoicePage);
router.get('/i/:token/pdf', loadInvoice, getPublicPdf);

router
  .route('/reset-password/:token')
  .all(requireValidResetLink)
  .get(showPasswordResetPage)
  .post(parseForm, resetPassword, showRefusedPassword);

router.use(PAGE_PATHS, rejectUnknownLink, handlePageError);

export default router;
