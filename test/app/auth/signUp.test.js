import { screen } from '@testing-library/react-native';
import axios from 'axios';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../support/interactions';
import { navigateTo, renderApp } from '../../support/renderApp';

const fillNewAccount = async (email = 'sam@example.com') => {
  await fillField('Your name', 'Sam Okafor');
  await fillField('Email', email);
  await fillField('Password', 'a-long-password');
};

const submitSignUp = async email => {
  await pressButton('Create an account');
  await fillNewAccount(email);
  await pressButton('Create account');
};

const submitInviteCode = async inviteCode => {
  await pressButton('Join your team with an invite code');
  await fillField('Invite code', inviteCode);
  await fillNewAccount();
  await pressButton('Join team');
};

const createInviteCode = async ({ server, account }) => {
  const headers = { Authorization: `Bearer ${account.token}` };
  const response = await axios.post(`${server.url}/invites`, {}, { headers });
  return response.data.inviteCode;
};

test('creates a company with the entered name, currency and tax rate', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  await submitSignUp();
  await fillField('Company name', 'Okafor Gardens');
  await selectOption('Currency', 'CAD · Canadian dollar');
  await fillField('Tax rate', '7,25');

  await pressButton('Create company');

  await screen.findByText('Add your first client');
  expect(server.getCompany()).toMatchObject({
    name: 'Okafor Gardens',
    currency: 'CAD',
    taxRatePct: 7.25,
  });
});

test('requires a company name', async () => {
  await renderApp({ isSignedIn: false });
  await submitSignUp();

  await pressButton('Create company');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter your company name.',
  );
});

test('shows a 422 from the server once, under its field', async () => {
  await renderApp({ isSignedIn: false });

  await submitSignUp('owner@example.com');

  expect(
    await screen.findAllByText('That email already has an account.'),
  ).toHaveLength(1);
});

test('signs up and joins a company in one step with an invite code', async () => {
  const inviteCode = await createInviteCode(
    await renderApp({ isSignedIn: false }),
  );

  await submitInviteCode(inviteCode);

  await screen.findByText('Add your first client');
  await navigateTo('Settings');
  expect(screen.getByText('Estimator · USD')).toBeOnTheScreen();
});

test('asks only for the code again after a mistyped invite code', async () => {
  const inviteCode = await createInviteCode(
    await renderApp({ isSignedIn: false }),
  );
  await submitInviteCode('MISTYPED');
  await screen.findByText('That code is not valid. Ask for a new one.');

  await fillField('Invite code', inviteCode);
  await pressButton('Join team');

  expect(await screen.findByText('Add your first client')).toBeOnTheScreen();
});

test('leads to company setup when the user gives up on an invite code', async () => {
  await renderApp({ isSignedIn: false });
  await submitInviteCode('MISTYPED');
  await screen.findByText('That code is not valid. Ask for a new one.');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('Set up your company')).toBeOnTheScreen();
});
