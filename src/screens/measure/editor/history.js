import { formatNumber } from '../../../../backend/domain/formatting';
import { LIMITS } from '../../../../backend/domain/limits';
import {
  acceptEdit,
  clearSelection,
  getSelectedShape,
  rejectEdit,
} from './editorState';

const MAXIMUM_UNDO_COUNT = 200;

const swapSides = ({ before, after, ...otherFields }) => ({
  ...otherFields,
  before: after,
  after: before,
});

const invertChange = ({ shapes, lot }) => ({
  shapes: shapes.map(swapSides),
  lot: lot && swapSides(lot),
});

/** Replaces the saved data, and ends the selection of a shape that no longer exists. */
export const replaceSavedData = (state, { shapes, lot }) => {
  const nextState = { ...state, shapes, lot };
  return state.selectedId && !getSelectedShape(nextState)
    ? { ...clearSelection(nextState), sketch: null }
    : nextState;
};

/** Touches only the shapes in `change`, so an undo leaves a teammate's other edits in place. */
const applyChange = (state, change) => {
  const shapesById = new Map(state.shapes.map(shape => [shape.id, shape]));
  for (const { before, after } of change.shapes) {
    if (after) {
      shapesById.set(after.id, after);
    } else {
      shapesById.delete(before.id);
    }
  }
  return replaceSavedData(
    { ...acceptEdit(state), selectedVertex: null, lastChange: change },
    { shapes: [...shapesById.values()], lot: change.lot?.after ?? state.lot },
  );
};

/** @param {import('./editorState').Change} change */
export const commitChange = (state, change) => {
  const nextState = applyChange(state, change);
  if (nextState.shapes.length > LIMITS.shapesPerProperty) {
    return rejectEdit(
      state,
      `A property can have up to ${formatNumber(LIMITS.shapesPerProperty)} shapes.`,
    );
  }
  return {
    ...nextState,
    undoStack: [change, ...state.undoStack].slice(0, MAXIMUM_UNDO_COUNT),
    redoStack: [],
  };
};

const updateSketch = (state, fields) => ({
  ...acceptEdit(state),
  selectedVertex: null,
  isTransforming: state.isTransforming && fields.outline.isClosed,
  sketch: { ...state.sketch, ...fields },
});

export const commitSketchOutline = (state, outline) =>
  updateSketch(state, {
    outline,
    undoStack: [state.sketch.outline, ...state.sketch.undoStack],
    redoStack: [],
  });

// An open sketch has its own history, which takes the place of the saved data's.
export const canUndo = state => (state.sketch ?? state).undoStack.length > 0;

export const canRedo = state => (state.sketch ?? state).redoStack.length > 0;

export const undoEdit = state => {
  if (!canUndo(state) || state.drag) {
    return state;
  }
  if (state.sketch) {
    const [outline, ...undoStack] = state.sketch.undoStack;
    return updateSketch(state, {
      outline,
      undoStack,
      redoStack: [state.sketch.outline, ...state.sketch.redoStack],
    });
  }
  const [change, ...undoStack] = state.undoStack;
  return {
    ...applyChange(state, invertChange(change)),
    undoStack,
    redoStack: [change, ...state.redoStack],
  };
};

export const redoEdit = state => {
  if (!canRedo(state) || state.drag) {
    return state;
  }
  if (state.sketch) {
    const [outline, ...redoStack] = state.sketch.redoStack;
    return updateSketch(state, {
      outline,
      redoStack,
      undoStack: [state.sketch.outline, ...state.sketch.undoStack],
    });
  }
  const [change, ...redoStack] = state.redoStack;
  return {
    ...applyChange(state, change),
    redoStack,
    undoStack: [change, ...state.undoStack],
  };
};
