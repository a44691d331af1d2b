import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const INVITE_CODE_PATTERN = /^[0-9A-F]{4}-[0-9A-F]{4}$/;

const openTeam = () =>
  renderApp({
    route: 'Team',
    seed: server => server.seedAccount({ role: 'estimator' }),
  });

const createInviteCode = async () => {
  await pressButton('Invite');
  await pressButton('Get a code');
};

test('copies a new invite code', async () => {
  const { platform } = await openTeam();
  await createInviteCode();

  await pressButton('Copy');

  expect(platform.clipboard.copyText).toHaveBeenCalledWith(
    expect.stringMatching(INVITE_CODE_PATTERN),
  );
});

test('lists an emailed invite with its role', async () => {
  await openTeam();
  await pressButton('Invite');
  await pressControl('radio', 'Owner');
  await fillField('Email (optional)', 'sam@example.com');

  await pressButton('Send invite');
  await screen.findByText(/^Emailed to sam@example.com/);
  await pressButton('Close');

  expect(
    await screen.findByRole('button', { name: 'sam@example.com' }),
  ).toHaveTextContent(/Owner · Expires/);
});

test('removes a revoked invite from the list', async () => {
  await openTeam();
  await createInviteCode();
  await screen.findByText('Open invites', { includeHiddenElements: true });

  await pressButton('Revoke invite');
  await pressButton('Revoke');

  await screen.findByText('Invite revoked');
  await waitFor(() =>
    expect(screen.queryAllByText('Open invites').length).toBe(0),
  );
});

test('makes an estimator an owner', async () => {
  await openTeam();
  await pressButton('Manage Marco Reyes');

  await pressButton('Make owner');

  expect(
    await screen.findByText('Owner · estimator@example.com'),
  ).toBeOnTheScreen();
});

test('an owner steps down when there is another owner', async () => {
  await openTeam();
  await pressButton('Manage Marco Reyes');
  await pressButton('Make owner');
  await pressButton('Manage Dana Whitfield');
  await pressButton('Step down to estimator');

  await pressButton('Step down');

  expect(
    await screen.findByText('Only an owner can change the team.'),
  ).toBeOnTheScreen();
});

test('does not offer the only owner to step down', async () => {
  await openTeam();
  await screen.findByText('Dana Whitfield (you)');

  expect(
    screen.queryByRole('button', { name: 'Manage Dana Whitfield' }),
  ).toBeNull();
});

test('removes a member after confirmation', async () => {
  await openTeam();
  await pressButton('Manage Marco Reyes');
  await pressButton('Remove from team');
  await screen.findByText('Remove Marco Reyes?');

  await pressButton('Remove from team');

  expect(await screen.findByText('1 person')).toBeOnTheScreen();
});

test('loads the team on Retry after a server error', async () => {
  await renderApp({
    route: 'Team',
    seed: server =>
      server.overrideRoute('GET /members', { status: 500, times: 1 }),
  });

  await pressButton('Retry');

  expect(await screen.findByText('Dana Whitfield (you)')).toBeOnTheScreen();
});
