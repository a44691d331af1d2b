import { randomUUID } from 'node:crypto';
import {
  deleteSavedImages,
  downloadImage,
  openSavedImage,
} from '../../../src/components/imagery/savedImages';
import { createMemoryStorage } from '../../support/createMemoryStorage';

const BOUNDS = { west: -83.001, south: 39.999, east: -82.999, north: 40.001 };
// Two images fit within the size limit.
const IMAGE_BYTES = 25 * 1024 * 1024;

const createPlatform = () => {
  const urlByKey = new Map();
  return {
    createId: randomUUID,
    storage: createMemoryStorage(),
    getStoredUrls: () => [...urlByKey.values()],
    imageCache: {
      saveImage: jest.fn(async (key, url) => {
        urlByKey.set(key, url);
        return { byteCount: IMAGE_BYTES };
      }),
      getImageUri: async key => urlByKey.get(key) ?? null,
      deleteImage: async key => urlByKey.delete(key),
    },
  };
};

const saveImage = (platform, name, url = name) =>
  downloadImage(platform, { name, url, bounds: BOUNDS });

test('opens a saved image with its bounds', async () => {
  const platform = createPlatform();
  await saveImage(platform, 'first');

  expect(await openSavedImage(platform, 'first')).toMatchObject({
    uri: 'first',
    bounds: BOUNDS,
  });
});

test('has no image under another name', async () => {
  const platform = createPlatform();
  await saveImage(platform, 'first');

  expect(await openSavedImage(platform, 'second')).toBeNull();
});

test('evicts the least recently opened image at the size limit', async () => {
  const platform = createPlatform();
  await saveImage(platform, 'first');
  await saveImage(platform, 'second');
  await openSavedImage(platform, 'first');

  await saveImage(platform, 'third');

  expect(platform.getStoredUrls()).toEqual(['first', 'third']);
});

test('keeps one file when two downloads for a name overlap', async () => {
  const platform = createPlatform();

  await Promise.all([
    saveImage(platform, 'first', 'old'),
    saveImage(platform, 'first', 'new'),
  ]);

  expect(platform.getStoredUrls()).toEqual(['new']);
});

test('keeps the previous image when a download fails', async () => {
  const platform = createPlatform();
  await saveImage(platform, 'first', 'old');
  platform.imageCache.saveImage.mockRejectedValue(new Error('timeout'));

  await expect(saveImage(platform, 'first', 'new')).rejects.toThrow('timeout');

  expect((await openSavedImage(platform, 'first')).uri).toBe('old');
});

test('deletes every image', async () => {
  const platform = createPlatform();
  await saveImage(platform, 'first');

  await deleteSavedImages(platform);

  expect(platform.getStoredUrls()).toEqual([]);
});
