import { imageCache } from '../../../src/platform/imageCache';
import {
  fileContents,
  mockDownloadFailure,
  mockDownloadResponse,
  readFile,
} from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-get-random-values', () => ({}));

const IMAGE_URL = 'https://api.invalid/imagery/1';

const saveImage = (key, body) => {
  mockDownloadResponse({ body });
  return imageCache.saveImage(key, IMAGE_URL);
};

const readImage = async key =>
  readFile(await imageCache.getImageUri(key), 'utf8');

beforeEach(() => fileContents.clear());

test('reports the size of a saved image', async () => {
  expect(await saveImage('aerial', '12345')).toEqual({ byteCount: 5 });
});

test('stores an image in the documents directory', async () => {
  await saveImage('aerial', 'image');

  expect(await imageCache.getImageUri('aerial')).toBe(
    'file:///documents/images/aerial.jpg',
  );
});

test('returns null for an unknown key', async () => {
  expect(await imageCache.getImageUri('aerial')).toBeNull();
});

test('replaces the image of an existing key', async () => {
  await saveImage('aerial', 'first');

  await saveImage('aerial', 'second');

  expect(await readImage('aerial')).toBe('second');
});

test('distinguishes keys that differ only in punctuation', async () => {
  await saveImage('user/1', 'first');
  await saveImage('user:1', 'second');

  expect(await readImage('user/1')).toBe('first');
});

test('rejects an error status', async () => {
  mockDownloadResponse({ statusCode: 404 });

  await expect(imageCache.saveImage('aerial', IMAGE_URL)).rejects.toThrow(
    'Download of image aerial returned status 404',
  );
});

test('keeps only the previous image after a failed download', async () => {
  await saveImage('aerial', 'first');
  mockDownloadFailure(new Error('timeout'));

  await expect(imageCache.saveImage('aerial', IMAGE_URL)).rejects.toThrow(
    'timeout',
  );

  expect([...fileContents.values()].map(String)).toEqual(['first']);
});

test('deletes an image', async () => {
  await saveImage('aerial', 'image');

  await imageCache.deleteImage('aerial');

  expect(await imageCache.getImageUri('aerial')).toBeNull();
});

test('ignores the deletion of an unknown key', async () => {
  await expect(imageCache.deleteImage('aerial')).resolves.toBeUndefined();
});
