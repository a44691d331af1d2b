import { CANOPY } from '../segmentation/landCover.js';
import { visitPolygonPixels } from './raster/rasterizePolygons.js';

/** Confidence in ground that a tree hides. */
const ASSUMED_CONFIDENCE = 0.45;

/** A shape with a lower confidence is marked for a check. */
const REVIEW_THRESHOLD = 0.5;

/**
 * @param {import('../segmentation/segmentImage.js').Segmentation} segmentation
 * @returns {{ confidence: number, needsReview: boolean, canopyFraction: number }}
 *   `confidence` is the mean over the shape's pixels, in which a pixel of
 *   another class counts as 0.
 */
export const assessShape = ({ classId, rings }, { classes, confidences }) => {
  let pixelCount = 0;
  let hiddenCount = 0;
  let confidenceSum = 0;
  visitPolygonPixels(classes, rings, index => {
    pixelCount += 1;
    if (classes.values[index] === classId) {
      confidenceSum += confidences.values[index] / 255;
    } else if (classes.values[index] === CANOPY) {
      hiddenCount += 1;
      confidenceSum += ASSUMED_CONFIDENCE;
    }
  });
  const confidence = confidenceSum / Math.max(1, pixelCount);
  return {
    confidence,
    needsReview: confidence < REVIEW_THRESHOLD,
    canopyFraction: hiddenCount / Math.max(1, pixelCount),
  };
};
