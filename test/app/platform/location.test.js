import Geolocation from '@react-native-community/geolocation';
import { location } from '../../../src/platform/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const TIMEOUT = 3;

const mockPosition = coords =>
  Geolocation.getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({ coords }),
  );

const mockPositionError = code =>
  Geolocation.getCurrentPosition.mockImplementationOnce((onSuccess, onError) =>
    onError({ code }),
  );

beforeEach(() => Geolocation.getCurrentPosition.mockReset());

test('returns the position', async () => {
  mockPosition({ latitude: 39.1, longitude: -84.5 });

  expect(await location.getCurrentPosition()).toEqual({
    status: 'granted',
    lat: 39.1,
    lng: -84.5,
  });
});

test('reports a denial without asking again', async () => {
  mockPositionError(PERMISSION_DENIED);

  expect(await location.getCurrentPosition()).toEqual({ status: 'denied' });
  expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
});

test('falls back to low accuracy when GPS is unavailable', async () => {
  mockPositionError(POSITION_UNAVAILABLE);
  mockPosition({ latitude: 39, longitude: -84 });

  const result = await location.getCurrentPosition();

  const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
  expect(options.enableHighAccuracy).toBe(false);
  expect(result).toEqual({ status: 'granted', lat: 39, lng: -84 });
});

test('reports unavailable when both requests time out', async () => {
  mockPositionError(TIMEOUT);
  mockPositionError(TIMEOUT);

  expect(await location.getCurrentPosition()).toEqual({
    status: 'unavailable',
  });
});
