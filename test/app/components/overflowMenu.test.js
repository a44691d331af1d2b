import { screen } from '@testing-library/react-native';
import { OverflowMenu } from '../../../src/components';
import { ApiError } from '../../../src/services/ApiError';
import { pressButton } from '../../support/interactions';
import { renderWithProviders } from './renderWithProviders';

const selectAction = async onPress => {
  await renderWithProviders(
    <OverflowMenu
      actions={[{ label: 'Download PDF', icon: 'download', onPress }]}
    />,
  );
  await pressButton('More actions');
  await pressButton('Download PDF');
};

test('is busy while an action is pending', async () => {
  await selectAction(() => new Promise(() => {}));

  expect(screen.getByRole('button', { name: 'More actions' })).toBeBusy();
});

test('shows the message of a failed action', async () => {
  await selectAction(async () => {
    throw new ApiError({ kind: 'refused', message: 'This was deleted.' });
  });

  expect(screen.getByText('This was deleted.')).toBeOnTheScreen();
});
