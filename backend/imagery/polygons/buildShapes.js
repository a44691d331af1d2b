import {
  BUILDING,
  CANOPY,
  HARDSCAPE,
  ROAD,
  SOIL,
} from '../segmentation/landCover.js';
import { assessShape } from './assessShape.js';
import { buildFootprints } from './buildFootprints.js';
import { clipPolygon } from './clipPolygon.js';
import { inferGround } from './inferGround.js';
import { convertMetersToPixels } from './planarGeometry.js';
import { mapRaster } from './raster/raster.js';
import { rasterizePolygons } from './raster/rasterizePolygons.js';
import { removeSmallRegions } from './removeSmallRegions.js';
import { splitLargePolygon } from './splitLargePolygon.js';
import { vectorizeClasses } from './vectorizeClasses.js';

const OUTLINE_TOLERANCE = convertMetersToPixels(0.38);

/**
 * @typedef {object} Shape
 * @property {number} classId
 * @property {import('./raster/raster.js').Point[][]} rings
 * @property {number} confidence From 0 to 1.
 * @property {boolean} needsReview
 * @property {number} canopyFraction The part of the area assumed under trees.
 */

const clipShape = ({ classId, rings }, boundary, obstacles) =>
  clipPolygon(rings, boundary, obstacles)
    .flatMap(splitLargePolygon)
    .map(part => ({ classId, rings: part }));

/**
 * Turns a segmentation into the editable shapes inside `boundary`. Ground and
 * building shapes do not overlap; canopy shapes come last and lie over them.
 *
 * @param {import('../segmentation/segmentImage.js').Segmentation} segmentation
 * @param {import('./raster/raster.js').Point[][]} boundary
 * @returns {Shape[]}
 */
export const buildShapes = (segmentation, boundary) => {
  const classes = removeSmallRegions(
    mapRaster(segmentation.classes, classId =>
      classId === ROAD ? HARDSCAPE : classId,
    ),
  );
  const lotMask = rasterizePolygons(classes, [boundary]);
  const cleanedSegmentation = { ...segmentation, classes };
  const footprints = buildFootprints(cleanedSegmentation, lotMask);
  const groundMask = mapRaster(
    rasterizePolygons(classes, footprints),
    (isBuilding, index) => !isBuilding && lotMask.values[index],
  );
  const ground = vectorizeClasses(
    inferGround(classes),
    groundMask,
    OUTLINE_TOLERANCE,
  );
  const canopy = vectorizeClasses(
    mapRaster(classes, classId => (classId === CANOPY ? CANOPY : SOIL)),
    lotMask,
    OUTLINE_TOLERANCE,
  );
  return [
    ...ground.flatMap(shape => clipShape(shape, boundary, footprints)),
    ...footprints.flatMap((rings, index) =>
      clipShape(
        { classId: BUILDING, rings },
        boundary,
        footprints.slice(0, index),
      ),
    ),
    ...canopy.flatMap(shape => clipShape(shape, boundary)),
  ].map(shape => ({
    ...shape,
    ...assessShape(shape, cleanedSegmentation),
  }));
};
