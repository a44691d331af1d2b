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
import { insertTouchingVertices } from './sharedEdges.js';

/**
 * Remembers the last result for each first element. Merging is slow and is
 * requested again on every keystroke in an estimate; geometries never mutate.
 */
const memoizeByElements = calculateResult => {
  const cache = new WeakMap();
  return elements => {
    const key = elements[0] ?? elements;
    const cachedElements = cache.get(key)?.elements;
    const isCached =
      cachedElements?.length === elements.length &&
      cachedElements.every((element, index) => element === elements[index]);
    if (!isCached) {
      cache.set(key, { elements, result: calculateResult(elements) });
    }
    return cache.get(key).result;
  };
};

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

const mergeCluster = memoizeByElements(cluster => {
  if (cluster.length === 1) {
    return cluster;
  }
  const rings = insertTouchingVertices(cluster.flat());
  return union(...cluster.map(polygon => rings.splice(0, polygon.length)));
});

const getGeometries = shapes => shapes.map(shape => shape.geometry);

const getCoordinatesOfType = (geometries, type) =>
  geometries
    .filter(geometry => geometry.type === type)
    .map(geometry => geometry.coordinates);

const mergePolygons = geometries =>
  clusterPolygons(getCoordinatesOfType(geometries, 'Polygon')).flatMap(
    mergeCluster,
  );

const sumDistinctSegments = memoizeByElements(geometries => {
  const segments = insertTouchingVertices([
    ...getCoordinatesOfType(geometries, 'LineString'),
    ...mergePolygons(geometries).flat(),
  ]).flatMap(getSegments);
  const lengthBySegment = new Map(
    segments.map(segment => [
      segment.map(String).sort().join(' '),
      calculateDistance(...segment),
    ]),
  );
  return sumNumbers([...lengthBySegment.values()]);
});

/** Returns the square feet that `shapes` cover, an overlap counted once. */
export const calculateCombinedArea = shapes =>
  roundToTenth(
    sumNumbers(mergePolygons(getGeometries(shapes)).map(calculatePolygonArea)),
  );

/** Returns the feet along lines and around areas, a shared stretch once. */
export const calculateCombinedLength = shapes =>
  roundToTenth(sumDistinctSegments(getGeometries(shapes)));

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
