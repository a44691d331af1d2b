import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { createShapeStyle } from '../../../src/components/imagery/shapeStyles';
import NativeMap from '../../../src/platform/map/NativeMap';
import {
  createBox,
  createLine,
  createPolygon,
  getCorners,
  ORIGIN,
} from '../../support/measureGeometry';
import { animateCamera } from '../../support/reactNativeMapsMock';
import {
  createPressEvent,
  fireMapEvent,
  getMapView,
  queryMapElements,
} from './mapEvents';

const STYLE = createShapeStyle('#A3E635');
// The `region` of OnRegionChangeEvent.java and AIRGoogleMap.mm, 390 points wide at zoom 20.
const REGION = {
  latitude: 40.001,
  longitude: -83.002,
  latitudeDelta: 0.00051,
  longitudeDelta: 0.000523031,
};

const createFeatures = (geometry, style = STYLE) => [
  { id: 'shape', geometry, style },
];

const renderMap = (overrides = {}) => {
  const props = {
    ref: createRef(),
    initialCamera: { center: ORIGIN, zoom: 19 },
    layer: 'satellite',
    tileUrlTemplate: null,
    savedImage: null,
    features: [],
    activeFeatures: [],
    attributionInset: 20,
    onPress: jest.fn(),
    onCameraChange: jest.fn(),
    onSatelliteAvailabilityChange: jest.fn(),
    ...overrides,
  };
  render(<NativeMap {...props} />);
  return props;
};

afterEach(() => jest.useRealTimers());

test('uses Google’s map, flat and north up, with both zoom limits', () => {
  renderMap();

  expect(getMapView().props).toMatchObject({
    provider: 'google',
    pitchEnabled: false,
    rotateEnabled: false,
    minZoomLevel: 3,
    maxZoomLevel: 22,
    initialCamera: {
      center: { latitude: 40, longitude: -83 },
      zoom: 19,
      pitch: 0,
      heading: 0,
    },
  });
});

test('raises the attribution without moving the map’s center', () => {
  renderMap();

  expect(getMapView().props.mapPadding).toEqual({
    top: 20,
    bottom: 20,
    left: 0,
    right: 0,
  });
});

test('reports a press as longitude, then latitude', async () => {
  const { onPress } = renderMap();

  await fireMapEvent('press', createPressEvent([-83.5, 40.25]));

  expect(onPress.mock.calls).toEqual([[[-83.5, 40.25]]]);
});

test.each([
  ['an Android polygon', createPressEvent(ORIGIN, { action: 'polygon-press' })],
  [
    'an Android polyline',
    createPressEvent(ORIGIN, { action: 'polyline-press' }),
  ],
  [
    'an Android ground overlay',
    createPressEvent(ORIGIN, { action: 'overlay-press' }),
  ],
  [
    'an iOS marker',
    createPressEvent(ORIGIN, { action: 'marker-press', id: 'unknown' }),
  ],
  ['an iOS polygon', createPressEvent([0, 0], { action: 'press' })],
  [
    'an iOS polyline',
    { nativeEvent: { action: 'polyline-press', id: 'unknown' } },
  ],
])('ignores a press that bubbles from %s', async (source, event) => {
  const { onPress } = renderMap();

  await fireMapEvent('press', event);

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ['regionChange', true],
  ['regionChangeComplete', false],
])('converts the region of %s to a camera', async (eventName, isMoving) => {
  const { onCameraChange } = renderMap();
  await fireMapEvent('layout', {
    nativeEvent: { layout: { width: 390, height: 550 } },
  });

  await fireMapEvent(eventName, REGION, { isGesture: true });

  expect(onCameraChange).toHaveBeenCalledWith(
    { center: [-83.002, 40.001], zoom: expect.closeTo(20, 4) },
    { isMoving },
  );
});

