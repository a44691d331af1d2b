import { getReadout } from '../../../src/screens/measure/panel/readouts';
import {
  convertOffset,
  createBox,
  getCorners,
} from '../../support/measureGeometry';
import { createLawn, createTestEditor } from './createTestEditor';

const SQUARE_POSITIONS = [
  [-83, 40],
  [-82.9996431, 40],
  [-82.9996431, 40.0002745],
  [-83, 40.0002745],
];

const panCamera = (editor, offset) =>
  editor.dispatch('updateCamera', {
    camera: { center: convertOffset(offset) },
    isMoving: false,
  });

test.each([
  ['counterclockwise', SQUARE_POSITIONS],
  ['clockwise', [...SQUARE_POSITIONS].reverse()],
])('measures a 100-foot square tapped %s', (winding, positions) => {
  const editor = createTestEditor();
  editor.dispatch('startSketch', { tool: 'area' });

  positions.forEach(position => editor.dispatch('pressMap', { position }));
  editor.dispatch('finishSketch');

  expect(editor.getValues()[0]).toBeCloseTo(10_000, -1);
});

test('blocks a tap whose edge crosses the first edge', () => {
  const editor = createTestEditor();

  editor.sketchOutline('area', [
    [0, 0],
    [100, 100],
    [100, 0],
    [0, 100],
  ]);

  expect(editor.getVertices()).toHaveLength(3);
  expect(editor.state).toMatchObject({
    errorMessage: 'Shape crosses itself',
    lastFeedback: { type: 'warning' },
  });
});

test('blocks finishing when only the closing edge crosses', () => {
  const editor = createTestEditor();

  editor.applyTool('area', [
    [0, 0],
    [100, 0],
    [0, 100],
    [100, 100],
  ]);

  expect(editor.state).toMatchObject({
    errorMessage: 'Shape crosses itself',
    shapes: [],
    sketch: { tool: 'area' },
  });
});

test('clears the error at the next accepted tap', () => {
  const editor = createTestEditor();

  editor.sketchOutline('area', [
    [0, 0],
    [100, 100],
    [100, 0],
    [0, 100],
    [50, -50],
  ]);

  expect(editor.state.errorMessage).toBeNull();
});

test('ignores the second tap of a double tap', () => {
  const editor = createTestEditor();

  editor.applyTool('area', [
    [0, 0],
    [100, 0],
    [100, 0],
    [100, 100],
    [0, 100],
  ]);

  expect(editor.state.shapes[0].geometry).toEqual(createBox());
});

test.each([
  ['area', [], 'An area needs at least 3 points.'],
  [
    'area',
    [
      [0, 0],
      [100, 0],
      [100, 0],
    ],
    'An area needs at least 3 points.',
  ],
  [
    'area',
    [
      [0, 0],
      [50, 0],
      [100, 0],
    ],
    'This shape has no area.',
  ],
  ['line', [[0, 0]], 'A line needs at least 2 points.'],
])('does not save the %s %j', (tool, offsets, errorMessage) => {
  const editor = createTestEditor();

  editor.applyTool(tool, offsets);

  expect(editor.state).toMatchObject({ errorMessage, shapes: [] });
});

test('finishes an area at a tap on its first vertex', () => {
  const editor = createTestEditor();

  editor.sketchOutline('area', [...getCorners(), [2, 2]]);

  expect(editor.getValues()).toEqual([10_000]);
});

test('lets a line cross itself', () => {
  const editor = createTestEditor();

  editor.applyTool('line', [
    [0, 0],
    [40, 30],
    [40, 0],
    [0, 30],
  ]);

  expect(editor.getValues()).toEqual([130]);
});

test('gives the next area the label that was chosen last', () => {
  const editor = createTestEditor();
  editor.dispatch('startSketch', { tool: 'area' });
  editor.dispatch('setSketchLabel', { label: 'Gravel' });
  editor.dispatch('cancelSketch');

  editor.applyTool('area', getCorners());

  expect(editor.state.shapes[0].label).toBe('Gravel');
});

test('places a vertex under the crosshair', () => {
  const editor = createTestEditor();
  editor.dispatch('startSketch', { tool: 'area' });
  panCamera(editor, [30, 40]);

  editor.dispatch('placeVertexAtCrosshair');

  expect(editor.getVertices()).toEqual([convertOffset([30, 40])]);
});

test('reads out the area, the perimeter and the last edge while drawing', () => {
  const editor = createTestEditor();

  editor.sketchOutline('area', [
    [0, 0],
    [40, 0],
    [40, 30],
  ]);

  expect(getReadout(editor.state)).toEqual({
    value: '600.0 sq ft',
    details: 'Perimeter 120.0 ft · Last edge 30.0 ft',
  });
});

test('reads out the edge to the crosshair after the map moves', () => {
  const editor = createTestEditor();
  editor.sketchOutline('line', [[0, 0]]);

  panCamera(editor, [30, 40]);

  expect(getReadout(editor.state).details).toBe('Next edge 50.0 ft');
});

describe('snapping', () => {
  test('prefers a neighbor’s corner to its edge', () => {
    const editor = createTestEditor({ shapes: [createLawn()] });

    editor.sketchOutline('area', [[101, 98]]);

    expect(editor.getVertices()).toEqual([convertOffset([100, 100])]);
  });

  test('moves a vertex onto a neighbor’s edge', () => {
    const editor = createTestEditor({ shapes: [createLawn()] });

    editor.applyTool('line', [
      [103, 50],
      [150, 50],
    ]);

    expect(editor.getValues()[1]).toBe(50);
  });

  test('moves a vertex onto the lot line', () => {
    const editor = createTestEditor({
      lot: { boundary: createBox(), boundarySource: 'parcel' },
    });

    editor.applyTool('line', [
      [2, 50],
      [98, 50],
    ]);

    expect(editor.getValues()).toEqual([100]);
  });

  test('can be turned off', () => {
    const editor = createTestEditor({ shapes: [createLawn()] });
    editor.dispatch('setSnapEnabled', { isSnapEnabled: false });

    editor.sketchOutline('area', [[101, 98]]);

    expect(editor.getVertices()).toEqual([convertOffset([101, 98])]);
  });
});

describe('a typed rectangle', () => {
  const createEditorWithRectangle = () => {
    const editor = createTestEditor();
    editor.dispatch('startSketch', { tool: 'area' });
    editor.dispatch('placeRectangle', { lengthFeet: 80, widthFeet: 60 });
    return editor;
  };

  test('has exactly the typed size', () => {
    expect(getReadout(createEditorWithRectangle().state)).toEqual({
      value: '4,800.0 sq ft',
      details: 'Perimeter 280.0 ft',
    });
  });

  test('moves to a tap', () => {
    const editor = createEditorWithRectangle();

    editor.tapMap([40, 30]);

    expect(editor.getVertices()[0]).toEqual([
      expect.closeTo(-83, 7),
      expect.closeTo(40, 7),
    ]);
  });

  test('keeps its size when rotated', () => {
    const editor = createEditorWithRectangle();

    editor.dragHandle(
      { type: 'rotate', position: convertOffset([20, 0]) },
      [20, 13],
    );

    expect(getReadout(editor.state).value).toBe('4,800.0 sq ft');
  });
});

test('refuses a shape beyond the limit for one property', () => {
  const shapes = Array.from({ length: 2000 }, (_, index) =>
    createLawn({ id: `lawn-${index}` }),
  );
  const editor = createTestEditor({ shapes });

  editor.applyTool('area', getCorners({ west: 200 }));

  expect(editor.state.errorMessage).toBe(
    'A property can have up to 2,000 shapes.',
  );
});
