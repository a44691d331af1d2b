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
import {
  convertMetersToPixels,
  convertSquareMetersToPixels,
} from './planarGeometry.js';
import { findRegions } from './raster/findRegions.js';
import { visitNeighbors } from './raster/raster.js';

const MINIMUM_SQUARE_METERS = {
  [TURF]: 4,
  [BED]: 2.5,
  [HARDSCAPE]: 4,
  [BUILDING]: 7,
  [CANOPY]: 4,
  [WATER]: 4,
  [SOIL]: 5,
};

const MINIMUM_MEAN_WIDTH = convertMetersToPixels(0.5);

/** Counts the region's border edges by the class on their other side. */
const countBorderEdges = (classes, { value, pixelIndexes }) => {
  const edgeCounts = new Map();
  const countEdge = neighbor => {
    const classId = classes.values[neighbor];
    if (classId !== value) {
      edgeCounts.set(classId, (edgeCounts.get(classId) ?? 0) + 1);
    }
  };
  pixelIndexes.forEach(index => visitNeighbors(classes, index, countEdge));
  return [...edgeCounts].map(([classId, count]) => ({ classId, count }));
};

/**
 * Merges each region that is too small or too narrow to be worth editing into
 * the class with which it has the longest border.
 */
export const removeSmallRegions = classes => {
  const result = { ...classes, values: classes.values.slice() };
  const { regions } = findRegions(classes, UNKNOWN);
  regions.sort(
    (first, second) => first.pixelIndexes.length - second.pixelIndexes.length,
  );
  for (const region of regions) {
    const area = region.pixelIndexes.length;
    const borders = countBorderEdges(result, region);
    const perimeter = borders.reduce((sum, { count }) => sum + count, 0);
    const isSmall =
      area < convertSquareMetersToPixels(MINIMUM_SQUARE_METERS[region.value]);
    if (isSmall || (2 * area) / perimeter < MINIMUM_MEAN_WIDTH) {
      const [longestBorder] = borders
        .filter(({ classId }) => classId !== UNKNOWN)
        .sort((first, second) => second.count - first.count);
      for (const index of region.pixelIndexes) {
        result.values[index] = longestBorder?.classId ?? UNKNOWN;
      }
    }
  }
  return result;
};
