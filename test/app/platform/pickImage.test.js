import { launchImageLibrary } from 'react-native-image-picker';
import { pickImage } from '../../../src/platform/pickImage';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

test('returns the picked image', async () => {
  launchImageLibrary.mockResolvedValueOnce({
    assets: [
      { uri: 'file:///logo.png', fileName: 'logo.png', type: 'image/png' },
    ],
  });

  expect(await pickImage()).toEqual({
    uri: 'file:///logo.png',
    name: 'logo.png',
    type: 'image/png',
  });
});

test('corrects the JPEG type that iOS reports', async () => {
  launchImageLibrary.mockResolvedValueOnce({
    assets: [
      { uri: 'file:///logo.jpg', fileName: 'logo.jpg', type: 'image/jpg' },
    ],
  });

  expect((await pickImage()).type).toBe('image/jpeg');
});

test('requests a quality that makes iOS re-encode HEIC', async () => {
  launchImageLibrary.mockResolvedValueOnce({ didCancel: true });

  await pickImage();

  expect(launchImageLibrary.mock.lastCall[0].quality).toBeLessThan(1);
});

test('returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValueOnce({ didCancel: true });

  expect(await pickImage()).toBeNull();
});

test('rejects with the permission code when access is denied', async () => {
  launchImageLibrary.mockResolvedValueOnce({ errorCode: 'permission' });

  await expect(pickImage()).rejects.toMatchObject({ code: 'permission' });
});

test('rejects with the message of a picker failure', async () => {
  launchImageLibrary.mockResolvedValueOnce({
    errorCode: 'others',
    errorMessage: 'Activity error',
  });

  await expect(pickImage()).rejects.toThrow(
    'Image picker failed: Activity error',
  );
});
