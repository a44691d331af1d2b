import { calculateDistance } from '../../../../backend/domain/geometry';
import { hasSelfIntersection } from '../../../../backend/domain/intersections';
import {
  findGeometryError,
  removeRepeatedPositions,
  SELF_INTERSECTION_MESSAGE,
} from '../../../../backend/domain/shapeValidation';
import { getFeetPerPoint } from '../../../utils/viewport';
import {
  convertToGeometry,
  convertToOutline,
  createRectangle,
} from '../geometry/outlines';
import {
  clearSelection,
  getSnapTargets,
  rejectEdit,
  selectShape,
  snapPosition,
} from './editorState';
import { commitChange, commitSketchOutline } from './history';
import { createShape, cutOutPolygon, splitShape } from './shapeEdits';
import { TOOLS } from './tools';

const EMPTY_OUTLINE = { paths: [[]], isClosed: false };
const REPEAT_RADIUS_POINTS = 4;
const CLOSING_RADIUS_POINTS = 14;

/** Returns why `outline` is unacceptable. An open outline may still be incomplete. */
export const findOutlineError = (state, outline) => {
  if (!state.sketch || outline.isClosed) {
    return findGeometryError(convertToGeometry(outline));
  }
  const isCrossing =
    state.sketch.tool !== 'line' &&
    hasSelfIntersection(removeRepeatedPositions(outline.paths[0]), {
      isClosed: false,
    });
  return isCrossing ? SELF_INTERSECTION_MESSAGE : null;
};

export const editSketch = (state, outline) => {
  const errorMessage = findOutlineError(state, outline);
  return errorMessage
    ? rejectEdit(state, errorMessage)
    : commitSketchOutline(state, outline);
};

export const startSketch = (state, { tool }) => {
  const appliesToSelection = tool === 'cutOut' || tool === 'split';
  const { boundary } = state.lot;
  const outline =
    tool === 'lot' && boundary ? convertToOutline(boundary) : EMPTY_OUTLINE;
  return {
    ...selectShape(state, {
      shapeId: appliesToSelection ? state.selectedId : null,
    }),
    sketch: { tool, outline, undoStack: [], redoStack: [] },
  };
};

export const cancelSketch = state => ({
  ...selectShape(state, { shapeId: state.selectedId }),
  sketch: null,
});

export const clearSketch = state => commitSketchOutline(state, EMPTY_OUTLINE);

export const setSketchLabel = (state, { label }) => ({
  ...state,
  labelByTool: { ...state.labelByTool, [state.sketch.tool]: label },
});

export const placeRectangle = (state, { lengthFeet, widthFeet }) =>
  commitSketchOutline(
    { ...state, isTransforming: true },
    createRectangle(state.viewport.center, { lengthFeet, widthFeet }),
  );

const addShape = (state, geometry, createId) => {
  const shape = createShape({
    id: createId(),
    label: state.labelByTool[state.sketch.tool],
    geometry,
  });
  return commitChange(state, { shapes: [{ before: null, after: shape }] });
};

const saveLotLine = (state, boundary) =>
  commitChange(state, {
    shapes: [],
    lot: { before: state.lot, after: { boundary, boundarySource: 'user' } },
  });

const FINISH_HANDLERS = {
  area: addShape,
  line: addShape,
  cutOut: cutOutPolygon,
  split: splitShape,
  lot: saveLotLine,
};

/** Applies the sketch with its tool. A rejected sketch stays open for correction. */
export const finishSketch = (state, action, { createId }) => {
  const { tool, outline } = state.sketch;
  const geometry = convertToGeometry({
    ...outline,
    isClosed: TOOLS[tool].kind === 'area',
  });
  const errorMessage = findGeometryError(geometry);
  const nextState = errorMessage
    ? rejectEdit(state, errorMessage)
    : FINISH_HANDLERS[tool](state, geometry, createId);
  return nextState.errorMessage
    ? nextState
    : { ...clearSelection(nextState), sketch: null };
};

/** Appends a vertex. A repeat of the last vertex is ignored, and a return to the first closes an area. */
export const placeVertex = (state, action, dependencies) => {
  const { tool, outline } = state.sketch;
  const [vertices] = outline.paths;
  const position = snapPosition(state, action.position, getSnapTargets(state));
  const isWithinRadius = (vertex, radiusPoints) =>
    calculateDistance(vertex, position) <=
    radiusPoints * getFeetPerPoint(state.viewport);

  if (
    vertices.length > 0 &&
    isWithinRadius(vertices[vertices.length - 1], REPEAT_RADIUS_POINTS)
  ) {
    return state;
  }
  if (
    TOOLS[tool].kind === 'area' &&
    vertices.length >= 3 &&
    isWithinRadius(vertices[0], CLOSING_RADIUS_POINTS)
  ) {
    // A lot line is saved only from its button, because saving it measures again.
    return tool === 'lot'
      ? editSketch(state, { ...outline, isClosed: true })
      : finishSketch(state, action, dependencies);
  }
  return editSketch(state, { ...outline, paths: [[...vertices, position]] });
};
