import { Router } from 'express';
import {
  getImageryAccess,
  getImageryCoverage,
} from '../controllers/imageryController.js';
import { searchPlaces } from '../controllers/placeController.js';

const router = Router();

router.get('/places', searchPlaces);
router.get('/imagery/access', getImageryAccess);
router.get('/imagery/coverage', getImageryCoverage);

export default router;
