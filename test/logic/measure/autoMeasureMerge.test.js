import { createBox } from '../../support/measureGeometry';
import { createLawn, createTestEditor } from './createTestEditor';

const RESULT = {
  features: [
    {
      geometry: createBox(),
      properties: { label: 'turf', needsReview: true, areaUnderCanopy: 250 },
    },
  ],
  boundary: createBox({ width: 120 }),
  boundarySource: 'estimated',
};

const applyResult = (editorOptions, linkedIds = []) => {
  const editor = createTestEditor(editorOptions);
  editor.dispatch('applyMeasureResult', {
    result: RESULT,
    linkedIds: new Set(linkedIds),
  });
  return editor;
};

const getShapeIds = editor => editor.state.shapes.map(shape => shape.id);

const createDistantLawn = fields =>
  createLawn({ geometry: createBox({ west: 500 }), ...fields });

test('adds each feature as an unedited automatic shape', () => {
  expect(applyResult().state.shapes).toMatchObject([
    {
      label: 'turf',
      source: 'auto',
      edited: false,
      needsReview: true,
      areaUnderCanopy: 250,
    },
  ]);
});

test('takes the lot line from the result', () => {
  expect(applyResult().state.lot).toEqual({
    boundary: RESULT.boundary,
    boundarySource: 'estimated',
  });
});

test('keeps a lot line that the user drew', () => {
  const lot = { boundary: createBox(), boundarySource: 'user' };

  expect(applyResult({ lot }).state.lot).toEqual(lot);
});

test('replaces an automatic shape that is unedited and unlinked', () => {
  expect(
    getShapeIds(
      applyResult({ shapes: [createDistantLawn({ source: 'auto' })] }),
    ),
  ).toEqual(['shape-1']);
});

test.each([
  ['drawn', { source: 'drawn' }, []],
  ['edited', { source: 'auto', edited: true }, []],
  ['linked', { source: 'auto' }, ['lawn']],
])('keeps a shape that is %s', (description, fields, linkedIds) => {
  expect(
    getShapeIds(
      applyResult({ shapes: [createDistantLawn(fields)] }, linkedIds),
    ),
  ).toEqual(['lawn', 'shape-1']);
});

test('does not add an area again after it was relabeled', () => {
  const relabeledShape = createLawn({
    label: 'bed',
    source: 'auto',
    edited: true,
  });

  expect(getShapeIds(applyResult({ shapes: [relabeledShape] }))).toEqual([
    'lawn',
  ]);
});

test('adds only the ground that a kept shape does not cover', () => {
  const keptShape = createLawn({
    source: 'auto',
    edited: true,
    geometry: createBox({ width: 70 }),
  });

  expect(applyResult({ shapes: [keptShape] }).getValues()).toEqual([
    7000, 3000,
  ]);
});

test('adds no sliver beside a kept shape', () => {
  const keptShape = createLawn({
    source: 'auto',
    edited: true,
    geometry: createBox({ width: 99 }),
  });

  expect(applyResult({ shapes: [keptShape] }).getValues()).toEqual([9900]);
});

test('one undo restores the earlier shapes and lot line', () => {
  const shapes = [createDistantLawn({ source: 'auto' })];
  const editor = applyResult({ shapes });

  editor.dispatch('undoEdit');

  expect(editor.state).toMatchObject({
    shapes,
    lot: { boundary: null, boundarySource: null },
  });
});
