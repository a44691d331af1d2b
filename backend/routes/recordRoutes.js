import { Router } from 'express';
import {
  deleteRecord,
  listRecords,
  putRecord,
  readRecord,
} from '../controllers/recordController.js';
import { requireRole } from '../middlewares/authorization.js';
import { activityResource } from '../services/records/activityResource.js';
import { clientResource } from '../services/records/clientResource.js';
import {
  invoiceResource,
  proposalResource,
} from '../services/records/documentResources.js';
import { measurementResource } from '../services/records/measurementResource.js';
import {
  lineItemTemplateResource,
  priceItemResource,
} from '../services/records/priceListResources.js';
import { propertyResource } from '../services/records/propertyResource.js';

const router = Router();

const addResource = (path, resource, ...writeGuards) => {
  router.get(path, listRecords(resource.recordType));
  router.get(`${path}/:id`, readRecord(resource.recordType));
  router.put(`${path}/:id`, ...writeGuards, putRecord(resource));
  router.delete(`${path}/:id`, ...writeGuards, deleteRecord(resource));
};

addResource('/clients', clientResource);
addResource('/properties', propertyResource);
addResource('/measurements', measurementResource);
addResource('/proposals', proposalResource);
addResource('/invoices', invoiceResource);
addResource('/activities', activityResource);
addResource('/price-items', priceItemResource, requireRole('owner'));
addResource(
  '/line-item-templates',
  lineItemTemplateResource,
  requireRole('owner'),
);
router.get('/payments', listRecords('payments'));

export default router;
