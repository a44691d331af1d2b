import {
  convertMetersToPixels,
  convertSquareMetersToPixels,
} from '../polygons/planarGeometry.js';
import {
  fillFromNearest,
  measureDistances,
} from '../polygons/raster/fillFromNearest.js';
import { findRegions, NO_REGION } from '../polygons/raster/findRegions.js';
import { mapRaster } from '../polygons/raster/raster.js';
import { BUILDING, UNKNOWN } from '../segmentation/landCover.js';

/** Roofs that join over less than twice this width are separate buildings. */
const EROSION_RADIUS = convertMetersToPixels(2.4);

/** A larger roof may be a row of houses whose narrow gaps read as roof. */
const LARGE_ROOF_AREA = convertSquareMetersToPixels(500);

/** The model is less sure of such a gap than of the roofs beside it. */
const GAP_CONFIDENCE = 0.8 * 255;

const separateRoofs = classes => {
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

/**
 * Finds the buildings of a segmentation, separating neighbors whose roofs touch.
 *
 * @returns {ReturnType<typeof findRegions>}
 */
export const findBuildings = ({ classes, confidences }) => {
  const roofs = separateRoofs(classes);
  const largeRoofs = roofs.regions.filter(
    roof => roof.pixelIndexes.length > LARGE_ROOF_AREA,
  );
  if (largeRoofs.length === 0) {
    return roofs;
  }
  const values = classes.values.slice();
  for (const { pixelIndexes } of largeRoofs) {
    for (const index of pixelIndexes) {
      values[index] =
        confidences.values[index] < GAP_CONFIDENCE ? UNKNOWN : BUILDING;
    }
  }
  return separateRoofs({ ...classes, values });
};
