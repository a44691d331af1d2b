import Clipboard from '@react-native-clipboard/clipboard';
import { clipboard } from '../../../src/platform/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));

test('copies the text', async () => {
  await clipboard.copyText('https://api.invalid/i/token');

  expect(Clipboard.setString).toHaveBeenCalledWith(
    'https://api.invalid/i/token',
  );
});
