import {
  centerOutlineAt,
  insertVertex,
  moveVertex,
  removeVertex,
  rotateOutline,
} from '../geometry/outlines';
import {
  getEditableOutline,
  getSnapTargets,
  rejectEdit,
  snapPosition,
} from './editorState';
import { commitShapeOutline } from './shapeEdits';
import { editSketch, findOutlineError } from './sketching';

/**
 * @typedef {object} Handle
 * @property {'vertex' | 'midpoint' | 'move' | 'rotate'} type
 * @property {import('../../../utils/viewport').Position} position
 * @property {import('../geometry/outlines').VertexAddress} [address] Of the vertex, or of the one that a midpoint inserts.
 */

const commitOutline = (state, outline) =>
  state.sketch
    ? editSketch(state, outline)
    : commitShapeOutline(state, outline);

const applyHandle = (outline, handle, position) => {
  switch (handle.type) {
    case 'vertex':
      return moveVertex(outline, handle.address, position);
    case 'midpoint':
      return insertVertex(outline, handle.address, position);
    case 'move':
      return centerOutlineAt(outline, position);
    case 'rotate':
      return rotateOutline(outline, handle.position, position);
    default:
      throw new RangeError(`Unknown handle.type ${handle.type}`);
  }
};

export const startDrag = (state, { handle }) => {
  const outline = getEditableOutline(state);
  return {
    ...state,
    errorMessage: null,
    selectedVertex: null,
    drag: {
      handle,
      position: handle.position,
      startOutline: outline,
      outline,
      snapTargets: handle.address ? getSnapTargets(state) : [],
    },
  };
};

/** Changes only `drag`: the saved shapes keep their identity until the drag ends. */
export const moveDrag = (state, action) => {
  const { handle, startOutline, snapTargets } = state.drag;
  const position = snapPosition(state, action.position, snapTargets);
  const outline = applyHandle(startOutline, handle, position);
  const errorMessage = findOutlineError(state, outline);
  const nextState = {
    ...state,
    errorMessage,
    drag: { ...state.drag, position, outline },
  };
  return errorMessage && !state.errorMessage
    ? rejectEdit(nextState, errorMessage)
    : nextState;
};

export const endDrag = state =>
  commitOutline({ ...state, drag: null }, state.drag.outline);

export const cancelDrag = state => ({
  ...state,
  drag: null,
  errorMessage: null,
});

/** Selects a vertex, after inserting it if `handle` is a midpoint. */
export const pressHandle = (state, { handle }) => {
  if (handle.type !== 'midpoint') {
    return {
      ...state,
      errorMessage: null,
      selectedVertex: handle.address ?? null,
    };
  }
  const nextState = commitOutline(
    state,
    applyHandle(getEditableOutline(state), handle, handle.position),
  );
  return nextState.errorMessage
    ? nextState
    : { ...nextState, selectedVertex: handle.address };
};

export const deselectVertex = state => ({
  ...state,
  selectedVertex: null,
  errorMessage: null,
});

export const toggleTransform = state => ({
  ...deselectVertex(state),
  isTransforming: !state.isTransforming,
});

export const deleteVertex = state =>
  commitOutline(
    state,
    removeVertex(getEditableOutline(state), state.selectedVertex),
  );
