import { findGeometryError } from '../../../../backend/domain/shapeValidation';
import {
  calculateOverlapArea,
  splitPolygon,
  subtractPolygons,
} from '../geometry/clipping';
import { convertToGeometry } from '../geometry/outlines';
import { smoothOutline } from '../geometry/smoothing';
import {
  getEditableOutline,
  getGroundShapes,
  getSelectedShape,
  isCanopy,
  rejectEdit,
  selectShape,
} from './editorState';
import { commitChange } from './history';

export const createShape = fields => ({
  name: null,
  source: 'drawn',
  edited: false,
  needsReview: false,
  areaUnderCanopy: 0,
  ...fields,
});

const editShape = (shape, fields) => ({
  ...shape,
  ...fields,
  edited: true,
  needsReview: false,
});

const replaceGeometry = (state, shape, geometry) =>
  editShape(shape, {
    geometry,
    areaUnderCanopy:
      shape.areaUnderCanopy > 0
        ? calculateOverlapArea(
            geometry,
            state.shapes.filter(isCanopy).map(canopy => canopy.geometry),
          )
        : 0,
  });

/** Replaces each `shape` by its `pieces`. The first piece keeps the shape's id and name. */
const commitPieces = (state, replacements, createId) => {
  const errorMessage = replacements
    .flatMap(({ pieces }) => pieces.map(findGeometryError))
    .find(Boolean);
  if (errorMessage) {
    return rejectEdit(state, errorMessage);
  }
  const shapes = replacements.flatMap(({ shape, pieces }) => {
    const [firstPiece, ...otherPieces] = pieces.map(piece =>
      replaceGeometry(state, shape, piece),
    );
    return [
      { before: shape, after: firstPiece },
      ...otherPieces.map(piece => ({
        before: null,
        after: { ...piece, id: createId(), name: null },
        sourceId: shape.id,
      })),
    ];
  });
  return commitChange(state, { shapes });
};

export const commitShapeOutline = (state, outline) =>
  commitPieces(state, [
    { shape: getSelectedShape(state), pieces: [convertToGeometry(outline)] },
  ]);

export const smoothShape = state => {
  const outline = getEditableOutline(state);
  const smoothedOutline = smoothOutline(outline);
  return smoothedOutline.paths[0].length > outline.paths[0].length
    ? commitShapeOutline(state, smoothedOutline)
    : rejectEdit(
        state,
        'Nothing to smooth. Sharp corners stay sharp, so add points along the curve.',
      );
};

/** Cuts the selected area, or without a selection every area under `cutter`. A fully covered area is left whole. */
export const cutOutPolygon = (state, cutter, createId) => {
  const candidates = state.selectedId
    ? [getSelectedShape(state)]
    : getGroundShapes(state);
  const replacements = candidates
    .filter(
      ({ geometry }) =>
        geometry.type === 'Polygon' &&
        calculateOverlapArea(geometry, [cutter]) > 0,
    )
    .map(shape => ({
      shape,
      pieces: subtractPolygons(shape.geometry, [cutter]),
    }))
    .filter(({ pieces }) => pieces.length > 0);
  return replacements.length > 0
    ? commitPieces(state, replacements, createId)
    : rejectEdit(state, 'Draw the cut-out over part of an area.');
};

export const splitShape = (state, line, createId) => {
  const shape = getSelectedShape(state);
  const pieces = splitPolygon(shape.geometry, line.coordinates);
  return pieces.length > 1
    ? commitPieces(state, [{ shape, pieces }], createId)
    : rejectEdit(state, 'Draw the line across the area.');
};

/** Sets `fields` (label, name) on the selected shape, which also counts as its review. */
export const updateShape = (state, { fields }) => {
  const shape = getSelectedShape(state);
  return commitChange(state, {
    shapes: [{ before: shape, after: editShape(shape, fields) }],
  });
};

export const deleteShape = state =>
  commitChange(state, {
    shapes: [{ before: getSelectedShape(state), after: null }],
  });

export const reviewNextShape = state =>
  selectShape(state, {
    shapeId: state.shapes.find(shape => shape.needsReview)?.id ?? null,
  });
