import NetInfo from '@react-native-community/netinfo';
import { network } from '../../../src/platform/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('reports the state %j as %s', (state, expected) => {
  const listener = jest.fn();
  network.subscribeToConnection(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('returns the unsubscribe function', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);

  expect(network.subscribeToConnection(jest.fn())).toBe(removeListener);
});
