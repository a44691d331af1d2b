import { writeArrayBuffer } from 'geotiff';

/**
 * Returns an uncompressed GeoTIFF of interleaved 8-bit samples. The library
 * takes about 2 s per megabyte of samples, so it writes only the first one.
 * @param {object} tags TIFF tags and GeoKeys by name.
 */
export const encodeGeoTiff = ({ pixels, width, height }, tags) => {
  const bandCount = pixels.length / (width * height);
  const start = writeArrayBuffer(Uint8Array.of(pixels[0]), {
    width,
    height,
    BitsPerSample: Array(bandCount).fill(8),
    SampleFormat: Array(bandCount).fill(1),
    SamplesPerPixel: bandCount,
    StripByteCounts: [pixels.length],
    ...tags,
  });
  return Buffer.concat([Buffer.from(start), pixels.subarray(1)]);
};
