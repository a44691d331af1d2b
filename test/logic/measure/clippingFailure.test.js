import { getCorners } from '../../support/measureGeometry';
import { createLawn, createTestEditor } from './createTestEditor';

jest.mock('polyclip-ts', () => ({
  intersection: () => {
    throw new Error('Unable to complete output ring');
  },
}));

test('a cut-out that cannot be clipped keeps the sketch and says why', () => {
  const editor = createTestEditor({ shapes: [createLawn()] });

  editor.applyTool(
    'cutOut',
    getCorners({ west: 10, south: 10, width: 40, height: 20 }),
  );

  expect(editor.state).toMatchObject({
    sketch: { tool: 'cutOut' },
    errorMessage: 'Two edges are too close. Move a point.',
  });
});
