import { getFeetPerPoint } from '../../../utils/viewport';
import { convertToOutline } from '../geometry/outlines';
import { findSnapPosition } from '../geometry/proximity';
import { TOOLS } from './tools';

const SNAP_RADIUS_POINTS = 10;

/**
 * @typedef {import('../geometry/outlines').Outline} Outline
 * @typedef {{ boundary: object | null, boundarySource: string | null }} Lot
 *
 * @typedef {object} Sketch An outline in progress, which is not saved yet.
 * @property {keyof typeof TOOLS} tool
 * @property {Outline} outline
 * @property {Outline[]} undoStack
 * @property {Outline[]} redoStack
 *
 * @typedef {object} Change One undoable edit of saved data.
 * @property {{ before: object | null, after: object | null, sourceId?: string }[]} shapes
 *   `sourceId` is the shape that a new piece was cut from.
 * @property {{ before: Lot, after: Lot }} [lot]
 */

/** @param {{ shapes: object[], lot: Lot, viewport: import('../../../utils/viewport').Viewport }} initialValues */
export const createEditorState = ({ shapes, lot, viewport }) => ({
  shapes,
  lot,
  viewport,
  isMapMoving: false,
  // The map moved after the last tap, so the next vertex probably comes from the crosshair.
  isAiming: false,
  isSnapEnabled: true,
  labelByTool: { area: TOOLS.area.defaultLabel, line: TOOLS.line.defaultLabel },
  sketch: null,
  selectedId: null,
  selectedVertex: null,
  // The handles move and rotate the whole outline instead of its vertices.
  isTransforming: false,
  drag: null,
  undoStack: [],
  redoStack: [],
  errorMessage: null,
  // Outputs: each new object is saved or played once by the caller of the reducer.
  lastChange: null,
  lastFeedback: null,
});

export const isCanopy = shape => shape.label === 'canopy';

/** Tree canopy is an overlay: it is not tapped, snapped to or cut. */
export const getGroundShapes = state =>
  state.shapes.filter(shape => !isCanopy(shape));

export const getSelectedShape = ({ shapes, selectedId }) =>
  selectedId ? shapes.find(shape => shape.id === selectedId) : undefined;

/** Returns the outline that has handles, as it was before any drag in progress, or null. */
export const getEditableOutline = state => {
  if (state.sketch) {
    return state.sketch.outline;
  }
  const shape = getSelectedShape(state);
  return shape ? convertToOutline(shape.geometry) : null;
};

export const getDisplayedOutline = state =>
  state.drag?.outline ?? getEditableOutline(state);

export const isPlacingVertices = ({ sketch }) =>
  sketch !== null && !sketch.outline.isClosed;

export const hasUnsavedSketch = ({ sketch }) =>
  sketch !== null &&
  sketch.undoStack.length > 0 &&
  sketch.outline.paths[0].length > 0;

/** Returns the edge from the sketch's last vertex to the crosshair, or null. */
export const getGuideSegment = state => {
  if (!isPlacingVertices(state) || !state.isAiming || state.drag) {
    return null;
  }
  const [lastVertex] = state.sketch.outline.paths[0].slice(-1);
  return lastVertex ? [lastVertex, state.viewport.center] : null;
};

export const getSnapTargets = state => {
  if (
    !state.isSnapEnabled ||
    (state.sketch && !TOOLS[state.sketch.tool].canSnap)
  ) {
    return [];
  }
  const geometries = getGroundShapes(state)
    .filter(shape => shape.id !== state.selectedId)
    .map(shape => shape.geometry);
  return state.lot.boundary ? [...geometries, state.lot.boundary] : geometries;
};

export const snapPosition = (state, position, snapTargets) =>
  findSnapPosition(
    position,
    snapTargets,
    SNAP_RADIUS_POINTS * getFeetPerPoint(state.viewport),
  ) ?? position;

export const selectShape = (state, { shapeId }) => ({
  ...state,
  selectedId: shapeId,
  selectedVertex: null,
  isTransforming: false,
  drag: null,
  errorMessage: null,
});

export const clearSelection = state => selectShape(state, { shapeId: null });

export const acceptEdit = state => ({
  ...state,
  errorMessage: null,
  lastFeedback: { type: 'tap' },
});

export const rejectEdit = (state, errorMessage) => ({
  ...state,
  errorMessage,
  lastFeedback: { type: 'warning' },
});
