import { Router } from 'express';
import { measureLot } from '../controllers/measureController.js';

const router = Router();

router.post('/measure', measureLot);

export default router;
