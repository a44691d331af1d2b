import { BUILDING, CANOPY } from '../segmentation/landCover.js';
import { convertSquareMetersToPixels } from './planarGeometry.js';
import { findRegions } from './raster/findRegions.js';
import { mapRaster } from './raster/raster.js';

const MAXIMUM_GAP_AREA = convertSquareMetersToPixels(150);

/** Returns `classes` with canopy in each small opening that holds no building. */
export const closeCanopyGaps = classes => {
  const { regions, regionIds } = findRegions(
    mapRaster(classes, classId => classId !== CANOPY),
    0,
  );
  const isGapByRegion = regions.map(
    ({ pixelIndexes }) =>
      pixelIndexes.length <= MAXIMUM_GAP_AREA &&
      pixelIndexes.every(index => classes.values[index] !== BUILDING),
  );
  return mapRaster(classes, (classId, index) =>
    classId === CANOPY || isGapByRegion[regionIds.values[index]]
      ? CANOPY
      : classId,
  );
};
