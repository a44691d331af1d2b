import { act, screen, waitFor } from '@testing-library/react-native';
import NativeMap from '../../../src/platform/map/NativeMap';
import { expectServerRecords } from '../../support/expectServerRecords';
import {
  fillField,
  pressButton,
  pressControl,
  setConnected,
} from '../../support/interactions';
import { createBox } from '../../support/measureGeometry';
import { animateCamera } from '../../support/reactNativeMapsMock';
import { getOpenRoutes, launchApp, navigateTo } from '../../support/renderApp';
import { fireMapEvent, getMapView, queryMapElements } from './mapEvents';
import { LAWN, openMeasure } from './openMeasure';

const UNLOCATED_PROPERTY = { address: '88 Birch', lat: null, lng: null };
const NO_COVERAGE = {
  'GET /imagery/coverage': { status: 200, body: { imageryMetadata: null } },
};
const IMAGERY_NOTICE = 'Imagery is unavailable. Showing the map view.';

const getLastCameraCenter = () => animateCamera.mock.lastCall[0].center;

const panTo = async center => {
  await fireMapEvent('layout', {
    nativeEvent: { layout: { width: 390, height: 550 } },
  });
  await fireMapEvent('regionChangeComplete', {
    ...center,
    latitudeDelta: 0.001,
    longitudeDelta: 0.001,
  });
};

describe('Here', () => {
  test('centers the map on the phone', async () => {
    const { platform } = await openMeasure();
    platform.location.getCurrentPosition.mockResolvedValue({
      status: 'granted',
      lat: 40.5,
      lng: -83.5,
    });

    await pressButton('Here');

    expect(getLastCameraCenter()).toEqual({ latitude: 40.5, longitude: -83.5 });
  });

  test('offers an address search when location is denied', async () => {
    const { platform } = await openMeasure();
    platform.location.getCurrentPosition.mockResolvedValue({
      status: 'denied',
    });

    await pressButton('Here');
    await fillField('Street address', '88 Birch');
    await pressButton('88 Birch Ln, Columbus, OH 43214');

    expect(getLastCameraCenter()).toEqual({
      latitude: 40.01,
      longitude: -82.995,
    });
  });
});

describe('a property’s pin', () => {
  test('is set from an address search', async () => {
    const { server } = await openMeasure({ property: UNLOCATED_PROPERTY });

    await pressButton('Search by address');
    await pressButton('88 Birch Ln, Columbus, OH 43214');

    await expectServerRecords(server, 'properties', [
      { lat: 40.01, lng: -82.995, placeId: 'place-4' },
    ]);
  });

  test('is dropped at the center of the map', async () => {
    const { server } = await openMeasure({ property: UNLOCATED_PROPERTY });
    await panTo({ latitude: 41, longitude: -84 });

    await pressButton('Drop pin here');

    await expectServerRecords(server, 'properties', [{ lat: 41, lng: -84 }]);
  });

  test('clears the lot line when it moves outside it', async () => {
    const { server } = await openMeasure({
      property: { boundary: createBox(), boundarySource: 'user' },
    });
    await pressButton('Map options');
    await pressButton('Move the property’s pin');
    await panTo({ latitude: 41, longitude: -84 });

    await pressButton('Drop pin here');

    await expectServerRecords(server, 'properties', [
      { boundary: null, boundarySource: null },
    ]);
  });
});

describe('the map', () => {
  test('shows the server’s signed aerial tiles with their source and date', async () => {
    await openMeasure();

    expect(
      await screen.findByText('Imagery: County aerial survey · 2026'),
    ).toBeOnTheScreen();
    expect(
      (await screen.findByTestId('map-tiles')).props.urlTemplate,
    ).toContain('/imagery/tiles/{z}/{x}/{y}?token=imagery-token');
  });

  test.each([
    ['Satellite', 'satellite'],
    ['Map', 'standard'],
  ])('switches to the %s layer', async (layerName, mapType) => {
    await openMeasure();
    await screen.findByTestId('map-tiles');
    await pressButton('Map options');

    await pressControl('radio', layerName);

    expect(queryMapElements('map-tiles')).toHaveLength(0);
    expect(getMapView().props.mapType).toBe(mapType);
  });

  test('falls back to the map view with a notice when there is no imagery', async () => {
    await openMeasure({ routeOverrides: NO_COVERAGE });

    await act(async () =>
      screen
        .UNSAFE_getByType(NativeMap)
        .props.onSatelliteAvailabilityChange(false),
    );

    expect(await screen.findByText(IMAGERY_NOTICE)).toBeOnTheScreen();
    expect(getMapView().props.mapType).toBe('standard');
  });

  test('shows the notice offline when no aerial image is saved', async () => {
    const { platform } = await openMeasure({ routeOverrides: NO_COVERAGE });

    await setConnected(platform, false);

    expect(await screen.findByText(IMAGERY_NOTICE)).toBeOnTheScreen();
  });

  test('shows the saved aerial image after a restart without a connection', async () => {
    const { platform, seeded } = await openMeasure();
    await waitFor(() =>
      expect(platform.imageCache.getImageUri).toHaveBeenCalled(),
    );
    screen.unmount();
    platform.network.setConnected(false);

    await launchApp(platform);
    await navigateTo('Measure', seeded);

    expect((await screen.findByTestId('map-overlay')).props.image.uri).toMatch(
      /^file:/,
    );
  });

  test('deletes the saved aerial image on sign-out', async () => {
    const { imageCache } = (await openMeasure()).platform;
    await waitFor(() => expect(imageCache.getImageUri).toHaveBeenCalled());
    await navigateTo('Settings');

    await pressButton('Sign out');
    await pressButton('Sign out');

    await waitFor(() =>
      expect(imageCache.deleteImage).toHaveBeenCalledTimes(1),
    );
  });
});

test('can be left while the shapes are being read', async () => {
  const { platform, account, seeded } = await openMeasure({ shapes: [LAWN] });
  screen.unmount();
  await launchApp(platform);
  jest
    .spyOn(platform.openStorage(`measurements-${account.user.id}`), 'getMany')
    .mockReturnValue(new Promise(() => {}));
  await navigateTo('Measure', seeded);
  await screen.findByRole('progressbar', { name: 'Loading' });

  await pressButton('Back');

  expect(getOpenRoutes().at(-1).name).toBe('Home');
});

test('explains a property that no longer exists', async () => {
  await openMeasure();

  await navigateTo('Measure', { propertyId: 'deleted' });

  expect(await screen.findByText('Property not found')).toBeOnTheScreen();
});
