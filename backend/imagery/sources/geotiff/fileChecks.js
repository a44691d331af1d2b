const UNSIGNED_INTEGER_FORMAT = 1;
const WEBP_COMPRESSION = 50_001;

export const assertImageDecodable = image => {
  if (
    image.getSampleFormat() !== UNSIGNED_INTEGER_FORMAT ||
    image.getBitsPerSample() > 16
  ) {
    throw new Error('its samples must be 8-bit or 16-bit unsigned integers');
  }
  if (image.getFileDirectory().getValue('Compression') === WEBP_COMPRESSION) {
    throw new Error('WebP compression is not supported');
  }
};

/** The library reads zeros past the end of a file, which would import as black. */
export const assertImageComplete = async (image, fileByteCount) => {
  const directory = image.getFileDirectory();
  const tagPrefix = image.isTiled ? 'Tile' : 'Strip';
  const offsets = await directory.loadValue(`${tagPrefix}Offsets`);
  const byteCounts = await directory.loadValue(`${tagPrefix}ByteCounts`);
  const isTruncated = offsets.some(
    (offset, index) =>
      Number(offset) + Number(byteCounts[index]) > fileByteCount,
  );
  if (isTruncated) {
    throw new Error(
      `it is truncated at ${fileByteCount} bytes; download or copy it again`,
    );
  }
};
