import { groupBy } from 'es-toolkit';
import { difference, intersection, union } from 'polyclip-ts';
import { measureGeometry } from '../../../domain/geometry.js';

const MINIMUM_SQUARE_FEET = 64;

/**
 * Returns the visible part of each named area, clipped to the lot.
 * @param {(rings: object[]) => object} convertPolygon From scene meters to GeoJSON.
 */
export const buildLotShapes = ({ boundary, areas }, convertPolygon) => {
  const layers = Object.values(groupBy(areas, area => area.name)).map(
    parts => ({
      label: parts[0].label,
      name: parts[0].name,
      polygons: union(...parts.map(part => [part.ring])),
    }),
  );
  return layers
    .flatMap(({ label, name, polygons }, index) =>
      difference(
        // A lawn is already cut from the boundary.
        label === 'turf' ? polygons : intersection(polygons, [boundary]),
        ...layers.slice(index + 1).map(layer => layer.polygons),
      )
        .map(convertPolygon)
        .sort(
          (first, second) => measureGeometry(second) - measureGeometry(first),
        )
        .map((geometry, partIndex) => ({
          label,
          name: label === 'turf' && partIndex > 0 ? 'Side lawn' : name,
          geometry,
        })),
    )
    .filter(shape => measureGeometry(shape.geometry) >= MINIMUM_SQUARE_FEET);
};
