import { range } from 'es-toolkit';
import { globals } from 'geotiff';

const { BlackIsZero, RGB } = globals.photometricInterpretations;
const { Unspecified } = globals.ExtraSamplesValues;
const MASK_SUBFILE_TYPE = 4;

/** Returns the 1-bit image in which a JPEG file marks its missing pixels, or null. */
export const findMaskImage = async file => {
  const images = await Promise.all(
    range(await file.getImageCount()).map(index => file.getImage(index)),
  );
  return (
    images.find(
      image =>
        image.getFileDirectory().getValue('NewSubfileType') ===
        MASK_SUBFILE_TYPE,
    ) ?? null
  );
};

const findAlphaBand = image => {
  const extraSamples = [
    ...(image.getFileDirectory().getValue('ExtraSamples') ?? []),
  ];
  const index = extraSamples.findLastIndex(type => type !== Unspecified);
  return index === -1
    ? null
    : image.getSamplesPerPixel() - extraSamples.length + index;
};

/** Returns interleaved red, green, blue and, if the file has it, alpha. */
const readSamples = async (image, window) => {
  const colorModel = image
    .getFileDirectory()
    .getValue('PhotometricInterpretation');
  // Files with a near-infrared band are often tagged as grayscale.
  const hasRgbBands =
    image.getSamplesPerPixel() >= 3 && [RGB, BlackIsZero].includes(colorModel);
  if (!hasRgbBands) {
    const samples = await image.readRGB({ window, interleave: true });
    return { samples, bandCount: 3, maximum: 255 };
  }
  const alphaBand = findAlphaBand(image);
  const bands = alphaBand === null ? [0, 1, 2] : [0, 1, 2, alphaBand];
  return {
    samples: await image.readRasters({
      window,
      samples: bands,
      interleave: true,
    }),
    bandCount: bands.length,
    maximum: 2 ** image.getBitsPerSample() - 1,
  };
};

/**
 * Returns a rectangle of a GeoTIFF as 8-bit RGBA with alpha 0 or 255. NAIP tags
 * its near-infrared band as alpha, so every alpha above 0 counts as opaque.
 */
export const decodeWindow = async (
  { image, maskImage },
  { left, top, width, height },
) => {
  const window = [left, top, left + width, top + height];
  const { samples, bandCount, maximum } = await readSamples(image, window);
  const mask = await maskImage?.readRasters({ window, interleave: true });
  const noDataValue = image.getGDALNoData();
  const isMissing = offset =>
    (bandCount === 4 && samples[offset + 3] === 0) ||
    (samples[offset] === noDataValue &&
      samples[offset + 1] === noDataValue &&
      samples[offset + 2] === noDataValue);

  const pixels = new Uint8ClampedArray(width * height * 4);
  for (let index = 0; index < width * height; index += 1) {
    if (mask?.[index] !== 0 && !isMissing(index * bandCount)) {
      for (let band = 0; band < 3; band += 1) {
        pixels[index * 4 + band] =
          (samples[index * bandCount + band] * 255) / maximum;
      }
      pixels[index * 4 + 3] = 255;
    }
  }
  return pixels;
};
