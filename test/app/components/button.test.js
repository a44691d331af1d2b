import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from '../../../src/components';
import { ApiError } from '../../../src/services/ApiError';
import { pressButton } from '../../support/interactions';
import { renderWithProviders } from './renderWithProviders';

test('ignores a second press while its action is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderWithProviders(<Button label="Send" onPress={onPress} />);

  await act(async () => {
    fireEvent.press(screen.getByText('Send'));
    fireEvent.press(screen.getByText('Send'));
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('offers Retry after its action times out', async () => {
  const onPress = jest
    .fn()
    .mockRejectedValueOnce(new ApiError({ kind: 'timeout' }));
  await renderWithProviders(<Button label="Send" onPress={onPress} />);
  await pressButton('Send');

  await pressButton('Retry');

  expect(onPress).toHaveBeenCalledTimes(2);
});
