import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../support/interactions';
import { launchApp, renderApp } from '../../support/renderApp';

/** Restarts the app, and returns the function that ends its read of the properties. */
const restartWithSlowRead = async () => {
  const { platform, account } = await renderApp({
    seed: server =>
      server.seedRecord('properties', {
        clientId: server.seedRecord('clients', { name: 'Oak Ridge HOA' }).id,
        address: '9 Quarry Rd',
      }),
  });
  await screen.findByText('9 Quarry Rd');
  screen.unmount();

  const database = platform.openStorage(`properties-${account.user.id}`);
  const keys = await database.getAllKeys();
  let resolveKeys;
  jest.spyOn(database, 'getAllKeys').mockReturnValueOnce(
    new Promise(resolve => {
      resolveKeys = resolve;
    }),
  );
  await launchApp(platform);
  return () => resolveKeys(keys);
};

test('a client whose properties are not read yet is not said to have none', async () => {
  await restartWithSlowRead();

  expect(screen.getByText('Oak Ridge HOA')).toBeOnTheScreen();
  expect(screen.queryByText('No property yet')).toBeNull();
});

test('an early search for an address waits for the properties', async () => {
  const finishRead = await restartWithSlowRead();

  fireEvent.changeText(screen.getByRole('searchbox'), 'quarry');
  await screen.findByRole('progressbar', { name: 'Loading' });
  finishRead();

  expect(await screen.findByText('9 Quarry Rd')).toBeOnTheScreen();
});

test('a tab that is opened early appears once the records are read', async () => {
  const finishRead = await restartWithSlowRead();

  await pressButton('Jobs');
  expect(screen.queryByText('Quote your first job')).toBeNull();
  finishRead();

  expect(await screen.findByText('Quote your first job')).toBeOnTheScreen();
});
