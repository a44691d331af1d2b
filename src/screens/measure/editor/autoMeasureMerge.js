import {
  measureGeometry,
  sumNumbers,
} from '../../../../backend/domain/geometry';
import { findGeometryError } from '../../../../backend/domain/shapeValidation';
import {
  calculateOverlapArea,
  isSliver,
  subtractPolygons,
} from '../geometry/clipping';
import { isCanopy } from './editorState';
import { commitChange } from './history';
import { createShape } from './shapeEdits';

const NEGLIGIBLE_OVERLAP_SQUARE_FEET = 1;

const convertFeature = ({ geometry, properties }) =>
  createShape({
    geometry,
    label: properties.label,
    source: 'auto',
    needsReview: Boolean(properties.needsReview) && !isCanopy(properties),
    areaUnderCanopy: properties.areaUnderCanopy ?? 0,
  });

const getGeometry = shape => shape.geometry;

/** Returns the parts of `shape` that `keptShapes` do not cover, so that no ground is measured twice. */
const trimToUncovered = (shape, keptShapes, canopies) => {
  const covers = keptShapes
    .filter(kept => isCanopy(kept) === isCanopy(shape))
    .map(getGeometry);
  const remainders = subtractPolygons(shape.geometry, covers);
  const coveredArea =
    measureGeometry(shape.geometry) -
    sumNumbers(remainders.map(measureGeometry));
  if (coveredArea < NEGLIGIBLE_OVERLAP_SQUARE_FEET) {
    return [shape];
  }
  const pieces = remainders.filter(piece => !isSliver(piece));
  if (pieces.some(findGeometryError)) {
    return [{ ...shape, needsReview: true }];
  }
  return pieces.map(geometry => ({
    ...shape,
    geometry,
    areaUnderCanopy:
      shape.areaUnderCanopy > 0 ? calculateOverlapArea(geometry, canopies) : 0,
  }));
};

/**
 * Replaces the automatic shapes that are unedited and unlinked, as one undoable change.
 * @param {{ result: object, linkedIds: Set<string> }} action `result` is a MeasureResult.
 */
export const applyMeasureResult = (
  state,
  { result, linkedIds },
  { createId },
) => {
  const automaticShapes = state.shapes.filter(shape => shape.source === 'auto');
  const isKept = shape => shape.edited || linkedIds.has(shape.id);
  const keptShapes = automaticShapes.filter(isKept);
  const detectedShapes = result.features.map(convertFeature);
  const canopies = detectedShapes.filter(isCanopy).map(getGeometry);
  const { boundary, boundarySource } = result;

  const removals = automaticShapes
    .filter(shape => !isKept(shape))
    .map(shape => ({ before: shape, after: null }));
  const additions = detectedShapes
    .flatMap(shape => trimToUncovered(shape, keptShapes, canopies))
    .map(shape => ({ before: null, after: { ...shape, id: createId() } }));
  const isLotReplaced = boundary && state.lot.boundarySource !== 'user';

  return commitChange(state, {
    shapes: [...removals, ...additions],
    lot: isLotReplaced
      ? { before: state.lot, after: { boundary, boundarySource } }
      : undefined,
  });
};
