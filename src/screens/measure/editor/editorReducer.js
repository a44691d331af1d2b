import { getFeetPerPoint } from '../../../utils/viewport';
import { ClippingError } from '../geometry/clipping';
import { centerOutlineAt } from '../geometry/outlines';
import { findShapeAt } from '../geometry/proximity';
import { applyMeasureResult } from './autoMeasureMerge';
import {
  clearSelection,
  getEditableOutline,
  getGroundShapes,
  isPlacingVertices,
  rejectEdit,
  selectShape,
} from './editorState';
import {
  cancelDrag,
  deleteVertex,
  deselectVertex,
  endDrag,
  moveDrag,
  pressHandle,
  startDrag,
  toggleTransform,
} from './handleEdits';
import { redoEdit, replaceSavedData, undoEdit } from './history';
import {
  deleteShape,
  reviewNextShape,
  smoothShape,
  updateShape,
} from './shapeEdits';
import {
  cancelSketch,
  clearSketch,
  editSketch,
  finishSketch,
  placeRectangle,
  placeVertex,
  setSketchLabel,
  startSketch,
} from './sketching';

const SELECTION_RADIUS_POINTS = 14;

const pressMap = (state, { position }, dependencies) => {
  if (isPlacingVertices(state)) {
    return placeVertex(
      { ...state, isAiming: false },
      { position },
      dependencies,
    );
  }
  if (state.sketch) {
    return state.isTransforming
      ? editSketch(state, centerOutlineAt(state.sketch.outline, position))
      : deselectVertex(state);
  }
  const radiusFeet = SELECTION_RADIUS_POINTS * getFeetPerPoint(state.viewport);
  return selectShape(state, {
    shapeId:
      findShapeAt(position, getGroundShapes(state), radiusFeet)?.id ?? null,
  });
};

const placeVertexAtCrosshair = (state, action, dependencies) =>
  placeVertex(state, { position: state.viewport.center }, dependencies);

const updateCamera = (state, { camera, isMoving }) => ({
  ...state,
  viewport: { ...state.viewport, ...camera },
  isMapMoving: isMoving,
  isAiming: true,
});

const resizeViewport = (state, { width, height }) => ({
  ...state,
  viewport: { ...state.viewport, width, height },
});

const setSnapEnabled = (state, { isSnapEnabled }) => ({
  ...state,
  isSnapEnabled,
});

/** An action's `type` is the name of its handler. A group applies only in the states that it accepts. */
const HANDLER_GROUPS = [
  {
    acceptsState: () => true,
    handlers: {
      applyMeasureResult,
      clearSelection,
      pressMap,
      redoEdit,
      replaceSavedData,
      resizeViewport,
      reviewNextShape,
      selectShape,
      setSnapEnabled,
      startSketch,
      undoEdit,
      updateCamera,
    },
  },
  {
    acceptsState: state => state.sketch,
    handlers: {
      cancelSketch,
      clearSketch,
      finishSketch,
      placeRectangle,
      setSketchLabel,
    },
  },
  { acceptsState: isPlacingVertices, handlers: { placeVertexAtCrosshair } },
  {
    acceptsState: state => state.selectedId && !state.sketch,
    handlers: { deleteShape, smoothShape, updateShape },
  },
  {
    acceptsState: getEditableOutline,
    handlers: { pressHandle, startDrag, toggleTransform },
  },
  {
    acceptsState: state => state.selectedVertex,
    handlers: { deleteVertex, deselectVertex },
  },
  {
    acceptsState: state => state.drag,
    handlers: { cancelDrag, endDrag, moveDrag },
  },
];

/**
 * Returns the editor's next state. A gesture that arrives after its target is
 * gone, such as a shape that a teammate deleted, changes nothing.
 * @param {{ createId: () => string }} dependencies
 */
export const reduceEditor = (state, action, dependencies) => {
  const group = HANDLER_GROUPS.find(({ handlers }) => action.type in handlers);
  if (!group) {
    throw new RangeError(`Unknown action.type ${action.type}`);
  }
  try {
    return group.acceptsState(state)
      ? group.handlers[action.type](state, action, dependencies)
      : state;
  } catch (error) {
    if (error instanceof ClippingError) {
      return rejectEdit(state, 'Two edges are too close. Move a point.');
    }
    throw error;
  }
};
