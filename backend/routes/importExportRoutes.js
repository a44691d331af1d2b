import { Router } from 'express';
import {
  exportRecords,
  importClients,
  importPriceItems,
} from '../controllers/importExportController.js';
import { requireRole } from '../middlewares/authorization.js';

const router = Router();

router.post('/imports/clients', requireRole('owner'), importClients);
router.post('/imports/price-items', requireRole('owner'), importPriceItems);
router.get('/exports/:exportType', requireRole('owner'), exportRecords);

export default router;
