import { Router } from 'express';
import {
  changePassword,
  deleteAccount,
  getAccount,
  updateAccount,
} from '../controllers/accountController.js';
import { signOut } from '../controllers/authController.js';
import { createCompany } from '../controllers/companyController.js';
import { acceptInvite } from '../controllers/teamController.js';
import { limitPasswordAttempts } from '../middlewares/rateLimits.js';

const router = Router();

router.post('/auth/sign-out', signOut);
router.get('/account', getAccount);
router.patch('/account', updateAccount);
router.post('/account/password', limitPasswordAttempts, changePassword);
router.post('/account/deletion', limitPasswordAttempts, deleteAccount);
router.post('/companies', createCompany);
router.post('/invites/accept', acceptInvite);

export default router;
