import { globals } from 'geotiff';

const { BlackIsZero, RGB } = globals.photometricInterpretations;
const { Unspecified } = globals.ExtraSamplesValues;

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
 * @param {import('geotiff').GeoTIFFImage} image
 */
export const decodeWindow = async (image, { left, top, width, height }) => {
  const { samples, bandCount, maximum } = await readSamples(image, [
    left,
    top,
    left + width,
    top + height,
  ]);
  const noDataValue = image.getGDALNoData();
  const isMissing = offset =>
    (bandCount === 4 && samples[offset + 3] === 0) ||
    (samples[offset] === noDataValue &&
      samples[offset + 1] === noDataValue &&
      samples[offset + 2] === noDataValue);

  const pixels = new Uint8ClampedArray(width * height * 4);
  let opaqueCount = 0;
  for (let index = 0; index < width * height; index += 1) {
    if (!isMissing(index * bandCount)) {
      for (let band = 0; band < 3; band += 1) {
        pixels[index * 4 + band] =
          (samples[index * bandCount + band] * 255) / maximum;
      }
      pixels[index * 4 + 3] = 255;
      opaqueCount += 1;
    }
  }
  return {
    pixels,
    isEmpty: opaqueCount === 0,
    isOpaque: opaqueCount === width * height,
  };
};
