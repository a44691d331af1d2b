import { measureGeometry } from '../../../backend/domain/geometry';
import { reduceEditor } from '../../../src/screens/measure/editor/editorReducer';
import {
  createEditorState,
  getEditableOutline,
} from '../../../src/screens/measure/editor/editorState';
import { createShape } from '../../../src/screens/measure/editor/shapeEdits';
import {
  convertOffset,
  createBox,
  ORIGIN,
} from '../../support/measureGeometry';

/** One point on the screen is 0.375 feet. */
export const VIEWPORT = { center: ORIGIN, zoom: 20, width: 800, height: 800 };

export const createLawn = fields =>
  createShape({ id: 'lawn', label: 'turf', geometry: createBox(), ...fields });

/** Drives the reducer. Offsets are feet east and north of the origin. */
export const createTestEditor = ({
  shapes = [],
  lot = { boundary: null, boundarySource: null },
  selectedId = null,
} = {}) => {
  let idCount = 0;
  const createId = () => `shape-${(idCount += 1)}`;

  const editor = {
    state: {
      ...createEditorState({ shapes, lot, viewport: VIEWPORT }),
      selectedId,
    },

    dispatch(type, fields) {
      editor.state = reduceEditor(
        editor.state,
        { type, ...fields },
        { createId },
      );
    },

    tapMap(...offsets) {
      offsets.forEach(offset =>
        editor.dispatch('pressMap', { position: convertOffset(offset) }),
      );
    },

    sketchOutline(tool, offsets) {
      editor.dispatch('startSketch', { tool });
      editor.tapMap(...offsets);
    },

    applyTool(tool, offsets) {
      editor.sketchOutline(tool, offsets);
      editor.dispatch('finishSketch');
    },

    holdHandleAt(handle, offset) {
      editor.dispatch('startDrag', { handle });
      editor.dispatch('moveDrag', { position: convertOffset(offset) });
    },

    dragHandle(handle, offset) {
      editor.holdHandleAt(handle, offset);
      editor.dispatch('endDrag');
    },

    getVertexHandle: (vertexIndex, pathIndex = 0) => ({
      type: 'vertex',
      address: { pathIndex, vertexIndex },
      position: getEditableOutline(editor.state).paths[pathIndex][vertexIndex],
    }),

    getVertices: () => getEditableOutline(editor.state).paths[0],

    /** Returns each shape's square feet or feet, to the nearest whole one. */
    getValues: () =>
      editor.state.shapes.map(shape =>
        Math.round(measureGeometry(shape.geometry)),
      ),
  };
  return editor;
};

export const createEditorWithSelection = (
  shape = createLawn(),
  otherShapes = [],
) =>
  createTestEditor({ shapes: [shape, ...otherShapes], selectedId: shape.id });
