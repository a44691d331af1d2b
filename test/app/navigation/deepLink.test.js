import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getOpenRoutes, renderApp } from '../../support/renderApp';

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue('yardmark://card-payments');
});

test('opens Card payments above the tabs', async () => {
  await renderApp();

  expect(getOpenRoutes().map(route => route.name)).toEqual([
    'Home',
    'CardPayments',
  ]);
});

test('opens sign-in for a signed-out user', async () => {
  await renderApp({ isSignedIn: false });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
