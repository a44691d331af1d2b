import { convertMetersToPixels } from '../polygons/planarGeometry.js';
import {
  fillFromNearest,
  measureDistances,
} from '../polygons/raster/fillFromNearest.js';
import { findRegions, NO_REGION } from '../polygons/raster/findRegions.js';
import { mapRaster } from '../polygons/raster/raster.js';
import { BUILDING } from '../segmentation/landCover.js';

/** Roofs that join over less than twice this width are separate buildings. */
const EROSION_RADIUS = convertMetersToPixels(2.4);

/**
 * Finds the buildings of a class raster, separating neighbors whose roofs touch.
 *
 * @returns {ReturnType<typeof findRegions>}
 */
export const findBuildings = classes => {
  const depths = measureDistances(classes, classId => classId !== BUILDING);
  const interiors = findRegions(
    mapRaster(classes, (_, index) => depths[index] > EROSION_RADIUS),
    0,
  );
  const { filled, distances } = fillFromNearest(interiors.regionIds, NO_REGION);
  const values = filled.values.map((id, index) =>
    depths[index] > 0 && distances[index] <= EROSION_RADIUS + 1
      ? id
      : NO_REGION,
  );
  return findRegions({ ...filled, values }, NO_REGION);
};
