import { BUILDING } from '../segmentation/landCover.js';
import { convertMetersToPixels } from './planarGeometry.js';
import { findRegions } from './raster/findRegions.js';
import { mapRaster } from './raster/raster.js';
import { traceRegion } from './raster/traceRegion.js';
import { simplifyPolygons } from './simplifyPolygons.js';
import { squareBuilding } from './squareBuilding.js';

const FREEFORM_TOLERANCE = convertMetersToPixels(0.5);

/** Squaring turns a slanted or curved wall into steps, which add vertices. */
const MAXIMUM_VERTEX_RATIO = 1.7;

const countVertices = polygons => polygons.flat(2).length;

/** Returns the outline of each building that reaches into `lotMask`. */
export const buildFootprints = ({ classes, brightness }, lotMask) => {
  const { regions, regionIds } = findRegions(
    mapRaster(classes, classId => classId === BUILDING),
    0,
  );
  return regions
    .filter(region => region.pixelIndexes.some(index => lotMask.values[index]))
    .flatMap(region => {
      const rings = traceRegion(regionIds, region);
      const squared = squareBuilding(
        { ...region, outline: rings[0] },
        { classes, brightness, regionIds },
      );
      const freeform = simplifyPolygons([rings], FREEFORM_TOLERANCE);
      const vertexRatio = countVertices(squared) / countVertices(freeform);
      return vertexRatio > MAXIMUM_VERTEX_RATIO ? freeform : squared;
    });
};
