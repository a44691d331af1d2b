import { canRedo } from '../../../src/screens/measure/editor/history';
import { createBox, getCorners } from '../../support/measureGeometry';
import {
  createEditorWithSelection,
  createLawn,
  createTestEditor,
} from './createTestEditor';

const EDITS = Object.entries({
  'a new area': editor => editor.applyTool('area', getCorners({ west: 200 })),
  'a drag': editor => editor.dragHandle(editor.getVertexHandle(2), [120, 120]),
  'a cut-out': editor =>
    editor.applyTool('cutOut', getCorners({ west: 50, south: 50 })),
  'a split': editor =>
    editor.applyTool('split', [
      [0, 30],
      [100, 30],
    ]),
  'a new label': editor =>
    editor.dispatch('updateShape', { fields: { label: 'bed' } }),
  'a deletion': editor => editor.dispatch('deleteShape'),
});

test.each(EDITS)('undoes %s', (description, applyEdit) => {
  const editor = createEditorWithSelection();
  applyEdit(editor);
  expect(editor.state.shapes).not.toEqual([createLawn()]);

  editor.dispatch('undoEdit');

  expect(editor.state.shapes).toEqual([createLawn()]);
});

test.each(EDITS)('redoes %s', (description, applyEdit) => {
  const editor = createEditorWithSelection();
  applyEdit(editor);
  const editedShapes = editor.state.shapes;

  editor.dispatch('undoEdit');
  editor.dispatch('redoEdit');

  expect(editor.state.shapes).toEqual(editedShapes);
});

test('undoes and redoes single vertices while drawing', () => {
  const editor = createTestEditor();
  editor.sketchOutline('area', getCorners());

  editor.dispatch('undoEdit');
  editor.dispatch('undoEdit');
  editor.dispatch('redoEdit');

  expect(editor.getVertices()).toHaveLength(3);
});

test('does not undo a saved shape from inside a new drawing', () => {
  const editor = createTestEditor();
  editor.applyTool('area', getCorners());
  editor.dispatch('startSketch', { tool: 'line' });

  editor.dispatch('undoEdit');

  expect(editor.getValues()).toEqual([10_000]);
});

test('a new edit discards the redo history', () => {
  const editor = createEditorWithSelection();
  editor.dispatch('updateShape', { fields: { label: 'bed' } });
  editor.dispatch('undoEdit');

  editor.dispatch('deleteShape');

  expect(canRedo(editor.state)).toBe(false);
});

test('an undo keeps a shape that a teammate added meanwhile', () => {
  const editor = createTestEditor();
  editor.applyTool('area', getCorners());
  const teammateShape = createLawn({ geometry: createBox({ west: 200 }) });
  editor.dispatch('replaceSavedData', {
    shapes: [...editor.state.shapes, teammateShape],
    lot: editor.state.lot,
  });

  editor.dispatch('undoEdit');

  expect(editor.state.shapes).toEqual([teammateShape]);
});
