import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  setConnected,
} from '../../support/interactions';
import { navigateTo, renderApp } from '../../support/renderApp';

const submitPasswordChange = async currentPassword => {
  await pressButton('Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', 'a-new-password');
  await pressButton('Save');
};

test('shows the changed name', async () => {
  await renderApp({ route: 'Account' });
  await pressButton('Change name');
  await fillField('Your name', 'Dana Okafor');

  await pressButton('Save');

  expect(await screen.findByText('Dana Okafor')).toBeOnTheScreen();
});

test('changes the password', async () => {
  const { account } = await renderApp({ route: 'Account' });

  await submitPasswordChange(account.password);

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});

test('names a wrong current password under its field', async () => {
  await renderApp({ route: 'Account' });

  await submitPasswordChange('wrong-password');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That is not your current password.',
  );
});

test('warns the only member that the company is deleted with the account', async () => {
  await renderApp({ route: 'Account' });

  await pressButton('Delete account');

  expect(
    await screen.findByText(
      /You’re its only member, so .* will be deleted too/,
    ),
  ).toBeOnTheScreen();
});

test('returns to sign-in after deleting the account', async () => {
  const { account } = await renderApp({ route: 'Account' });
  await pressButton('Delete account');
  await fillField('Password', account.password);

  await pressButton('Delete account');

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

test('returns to sign-in after a confirmed sign-out', async () => {
  await renderApp({ route: 'Settings' });
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await pressButton('Sign out');

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

test('warns about unsynced work before signing out', async () => {
  const { platform } = await renderApp({ route: 'ClientForm' });
  await setConnected(platform, false);
  await fillField('Name', 'Oak Ridge HOA');
  await pressButton('Save client');
  await navigateTo('Settings');

  await pressButton('Sign out');

  expect(
    screen.getByText(/^1 change hasn’t reached your team/),
  ).toBeOnTheScreen();
});
