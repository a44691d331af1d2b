import { Router } from 'express';
import {
  requestPasswordReset,
  signIn,
  signUp,
} from '../controllers/authController.js';
import {
  limitIpAddress,
  limitPasswordAttempts,
  limitPasswordResets,
} from '../middlewares/rateLimits.js';
import { validateRequest } from '../middlewares/validateRequest.js';

const router = Router();

router.post('/auth/sign-up', limitIpAddress, validateRequest, signUp);
router.post(
  '/auth/sign-in',
  limitIpAddress,
  validateRequest,
  limitPasswordAttempts,
  signIn,
);
router.post(
  '/auth/password-resets',
  limitIpAddress,
  validateRequest,
  limitPasswordResets,
  requestPasswordReset,
);

export default router;
