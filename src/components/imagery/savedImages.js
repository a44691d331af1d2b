import isEqual from 'fast-deep-equal';

const INDEX_STORAGE_KEY = 'savedAerialImages';
const MAX_TOTAL_BYTES = 60 * 1024 * 1024;
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * An entry of the index, which lists the most recently used image first.
 *
 * @typedef {object} SavedImage
 * @property {string} name Identifies what the image is for; a name has one image.
 * @property {string} key Unique per download, because image views cache by URI.
 * @property {{ west: number, south: number, east: number, north: number }} bounds
 * @property {number} byteCount
 * @property {number} savedAt Epoch milliseconds.
 */

let lastIndexUpdate = Promise.resolve();

const readIndex = async storage =>
  JSON.parse(await storage.getItem(INDEX_STORAGE_KEY)) ?? [];

const takeWithinSizeLimit = entries => {
  let totalBytes = 0;
  return entries.filter(entry => {
    totalBytes += entry.byteCount;
    return totalBytes <= MAX_TOTAL_BYTES;
  });
};

/** Runs updates one at a time, and deletes the files of the entries that an update drops. */
const updateIndex = ({ storage, imageCache }, getNextEntries) => {
  const runUpdate = async () => {
    const entries = await readIndex(storage);
    const nextEntries = takeWithinSizeLimit(getNextEntries(entries));
    const droppedEntries = entries.filter(
      entry => !nextEntries.includes(entry),
    );
    await Promise.all(
      droppedEntries.map(({ key }) => imageCache.deleteImage(key)),
    );
    await storage.setItem(INDEX_STORAGE_KEY, JSON.stringify(nextEntries));
    return nextEntries;
  };
  lastIndexUpdate = lastIndexUpdate.then(runUpdate, runUpdate);
  return lastIndexUpdate;
};

/** Returns the SavedImage with its `uri`, or null, and marks it as recently used. */
export const openSavedImage = async (platform, name) => {
  const [entry] = await updateIndex(platform, entries => [
    ...entries.filter(other => other.name === name),
    ...entries.filter(other => other.name !== name),
  ]);
  const uri =
    entry?.name === name && (await platform.imageCache.getImageUri(entry.key));
  return uri ? { ...entry, uri } : null;
};

/** Downloads `url` in place of the image called `name`, and evicts the least recently used. */
export const downloadImage = async (platform, { name, url, bounds }) => {
  const key = platform.createId();
  const { byteCount } = await platform.imageCache.saveImage(key, url);
  await updateIndex(platform, entries => [
    { name, key, bounds, byteCount, savedAt: Date.now() },
    ...entries.filter(other => other.name !== name),
  ]);
  return openSavedImage(platform, name);
};

export const deleteSavedImages = platform => updateIndex(platform, () => []);

export const isImageCurrent = (image, bounds) =>
  image !== null &&
  isEqual(image.bounds, bounds) &&
  Date.now() - image.savedAt < MAX_AGE_MS;
