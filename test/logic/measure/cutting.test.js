import fc from 'fast-check';
import { measureGeometry, sumNumbers } from '../../../backend/domain/geometry';
import { findGeometryError } from '../../../backend/domain/shapeValidation';
import {
  calculateOverlapArea,
  splitPolygon,
  subtractPolygons,
} from '../../../src/screens/measure/geometry/clipping';
import {
  convertOffset,
  createBox,
  createPolygon,
  getCorners,
} from '../../support/measureGeometry';
import {
  createEditorWithSelection,
  createLawn,
  createTestEditor,
} from './createTestEditor';

const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 100 };
const EAST_LAWN = createLawn({
  id: 'east',
  geometry: createBox({ west: 100 }),
});
const CUT_ACROSS_BOTH = getCorners({
  west: 90,
  south: 40,
  width: 20,
  height: 20,
});

describe('a cut-out', () => {
  test('subtracts a pool and a shed from a lawn', () => {
    const editor = createTestEditor({
      shapes: [createLawn({ geometry: createBox({ width: 80, height: 60 }) })],
    });

    editor.applyTool(
      'cutOut',
      getCorners({ west: 10, south: 10, width: 40, height: 20 }),
    );
    editor.applyTool(
      'cutOut',
      getCorners({ west: 60, south: 40, width: 12, height: 10 }),
    );

    expect(editor.getValues()).toEqual([3880]);
  });

  test('trims every area whose edge it crosses', () => {
    const editor = createTestEditor({ shapes: [createLawn(), EAST_LAWN] });

    editor.applyTool('cutOut', CUT_ACROSS_BOTH);

    expect(editor.getValues()).toEqual([9800, 9800]);
  });

  test('trims only the selected area when there is one', () => {
    const editor = createEditorWithSelection(createLawn(), [EAST_LAWN]);

    editor.applyTool('cutOut', CUT_ACROSS_BOTH);

    expect(editor.getValues()).toEqual([9800, 10_000]);
  });

  test('leaves two shapes when it runs right through an area', () => {
    const editor = createEditorWithSelection();

    editor.applyTool(
      'cutOut',
      getCorners({ west: 60, south: -10, width: 10, height: 120 }),
    );

    expect(editor.getValues()).toEqual([6000, 3000]);
  });

  test.each([
    ['misses', { west: 200 }],
    ['covers all of', { west: -10, south: -10, width: 120, height: 120 }],
  ])('is refused when it %s the area', (description, sides) => {
    const editor = createEditorWithSelection();

    editor.applyTool('cutOut', getCorners(sides));

    expect(editor.state.errorMessage).toBe(
      'Draw the cut-out over part of an area.',
    );
  });
});

describe('a split', () => {
  test('separates the front and back lawn around a house', () => {
    const geometry = createPolygon(
      getCorners(),
      getCorners({ west: 30, south: 30, width: 40, height: 20 }),
    );
    const editor = createEditorWithSelection(createLawn({ geometry }));

    editor.applyTool('split', [
      [10, 40],
      [90, 40],
    ]);

    expect(editor.getValues()).toEqual([5600, 3600]);
  });

  test('follows a line with a bend', () => {
    const editor = createEditorWithSelection();

    editor.applyTool('split', [
      [0, 20],
      [50, 40],
      [100, 20],
    ]);

    expect(editor.getValues()).toEqual([7000, 3000]);
  });

  test('leaves the id and the name with the larger piece', () => {
    const editor = createEditorWithSelection(createLawn({ name: 'Lawn' }));

    editor.applyTool('split', [
      [0, 30],
      [100, 30],
    ]);

    expect(editor.state.shapes).toMatchObject([
      { id: 'lawn', name: 'Lawn' },
      { id: 'shape-1', name: null },
    ]);
  });

  test('assigns the area under trees to the piece that has the trees', () => {
    const tree = createLawn({
      id: 'tree',
      label: 'canopy',
      geometry: createBox({ west: 10, south: 5, width: 10, height: 10 }),
    });
    const editor = createEditorWithSelection(
      createLawn({ areaUnderCanopy: 100 }),
      [tree],
    );

    editor.applyTool('split', [
      [0, 30],
      [100, 30],
    ]);

    expect(editor.state.shapes.map(shape => shape.areaUnderCanopy)).toEqual([
      0, 0, 100,
    ]);
  });

  test('is refused when the line passes beside the area', () => {
    const editor = createEditorWithSelection();

    editor.applyTool('split', [
      [0, 150],
      [100, 150],
    ]);

    expect(editor.state.errorMessage).toBe('Draw the line across the area.');
  });
});

describe('on any star-shaped polygon', () => {
  const starArbitrary = fc
    .array(fc.integer({ min: 10, max: 200 }), { minLength: 4, maxLength: 16 })
    .map(radii =>
      createPolygon(
        radii.map((radius, index) => {
          const radians = (2 * Math.PI * index) / radii.length;
          return [radius * Math.cos(radians), radius * Math.sin(radians)];
        }),
      ),
    );
  const offsetArbitrary = fc.integer({ min: -100, max: 100 });

  const expectValidPieces = (pieces, expectedArea) => {
    expect(pieces.map(findGeometryError).filter(Boolean)).toEqual([]);
    expect(
      Math.abs(sumNumbers(pieces.map(measureGeometry)) - expectedArea),
    ).toBeLessThan(1.5);
  };

  test('a split gives valid pieces with the same total area', () => {
    fc.assert(
      fc.property(
        starArbitrary,
        offsetArbitrary,
        offsetArbitrary,
        (star, startNorth, endNorth) => {
          const pieces = splitPolygon(
            star,
            [
              [-50, startNorth],
              [50, endNorth],
            ].map(convertOffset),
          );

          expectValidPieces(pieces, measureGeometry(star));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('a cut-out gives valid pieces that lack exactly the overlap', () => {
    fc.assert(
      fc.property(starArbitrary, starArbitrary, (star, cutter) => {
        const pieces = subtractPolygons(star, [cutter]);

        expectValidPieces(
          pieces,
          measureGeometry(star) - calculateOverlapArea(star, [cutter]),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
