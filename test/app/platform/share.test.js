import Share from 'react-native-share';
import { share } from '../../../src/platform/share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const file = {
  uri: 'file:///caches/P-0001.pdf',
  name: 'P-0001.pdf',
  type: 'application/pdf',
};

test('shares a file by its URI and type', async () => {
  await share.shareFile(file);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///caches/P-0001.pdf',
    type: 'application/pdf',
  });
});

test('shares text as the message', async () => {
  await share.shareText('Invite code 1234');

  expect(Share.open.mock.lastCall[0].message).toBe('Invite code 1234');
});

test('resolves when the user cancels', async () => {
  Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  });

  await expect(share.shareFile(file)).resolves.toBeUndefined();
});

test('rejects when the share sheet fails', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(share.shareFile(file)).rejects.toThrow('not_available');
});
