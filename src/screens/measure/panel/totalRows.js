import {
  getGeometryKind,
  sumNumbers,
} from '../../../../backend/domain/geometry';
import { getShapeNames } from '../../../../backend/domain/shapeNames';
import { calculateLabelTotals } from '../../../../backend/domain/shapeTotals';
import { isCanopy } from '../editor/editorState';

/**
 * Returns a `{ key, total }` row per label. With `hasShapeRows`, each is followed
 * by its `{ key, shape, name }` rows, and the tree canopy is listed too.
 */
export const buildTotalRows = (shapes, { hasShapeRows }) => {
  const names = getShapeNames(shapes);
  const listedShapes = hasShapeRows
    ? shapes
    : shapes.filter(shape => !isCanopy(shape) || shape.source === 'drawn');

  return calculateLabelTotals(listedShapes).flatMap(total => {
    const group = listedShapes.filter(
      ({ label, geometry }) =>
        label === total.label && getGeometryKind(geometry) === total.kind,
    );
    const areaUnderCanopy =
      total.label === 'turf'
        ? Math.min(
            total.value,
            sumNumbers(group.map(shape => shape.areaUnderCanopy)),
          )
        : 0;
    const shapeRows = hasShapeRows
      ? group.map(shape => ({
          key: shape.id,
          shape,
          name: names.get(shape.id),
        }))
      : [];
    return [
      {
        key: `${total.kind}:${total.label}`,
        total: { ...total, areaUnderCanopy },
      },
      ...shapeRows,
    ];
  });
};
