import { Router } from 'express';
import { getHealth } from '../controllers/healthController.js';
import { authenticateUser } from '../middlewares/authenticateUser.js';
import { requireCompany } from '../middlewares/authorization.js';
import { validateRequest } from '../middlewares/validateRequest.js';
import accountRoutes from './accountRoutes.js';
import authRoutes from './authRoutes.js';
import cardProcessorRoutes from './cardProcessorRoutes.js';
import companyRoutes from './companyRoutes.js';
import documentRoutes from './documentRoutes.js';
import geodataRoutes from './geodataRoutes.js';
import importExportRoutes from './importExportRoutes.js';
import measureRoutes from './measureRoutes.js';
import pageRoutes from './pageRoutes.js';
import paymentRoutes from './paymentRoutes.js';
import recordRoutes from './recordRoutes.js';
import signedImageryRoutes from './signedImageryRoutes.js';

const router = Router();

// Anyone.
router.get('/health', getHealth);
router.use(authRoutes);
router.use(signedImageryRoutes);
router.use(cardProcessorRoutes);
router.use(pageRoutes);

// Signed-in users.
router.use(authenticateUser, validateRequest);
router.use(accountRoutes);

// Members of a company.
router.use(requireCompany);
router.use(recordRoutes);
router.use(companyRoutes);
router.use(documentRoutes);
router.use(paymentRoutes);
router.use(importExportRoutes);
router.use(geodataRoutes);
router.use(measureRoutes);

export default router;
