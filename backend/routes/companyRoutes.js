import { Router } from 'express';
import {
  getCompany,
  getSyncPage,
  updateCompany,
} from '../controllers/companyController.js';
import {
  createInvite,
  listInvites,
  listMembers,
  removeMember,
  revokeInvite,
  updateMember,
} from '../controllers/teamController.js';
import { requireRole } from '../middlewares/authorization.js';

const router = Router();

router.get('/sync', getSyncPage);
router.get('/company', getCompany);
router.patch('/company', requireRole('owner'), updateCompany);

router.get('/members', listMembers);
router.patch('/members/:id', requireRole('owner'), updateMember);
router.delete('/members/:id', requireRole('owner'), removeMember);

router.get('/invites', requireRole('owner'), listInvites);
router.post('/invites', requireRole('owner'), createInvite);
router.delete('/invites/:id', requireRole('owner'), revokeInvite);

export default router;