test('ignores a region that arrives before the layout', async () => {
  const { onCameraChange } = renderMap();

  await fireMapEvent('regionChangeComplete', REGION, { isGesture: false });

  expect(onCameraChange).not.toHaveBeenCalled();
});

test('moves the camera at once by a nonzero duration', () => {
  const { ref } = renderMap();

  ref.current.moveCamera({ center: ORIGIN, zoom: 20 }, { isAnimated: false });

  expect(animateCamera).toHaveBeenCalledWith(
    expect.objectContaining({ zoom: 20 }),
    { duration: 1 },
  );
});

test('makes no shape tappable', () => {
  renderMap({ features: createFeatures(createBox()) });

  expect(
    queryMapElements(/map-poly/).map(element => element.props.tappable),
  ).toEqual([false, false]);
});

test.each([
  ['an area without vertices', { type: 'Polygon', coordinates: [[]] }],
  [
    'an area of two vertices',
    createPolygon([
      [0, 0],
      [10, 0],
    ]),
  ],
  ['a line of one vertex', createLine([[0, 0]])],
])('mounts nothing for %s', (description, geometry) => {
  renderMap({ features: createFeatures(geometry) });

  expect(queryMapElements(/map-poly/)).toHaveLength(0);
});

test('passes an empty list in place of a hole with fewer than three vertices', () => {
  renderMap({
    features: createFeatures(
      createPolygon(getCorners(), [
        [10, 10],
        [20, 20],
      ]),
    ),
  });

  expect(screen.getByTestId('map-polygon').props.holes).toEqual([]);
});

test('mounts a polygon again when a hole’s vertex moves', () => {
  const createLawnWithHole = west =>
    createFeatures(
      createPolygon(
        getCorners(),
        getCorners({ west, south: 10, width: 10, height: 10 }),
      ),
    );
  const props = renderMap({ features: createLawnWithHole(10) });
  const firstPolygon = screen.getByTestId('map-polygon');

  screen.rerender(<NativeMap {...props} features={createLawnWithHole(20)} />);

  expect(screen.getByTestId('map-polygon') === firstPolygon).toBe(false);
});

test('gives a dashed outline the platform’s dash units', () => {
  renderMap({
    features: createFeatures(createBox(), { ...STYLE, isDashed: true }),
  });

  expect(screen.getByTestId('map-polyline').props).toMatchObject(
    Platform.select({
      ios: { lineDashPattern: [1.2, 0.8] },
      android: { lineDashPattern: [16, 12], lineCap: 'butt' },
    }),
  );
});

test('draws the aerial tiles below the shapes', () => {
  renderMap({
    layer: 'aerial',
    tileUrlTemplate: 'https://api.example.com/{z}/{x}/{y}?token=signed',
  });

  expect(screen.getByTestId('map-tiles').props).toMatchObject({
    urlTemplate: 'https://api.example.com/{z}/{x}/{y}?token=signed',
    zIndex: -1,
  });
});

test('places a saved image by its northeast corner, then its southwest', () => {
  renderMap({
    savedImage: {
      uri: 'file:///aerial.jpg',
      bounds: { west: -84, south: 39, east: -83, north: 40 },
    },
  });

  expect(screen.getByTestId('map-overlay').props.bounds).toEqual([
    [40, -83],
    [39, -84],
  ]);
});

test('reports the satellite view as unavailable when the map never loads', () => {
  jest.useFakeTimers();
  const { onSatelliteAvailabilityChange } = renderMap();

  act(() => jest.advanceTimersByTime(15_000));

  expect(onSatelliteAvailabilityChange.mock.calls).toEqual([[false]]);
});

test('reports the satellite view as available once the map loads', async () => {
  jest.useFakeTimers();
  const { onSatelliteAvailabilityChange } = renderMap();

  await fireMapEvent('mapLoaded', { nativeEvent: {} });
  act(() => jest.advanceTimersByTime(15_000));

  expect(onSatelliteAvailabilityChange.mock.calls).toEqual([[true]]);
});
