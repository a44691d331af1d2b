import {
  getBounds,
  getPaths,
  getSegments,
  measureGeometry,
} from '../../../../backend/domain/geometry';
import { isInsidePolygon } from '../../../../backend/domain/intersections';
import { doBoundsOverlap, getGeometryBounds } from './bounds';
import { createLocalFrame } from './localFrame';
import { findClosestPointOnSegment, findMinimum } from './vectors';

/**
 * Returns the nearest vertex of `geometries` within `radiusFeet`, else the
 * nearest position on one of their edges, else null.
 */
export const findSnapPosition = (position, geometries, radiusFeet) => {
  const { convertToFeet, convertToPosition } = createLocalFrame(position);
  const searchBounds = getBounds(
    [
      [-radiusFeet, -radiusFeet],
      [radiusFeet, radiusFeet],
    ].map(convertToPosition),
  );
  const paths = geometries
    .filter(geometry =>
      doBoundsOverlap(getGeometryBounds(geometry), searchBounds),
    )
    .flatMap(getPaths);

  const getDistanceFeet = candidate => Math.hypot(...convertToFeet(candidate));
  const findNearest = candidates =>
    findMinimum(
      candidates.filter(candidate => getDistanceFeet(candidate) <= radiusFeet),
      getDistanceFeet,
    );
  const projectOntoSegment = segment =>
    convertToPosition(
      findClosestPointOnSegment([0, 0], segment.map(convertToFeet)),
    );

  return (
    findNearest(paths.flat()) ??
    findNearest(paths.flatMap(getSegments).map(projectOntoSegment)) ??
    null
  );
};

/** Returns a line within `radiusFeet`, else the smallest area at `position`, else an area within `radiusFeet`. */
export const findShapeAt = (position, shapes, radiusFeet) => {
  const isNear = ({ geometry }) =>
    findSnapPosition(position, [geometry], radiusFeet) !== null;
  const lines = shapes.filter(({ geometry }) => geometry.type === 'LineString');
  const areas = shapes.filter(({ geometry }) => geometry.type === 'Polygon');
  const containingAreas = areas.filter(({ geometry }) =>
    isInsidePolygon(position, geometry.coordinates),
  );
  return (
    lines.find(isNear) ??
    findMinimum(containingAreas, ({ geometry }) => measureGeometry(geometry)) ??
    areas.find(isNear)
  );
};
