import { Router } from 'express';
import {
  requestPasswordReset,
  signIn,
  signUp,
} from '../controllers/authController.js';
import {
  limitPasswordAttempts,
  limitPasswordResets,
} from '../middlewares/rateLimits.js';
import { validateRequest } from '../middlewares/validateRequest.js';

const router = Router();

router.post('/auth/sign-up', validateRequest, signUp);
router.post('/auth/sign-in', validateRequest, limitPasswordAttempts, signIn);
router.post(
  '/auth/password-resets',
  validateRequest,
  limitPasswordResets,
  requestPasswordReset,
);

export default router;
