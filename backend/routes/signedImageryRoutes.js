import { Router } from 'express';
import {
  getImageryImage,
  getImageryTile,
} from '../controllers/imageryController.js';
import { validateRequest } from '../middlewares/validateRequest.js';

// A map's tile layer cannot send headers, so these take a token in the query.
const router = Router();

router.get('/imagery/tiles/:z/:x/:y', validateRequest, getImageryTile);
router.get('/imagery/image', validateRequest, getImageryImage);

export default router;
