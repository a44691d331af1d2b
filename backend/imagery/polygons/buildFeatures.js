import { measureGeometry, roundToTenth } from '../../domain/geometry.js';
import { LIMITS } from '../../domain/limits.js';
import { normalizeGeometry } from '../../domain/shapeValidation.js';
import { convertRingsToGeometry } from '../lot/imageFrame.js';
import { CLASS_NAMES } from '../segmentation/landCover.js';

const buildFeature = (
  frame,
  { classId, rings, confidence, needsReview, canopyFraction },
) => {
  const geometry = normalizeGeometry(convertRingsToGeometry(frame, rings));
  const value = measureGeometry(geometry);
  return {
    type: 'Feature',
    geometry,
    properties: {
      label: CLASS_NAMES[classId],
      value,
      confidence: Math.round(confidence * 100) / 100,
      needsReview,
      areaUnderCanopy: roundToTenth(value * canopyFraction),
    },
  };
};

/** Returns GeoJSON features, largest first, and no more than a property can hold. */
export const buildFeatures = (frame, shapes) =>
  shapes
    .map(shape => buildFeature(frame, shape))
    .sort((first, second) => second.properties.value - first.properties.value)
    .slice(0, LIMITS.shapesPerProperty);
