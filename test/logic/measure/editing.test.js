import {
  convertOffset,
  createBox,
  createLine,
  createPolygon,
  getCorners,
} from '../../support/measureGeometry';
import {
  createEditorWithSelection,
  createLawn,
  createTestEditor,
} from './createTestEditor';

const INNER_SIDES = { west: 30, south: 30, width: 40, height: 40 };
const SOUTH_MIDPOINT = {
  type: 'midpoint',
  address: { pathIndex: 0, vertexIndex: 1 },
  position: convertOffset([50, 0]),
};

const deleteVertex = (editor, ...address) => {
  editor.dispatch('pressHandle', {
    handle: editor.getVertexHandle(...address),
  });
  editor.dispatch('deleteVertex');
};

describe('a tap', () => {
  test('selects the smallest area under it', () => {
    const editor = createTestEditor({
      shapes: [
        createLawn(),
        createLawn({ id: 'bed', geometry: createBox(INNER_SIDES) }),
      ],
    });

    editor.tapMap([50, 50]);

    expect(editor.state.selectedId).toBe('bed');
  });

  test('selects a nearby line before the area under it', () => {
    const editor = createTestEditor({
      shapes: [
        createLawn(),
        createLawn({
          id: 'fence',
          geometry: createLine([
            [0, 50],
            [100, 50],
          ]),
        }),
      ],
    });

    editor.tapMap([50, 53]);

    expect(editor.state.selectedId).toBe('fence');
  });

  test('selects nothing inside a cut-out', () => {
    const editor = createTestEditor({
      shapes: [
        createLawn({
          geometry: createPolygon(getCorners(), getCorners(INNER_SIDES)),
        }),
      ],
    });

    editor.tapMap([50, 50]);

    expect(editor.state.selectedId).toBeNull();
  });

  test('reaches the lawn under a tree canopy', () => {
    const editor = createTestEditor({
      shapes: [
        createLawn(),
        createLawn({
          id: 'tree',
          label: 'canopy',
          geometry: createBox(INNER_SIDES),
        }),
      ],
    });

    editor.tapMap([50, 50]);

    expect(editor.state.selectedId).toBe('lawn');
  });
});

describe('a drag', () => {
  test('moves a vertex', () => {
    const editor = createEditorWithSelection();

    editor.dragHandle(editor.getVertexHandle(2), [100, 200]);

    expect(editor.getValues()).toEqual([15_000]);
  });

  test('saves nothing until it ends', () => {
    const editor = createEditorWithSelection();

    editor.holdHandleAt(editor.getVertexHandle(2), [100, 200]);

    expect(editor.state.lastChange).toBeNull();
  });

  test('is blocked where the shape would cross itself', () => {
    const editor = createEditorWithSelection();

    editor.dragHandle(editor.getVertexHandle(0), [150, 50]);

    expect(editor.state).toMatchObject({
      errorMessage: 'Shape crosses itself',
      lastChange: null,
      drag: null,
    });
  });

  test('warns once while it stays blocked', () => {
    const editor = createEditorWithSelection();
    editor.holdHandleAt(editor.getVertexHandle(0), [150, 50]);
    const firstWarning = editor.state.lastFeedback;

    editor.dispatch('moveDrag', { position: convertOffset([160, 50]) });

    expect(editor.state.lastFeedback).toBe(firstWarning);
  });

  test('from a midpoint inserts a vertex', () => {
    const editor = createEditorWithSelection();

    editor.dragHandle(SOUTH_MIDPOINT, [50, -20]);

    expect(editor.getValues()).toEqual([11_000]);
  });

  test('marks an automatic shape as edited and reviewed', () => {
    const editor = createEditorWithSelection(
      createLawn({ source: 'auto', needsReview: true }),
    );

    editor.dragHandle(editor.getVertexHandle(2), [110, 110]);

    expect(editor.state.shapes[0]).toMatchObject({
      source: 'auto',
      edited: true,
      needsReview: false,
    });
  });

  test('ends without a change when a teammate deletes the shape', () => {
    const editor = createEditorWithSelection();
    editor.holdHandleAt(editor.getVertexHandle(2), [100, 200]);

    editor.dispatch('replaceSavedData', { shapes: [], lot: editor.state.lot });
    editor.dispatch('endDrag');

    expect(editor.state).toMatchObject({ selectedId: null, lastChange: null });
  });
});

