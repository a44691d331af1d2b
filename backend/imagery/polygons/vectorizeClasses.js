import { SOIL, UNKNOWN } from '../segmentation/landCover.js';
import { fillFromNearest } from './raster/fillFromNearest.js';
import { findRegions } from './raster/findRegions.js';
import { mapRaster } from './raster/raster.js';
import { traceRegion } from './raster/traceRegion.js';
import { removeSmallRegions } from './removeSmallRegions.js';
import { simplifyPolygons } from './simplifyPolygons.js';

/**
 * Returns a simplified polygon for each region inside `mask`, except SOIL.
 * The polygons extend slightly past the mask, so that clipping them to its
 * exact outline leaves neither gaps nor slivers of what lies outside.
 *
 * @param {number} tolerance The farthest that an outline moves, in pixels.
 * @returns {{ classId: number, rings: import('./raster/raster.js').Point[][] }[]}
 */
export const vectorizeClasses = (classes, mask, tolerance) => {
  const masked = mapRaster(classes, (classId, index) =>
    mask.values[index] ? classId : UNKNOWN,
  );
  const { filled, distances } = fillFromNearest(
    removeSmallRegions(masked),
    UNKNOWN,
  );
  const extended = mapRaster(filled, (classId, index) => {
    const maximumDistance = mask.values[index] ? 0 : tolerance + 2;
    return distances[index] <= maximumDistance ? classId : UNKNOWN;
  });
  const { regions, regionIds } = findRegions(extended, UNKNOWN);
  const drawnRegions = regions.filter(region => region.value !== SOIL);
  const outlines = drawnRegions.map(region => traceRegion(regionIds, region));
  return simplifyPolygons(outlines, tolerance).map((rings, index) => ({
    classId: drawnRegions[index].value,
    rings,
  }));
};
