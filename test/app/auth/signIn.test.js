import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  setConnected,
} from '../../support/interactions';
import { navigateTo, renderApp } from '../../support/renderApp';

const submitSignIn = async password => {
  await fillField('Email', ' Owner@Example.com ');
  await fillField('Password', password);
  await pressButton('Sign in');
};

test('opens the client list after signing in', async () => {
  const { account } = await renderApp({ isSignedIn: false });

  await submitSignIn(account.password);

  expect(await screen.findByText('Add your first client')).toBeOnTheScreen();
});

test('names a missing password under its field', async () => {
  await renderApp({ isSignedIn: false });

  await submitSignIn('');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your password.');
});

test('shows the refusal of a wrong password without Retry', async () => {
  await renderApp({ isSignedIn: false });

  await submitSignIn('wrong-password');

  expect(
    await screen.findByText('That email and password do not match.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

test('retries with the typed input after a server error', async () => {
  const { server, account } = await renderApp({ isSignedIn: false });
  server.overrideRoute('POST /auth/sign-in', { status: 500, times: 1 });
  await submitSignIn(account.password);

  await pressButton('Retry');

  expect(await screen.findByText('Add your first client')).toBeOnTheScreen();
});

test('reveals the password on request', async () => {
  await renderApp({ isSignedIn: false });

  await pressButton('Show characters');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('explains a sign-out caused by an expired session', async () => {
  const { server } = await renderApp();
  server.expireSessions();

  await navigateTo('Team');

  expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
});

test('closes an open confirmation when the session expires', async () => {
  const { server, platform } = await renderApp({ route: 'Settings' });
  await setConnected(platform, false);
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  server.expireSessions();

  await setConnected(platform, true);

  await screen.findByText(/^You were signed out/);
  await waitFor(() =>
    expect(screen.queryAllByText('Sign out?').length).toBe(0),
  );
});

test('requests a password reset for the email typed at sign-in', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  await fillField('Email', 'owner@example.com');
  await pressButton('Forgot password?');

  await pressButton('Send reset link');

  await screen.findByText('Check your email');
  expect(server.requests.at(-1)).toMatchObject({
    path: '/auth/password-resets',
    body: { email: 'owner@example.com' },
  });
});
