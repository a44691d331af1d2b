import { union } from 'polyclip-ts';
import {
  calculateDistance,
  calculatePolygonArea,
  getBounds,
  getGeometryKind,
  getSegments,
  roundToTenth,
  sumNumbers,
} from './geometry.js';
import { findTouchingBounds } from './intersections.js';
import { compareLabels } from './labels.js';

// A union is slow and is requested again on every keystroke in an estimate.
// The key is a cluster's first polygon; geometries are never mutated.
const unionCache = new WeakMap();

/** Groups the polygons that are connected through touching bounds. */
const clusterPolygons = polygons => {
  const entries = polygons.map(rings => ({
    rings,
    bounds: getBounds(rings[0]),
  }));
  const clusterByEntry = new Map(entries.map(entry => [entry, [entry]]));
  for (const pair of findTouchingBounds(entries)) {
    const [cluster, otherCluster] = pair.map(entry =>
      clusterByEntry.get(entry),
    );
    if (cluster !== otherCluster) {
      cluster.push(...otherCluster);
      otherCluster.forEach(entry => clusterByEntry.set(entry, cluster));
    }
  }
  return [...new Set(clusterByEntry.values())].map(cluster =>
    cluster.map(entry => entry.rings),
  );
};

const mergeCluster = cluster => {
  if (cluster.length === 1) {
    return cluster;
  }
  const cachedCluster = unionCache.get(cluster[0])?.cluster;
  const isCached =
    cachedCluster?.length === cluster.length &&
    cachedCluster.every((rings, index) => rings === cluster[index]);
  if (!isCached) {
    unionCache.set(cluster[0], { cluster, polygons: union(...cluster) });
  }
  return unionCache.get(cluster[0]).polygons;
};

const getCoordinatesOfType = (shapes, type) =>
  shapes
    .filter(shape => shape.geometry.type === type)
    .map(shape => shape.geometry.coordinates);

const mergePolygons = shapes =>
  clusterPolygons(getCoordinatesOfType(shapes, 'Polygon')).flatMap(
    mergeCluster,
  );

/** Returns the square feet that `shapes` cover, an overlap counted once. */
export const calculateCombinedArea = shapes =>
  roundToTenth(sumNumbers(mergePolygons(shapes).map(calculatePolygonArea)));

/** Returns the feet along lines and around areas, a shared segment once. */
export const calculateCombinedLength = shapes => {
  const segments = [
    ...getCoordinatesOfType(shapes, 'LineString'),
    ...mergePolygons(shapes).flat(),
  ].flatMap(getSegments);
  const lengthBySegment = new Map(
    segments.map(segment => [
      segment.map(String).sort().join(' '),
      calculateDistance(...segment),
    ]),
  );
  return roundToTenth(sumNumbers([...lengthBySegment.values()]));
};

/**
 * @param {{ label: string, geometry: object }[]} shapes
 * @returns {{ label: string, kind: string, value: number, shapeCount: number }[]}
 *   In display order; `value` is square feet for areas and feet for lengths.
 */
export const calculateLabelTotals = shapes => {
  const labels = [...new Set(shapes.map(shape => shape.label))];
  return labels.sort(compareLabels).flatMap(label =>
    ['area', 'length'].flatMap(kind => {
      const group = shapes.filter(
        shape =>
          shape.label === label && getGeometryKind(shape.geometry) === kind,
      );
      if (group.length === 0) {
        return [];
      }
      const value =
        kind === 'area'
          ? calculateCombinedArea(group)
          : calculateCombinedLength(group);
      return [{ label, kind, value, shapeCount: group.length }];
    }),
  );
};
