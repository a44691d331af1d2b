import {
  BED,
  BUILDING,
  CANOPY,
  HARDSCAPE,
  SOIL,
  TURF,
  UNKNOWN,
  WATER,
} from '../segmentation/landCover.js';
import { closeCanopyGaps } from './closeCanopyGaps.js';
import { convertMetersToPixels } from './planarGeometry.js';
import { fillFromNearest, measureDistances } from './raster/fillFromNearest.js';
import { mapRaster } from './raster/raster.js';

/** Canopy this far from any opening is wider than one crown or a row of them. */
const WOODLAND_DEPTH = convertMetersToPixels(11);

/** Distance from that interior to the woodland's uneven edge. */
const WOODLAND_RADIUS = WOODLAND_DEPTH * 1.25;

/** The edge of a crown often reads as shrubs, so a bed this near does not spread. */
const CROWN_FRINGE_WIDTH = convertMetersToPixels(2);

/** Trees stand in lawns more often than in paving, so turf spreads farthest. */
const SPREAD_COSTS = {
  [TURF]: 1,
  [SOIL]: 1,
  [BED]: 3,
  [HARDSCAPE]: 3,
  [WATER]: 8,
};

const findWoodland = classes => {
  const cover = closeCanopyGaps(classes);
  const depths = measureDistances(
    cover,
    classId => classId !== CANOPY && classId !== UNKNOWN,
  );
  const distances = measureDistances(
    cover,
    (classId, index) => classId === CANOPY && depths[index] > WOODLAND_DEPTH,
  );
  return mapRaster(
    cover,
    (classId, index) =>
      classId === CANOPY && distances[index] <= WOODLAND_RADIUS,
  );
};

/**
 * Returns the class at ground level. Roofs and lone trees take the classes
 * around them, and woodland becomes SOIL, for which no shape is drawn.
 */
export const inferGround = classes => {
  const woodland = findWoodland(classes);
  const visibleGround = mapRaster(classes, (classId, index) => {
    if (woodland.values[index]) {
      return SOIL;
    }
    return classId === CANOPY || classId === BUILDING ? UNKNOWN : classId;
  });
  const canopyDistances = measureDistances(
    classes,
    classId => classId === CANOPY,
  );
  const sources = mapRaster(visibleGround, (classId, index) =>
    classId === BED && canopyDistances[index] <= CROWN_FRINGE_WIDTH
      ? UNKNOWN
      : classId,
  );
  const { filled } = fillFromNearest(
    sources,
    UNKNOWN,
    classId => SPREAD_COSTS[classId],
  );
  return mapRaster(visibleGround, (classId, index) =>
    classId === UNKNOWN && classes.values[index] !== UNKNOWN
      ? filled.values[index]
      : classId,
  );
};
