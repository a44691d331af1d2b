import { LIMITS } from '../../domain/limits.js';
import { clipPolygon } from './clipPolygon.js';
import { createExtentRing, getExtent } from './planarGeometry.js';

/** Halves a polygon until each part has few enough vertices to be saved. */
export const splitLargePolygon = rings => {
  if (rings.flat().length <= LIMITS.verticesPerShape) {
    return [rings];
  }
  const extent = getExtent(rings[0]);
  const isWide = extent.right - extent.left > extent.bottom - extent.top;
  const sides = isWide ? ['left', 'right'] : ['top', 'bottom'];
  const middle = (extent[sides[0]] + extent[sides[1]]) / 2;
  return sides
    .flatMap(side =>
      clipPolygon(rings, [createExtentRing({ ...extent, [side]: middle })]),
    )
    .flatMap(splitLargePolygon);
};
