import sharp from 'sharp';
import { LIMITS } from '../domain/limits.js';
import { ValidationError } from '../domain/ValidationError.js';
import { insertMedia } from '../models/media.js';
import { createBoundedQueue } from '../utils/createBoundedQueue.js';
import { hashText } from '../utils/tokens.js';

const ACCEPTED_FORMATS = ['png', 'jpeg', 'webp', 'gif'];
const MAXIMUM_SIDE_PIXELS = 1_600;

// An interlaced 16-bit PNG at the pixel limit takes 400 MB to decode.
const runInQueue = createBoundedQueue({ concurrency: 1, maximumWaiting: 16 });

const rejectUnreadableImage = () => {
  throw new ValidationError(
    'file',
    'That image cannot be read. Choose a PNG, JPEG or WebP file.',
  );
};

const assertAcceptedImage = async bytes => {
  const { format, width, height } = await sharp(bytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(rejectUnreadableImage);
  if (!ACCEPTED_FORMATS.includes(format)) {
    rejectUnreadableImage();
  }
  if (width * height > LIMITS.imagePixels) {
    throw new ValidationError(
      'file',
      `That image is larger than the limit of ${LIMITS.imagePixels / 1e6} megapixels.`,
    );
  }
};

/** Returns a PNG or JPEG, which every mail client shows, with no metadata. */
const reencodeImage = async bytes => {
  const { data: pixels, info } = await sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize(MAXIMUM_SIDE_PIXELS, MAXIMUM_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUnreadableImage);
  const { width, height, channels } = info;
  const image = sharp(pixels, { raw: { width, height, channels } });
  const { isOpaque } = await image.stats();
  const encoder = isOpaque
    ? image.jpeg({ quality: 86, chromaSubsampling: '4:4:4' })
    : image.png();
  return {
    extension: isOpaque ? 'jpg' : 'png',
    bytes: await encoder.toBuffer(),
  };
};

/** Returns the stored image's URL. Uploading it again gives the same URL. */
export const storeImage = async ({ config, mediaStore }, scope, upload) => {
  if (!upload?.length) {
    throw new ValidationError('file', 'Choose an image.');
  }
  await assertAcceptedImage(upload);
  const { extension, bytes } = await runInQueue(() => reencodeImage(upload));
  // The secret makes the name unguessable even for a known image.
  const name = hashText(
    [config.signingSecret, scope.company.id, hashText(bytes)].join(' '),
  );
  const url = await mediaStore.saveFile(`${name}.${extension}`, bytes);
  await insertMedia(scope, url);
  return url;
};

export const deleteMediaFiles = async ({ mediaStore }, { urls }) => {
  for (const url of urls) {
    await mediaStore.deleteFile(url);
  }
};
