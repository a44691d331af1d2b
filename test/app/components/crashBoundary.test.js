import { screen } from '@testing-library/react-native';
import { AppText } from '../../../src/components';
import CrashBoundary from '../../../src/components/CrashBoundary';
import { pressButton } from '../../support/interactions';
import { renderWithProviders } from './renderWithProviders';

test('mounts the app again after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let client = null;
  const ClientName = () => <AppText>{client.name}</AppText>;
  await renderWithProviders(
    <CrashBoundary>
      <ClientName />
    </CrashBoundary>,
  );
  client = { name: 'Oak Ridge HOA' };

  await pressButton('Reopen Yardmark');

  expect(screen.getByText('Oak Ridge HOA')).toBeOnTheScreen();
});