test('a tap on a midpoint inserts a vertex', () => {
  const editor = createEditorWithSelection();

  editor.dispatch('pressHandle', { handle: SOUTH_MIDPOINT });

  expect(editor.getVertices()[1]).toEqual(convertOffset([50, 0]));
});

describe('deleting a vertex', () => {
  test('joins its neighbors', () => {
    const editor = createEditorWithSelection();

    deleteVertex(editor, 0);

    expect(editor.getValues()).toEqual([5000]);
  });

  test('is refused on a triangle', () => {
    const editor = createEditorWithSelection(
      createLawn({ geometry: createPolygon(getCorners().slice(1)) }),
    );

    deleteVertex(editor, 0);

    expect(editor.state.errorMessage).toBe('An area needs at least 3 points.');
  });

  test('removes a triangular cut-out', () => {
    const editor = createEditorWithSelection(
      createLawn({
        geometry: createPolygon(getCorners(), getCorners(INNER_SIDES).slice(1)),
      }),
    );

    deleteVertex(editor, 0, 1);

    expect(editor.getValues()).toEqual([10_000]);
  });
});

describe('smoothing', () => {
  test('turns eight points on a round bed into its area, within 1%', () => {
    const offsets = Array.from({ length: 8 }, (_, index) =>
      [Math.cos, Math.sin].map(project => 20 * project((index * Math.PI) / 4)),
    );
    const editor = createEditorWithSelection(
      createLawn({ geometry: createPolygon(offsets) }),
    );

    editor.dispatch('smoothShape');

    expect(Math.abs(editor.getValues()[0] - 1257)).toBeLessThan(12.57);
  });

  test('keeps the straight side of a bed along a wall', () => {
    const geometry = createPolygon([
      [0, 0],
      [40, 0],
      [40, 8],
      [30, 14],
      [10, 14],
      [0, 8],
    ]);
    const editor = createEditorWithSelection(createLawn({ geometry }));

    editor.dispatch('smoothShape');

    expect(
      editor.state.lastChange.shapes[0].after.geometry.coordinates[0][1],
    ).toEqual(convertOffset([40, 0]));
  });

  test('leaves a rectangle unchanged and says why', () => {
    const editor = createEditorWithSelection();

    editor.dispatch('smoothShape');

    expect(editor.state).toMatchObject({
      lastChange: null,
      errorMessage: expect.stringContaining('Nothing to smooth.'),
    });
  });

  test('keeps the ends of a line', () => {
    const editor = createEditorWithSelection(
      createLawn({
        geometry: createLine([
          [0, 0],
          [20, 10],
          [40, 0],
        ]),
      }),
    );

    editor.dispatch('smoothShape');

    const vertices = editor.getVertices();
    expect([vertices[0], vertices[8]]).toEqual(
      [
        [0, 0],
        [40, 0],
      ].map(convertOffset),
    );
  });
});

test('an adjusted lot line becomes the user’s own', () => {
  const editor = createTestEditor({
    lot: { boundary: createBox(), boundarySource: 'estimated' },
  });
  editor.dispatch('startSketch', { tool: 'lot' });

  editor.dragHandle(editor.getVertexHandle(2), [100, 120]);
  editor.dispatch('finishSketch');

  expect(editor.state.lot).toEqual({
    boundary: createPolygon([
      [0, 0],
      [100, 0],
      [100, 120],
      [0, 100],
    ]),
    boundarySource: 'user',
  });
});
