import { buildFeatures } from '../polygons/buildFeatures.js';
import { buildShapes } from '../polygons/buildShapes.js';
import { segmentImage } from '../segmentation/segmentImage.js';
import { estimateBoundary } from './estimateBoundary.js';
import {
  convertGeometryToRings,
  convertPositionToPoint,
  convertRingsToGeometry,
} from './imageFrame.js';

/**
 * Runs the CPU-bound part of auto-measure, from pixels to GeoJSON.
 *
 * @param {import('../segmentation/loadModel.js').RunModel} runModel
 * @param {object} job
 * @param {{ pixels: Uint8Array, width: number, height: number }} job.image RGBA.
 * @param {import('./imageFrame.js').ImageFrame} job.frame
 * @param {[number, number]} job.pin Longitude and latitude.
 * @param {object | null} job.boundary A GeoJSON Polygon, or null to estimate one.
 */
export const analyzeLot = async (runModel, { image, frame, pin, boundary }) => {
  const segmentation = await segmentImage(runModel, image);
  const lotBoundary =
    boundary ??
    convertRingsToGeometry(
      frame,
      estimateBoundary(segmentation, convertPositionToPoint(frame, pin)),
    );
  const shapes = buildShapes(
    segmentation,
    convertGeometryToRings(frame, lotBoundary),
  );
  return { features: buildFeatures(frame, shapes), boundary: lotBoundary };
};
