import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import AndroidKeyboardSafeView from '../../../src/components/screen/KeyboardSafeView.android';
import { renderApp } from '../../support/renderApp';

const PORTRAIT_WINDOW = Dimensions.get('window');

const showKeyboard = screenY =>
  act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY } }),
  );

afterEach(() =>
  act(async () => {
    DeviceEventEmitter.emit('keyboardDidHide', {});
    Dimensions.set({ window: PORTRAIT_WINDOW });
  }),
);

test('on Android a view clears a keyboard that was open before it mounted', async () => {
  await showKeyboard(500);
  render(<AndroidKeyboardSafeView testID="view" />);

  fireEvent(screen.getByTestId('view'), 'layout', {
    nativeEvent: { layout: { height: 800 } },
  });

  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 300 });
});

test('in landscape the keyboard hides the screen header', async () => {
  Dimensions.set({ window: { ...PORTRAIT_WINDOW, width: 844, height: 390 } });
  await renderApp({ route: 'ClientForm' });
  await screen.findByText('New client');

  await showKeyboard(180);

  expect(screen.queryAllByText('New client').length).toBe(0);
});
