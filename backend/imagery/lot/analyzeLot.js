import { buildFeatures } from '../polygons/buildFeatures.js';
import { buildShapes } from '../polygons/buildShapes.js';
import { visitPolygonPixels } from '../polygons/raster/rasterizePolygons.js';
import { UNKNOWN } from '../segmentation/landCover.js';
import { segmentImage } from '../segmentation/segmentImage.js';
import { estimateBoundary } from './estimateBoundary.js';
import {
  convertGeometryToRings,
  convertPositionToPoint,
  convertRingsToGeometry,
} from './imageFrame.js';

/** The fraction of a lot that may lack imagery without `hasImageryGap`. */
const TOLERATED_GAP_FRACTION = 0.01;

const hasImageryGap = ({ classes }, lotRings) => {
  let pixelCount = 0;
  let unknownCount = 0;
  visitPolygonPixels(classes, lotRings, index => {
    pixelCount += 1;
    unknownCount += classes.values[index] === UNKNOWN ? 1 : 0;
  });
  return unknownCount > pixelCount * TOLERATED_GAP_FRACTION;
};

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
  const lotRings = convertGeometryToRings(frame, lotBoundary);
  return {
    features: buildFeatures(frame, buildShapes(segmentation, lotRings)),
    boundary: lotBoundary,
    hasImageryGap: hasImageryGap(segmentation, lotRings),
  };
};
