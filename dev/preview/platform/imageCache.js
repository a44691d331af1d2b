import * as keyValue from 'idb-keyval';

const DOWNLOAD_TIMEOUT_MS = 15000;

const store = keyValue.createStore('yardmark-images', 'images');

// Unlike an object URL, a data URL stays valid after a reload.
const readAsDataUrl = blob =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

/** @type {import('../../../src/platform/PlatformContext').ImageCache} */
export const imageCache = {
  getImageUri: async key => (await keyValue.get(key, store)) ?? null,
  deleteImage: key => keyValue.del(key, store),

  async saveImage(key, url) {
    const response = await fetch(url, {
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    if (response.status !== 200) {
      throw new Error(
        `Download of image ${key} returned status ${response.status}`,
      );
    }
    const blob = await response.blob();
    await keyValue.set(key, await readAsDataUrl(blob), store);
    return { byteCount: blob.size };
  },
};
