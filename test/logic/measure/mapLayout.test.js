import { isInsidePolygon } from '../../../backend/domain/intersections';
import { getScaleBar } from '../../../src/components/imagery/snapshotLayout';
import { convertToOutline } from '../../../src/screens/measure/geometry/outlines';
import { getTagAnchor } from '../../../src/screens/measure/geometry/tagAnchor';
import { getRevealingCamera } from '../../../src/screens/measure/map/cameras';
import { resolveLayer } from '../../../src/screens/measure/map/layers';
import {
  layOutLengthTags,
  layOutMidpointHandles,
  layOutVertexHandles,
} from '../../../src/screens/measure/map/overlayLayout';
import {
  getLabelOptions,
  resolveTypedLabel,
} from '../../../src/screens/measure/panel/labelOptions';
import {
  fitCamera,
  projectToScreen,
  unprojectFromScreen,
} from '../../../src/utils/viewport';
import {
  convertOffset,
  createBox,
  createLine,
  createPolygon,
  getCorners,
  ORIGIN,
} from '../../support/measureGeometry';
import { createLawn, VIEWPORT } from './createTestEditor';

const getVertexIndexes = handles =>
  handles.map(handle => handle.address.vertexIndex);

test('projects east to the right and north to the top', () => {
  expect(
    projectToScreen(VIEWPORT, convertOffset([75, 75])).map(Math.round),
  ).toEqual([600, 200]);
});

test('unprojects a screen point to the position that it shows', () => {
  const point = projectToScreen(
    VIEWPORT,
    unprojectFromScreen(VIEWPORT, [123, 456]),
  );

  expect(point).toEqual([expect.closeTo(123, 4), expect.closeTo(456, 4)]);
});

test('fits a single position at the maximum zoom', () => {
  expect(
    fitCamera([ORIGIN], { width: 300, height: 300, maximumZoom: 19 }).zoom,
  ).toBe(19);
});

test('gives no handle to a vertex that is off the screen or overlaps the previous one', () => {
  const outline = convertToOutline(
    createLine([
      [0, 0],
      [1, 0],
      [50, 0],
      [900, 0],
    ]),
  );

  expect(getVertexIndexes(layOutVertexHandles(outline, VIEWPORT))).toEqual([
    0, 2,
  ]);
});

test('gives a midpoint handle only to long edges, the closing edge included', () => {
  const outline = convertToOutline(createBox({ width: 10 }));

  expect(getVertexIndexes(layOutMidpointHandles(outline, VIEWPORT))).toEqual([
    2, 4,
  ]);
});

test.each([
  ['counterclockwise', getCorners()],
  ['clockwise', getCorners().reverse()],
])('puts edge lengths outside a %s area', (winding, corners) => {
  const polygon = createPolygon(corners);

  const tags = layOutLengthTags(convertToOutline(polygon), VIEWPORT);

  expect(
    tags.map(({ point }) =>
      isInsidePolygon(
        unprojectFromScreen(VIEWPORT, point),
        polygon.coordinates,
      ),
    ),
  ).toEqual([false, false, false, false]);
});

test('anchors a lawn’s tag on the lawn, not on the house inside it', () => {
  const polygon = createPolygon(
    getCorners(),
    getCorners({ west: 20, south: 20, width: 60, height: 60 }),
  );

  expect(
    isInsidePolygon(getTagAnchor(polygon).position, polygon.coordinates),
  ).toBe(true);
});

test('leaves the camera alone for a selected shape that is in view', () => {
  expect(getRevealingCamera(createLawn(), VIEWPORT)).toBeNull();
});

test('moves the camera to a selected shape that is out of view', () => {
  const camera = getRevealingCamera(
    createLawn({ geometry: createBox({ west: 950 }) }),
    VIEWPORT,
  );

  expect(camera.center[0]).toBeCloseTo(convertOffset([1000, 0])[0], 7);
});

test.each([
  ['aerial', { aerial: true, satellite: true }, 'aerial', false],
  ['aerial', { satellite: true }, 'satellite', false],
  ['satellite', { aerial: true }, 'aerial', false],
  ['aerial', {}, 'map', true],
  ['map', { aerial: true }, 'map', false],
])(
  'resolves the %s layer with %j to %s',
  (preferredLayer, availability, layer, isImageryUnavailable) => {
    expect(
      resolveLayer(preferredLayer, { ...availability, map: true }),
    ).toEqual({ layer, isImageryUnavailable });
  },
);

test.each([
  ['BEDS', 'bed'],
  ['gravel', 'Gravel'],
  ['Sandbox', 'Sandbox'],
])('resolves the typed label %s to %s', (text, expectedLabel) => {
  const options = getLabelOptions({
    kind: 'area',
    shapes: [createLawn({ label: 'Gravel' })],
    currentLabel: 'turf',
  });

  expect(resolveTypedLabel(text, options)).toBe(expectedLabel);
});

test('picks a round length for the scale bar', () => {
  expect(getScaleBar(VIEWPORT, 90)).toEqual({
    feet: 20,
    width: expect.closeTo(53.3, 1),
  });
});
