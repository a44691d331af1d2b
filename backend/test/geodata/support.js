import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { encodeGeoTiff } from '../../dev/encodeGeoTiff.js';
import { importGeoTiff } from '../../imagery/sources/geotiff/importGeoTiff.js';
import { importAddresses } from '../../services/geodata/importAddresses.js';

export const COLORS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

/** Writes into the server's temporary directory and returns the path. */
export const writeTestFile = async (server, extension, content) => {
  const filePath = path.join(
    server.dependencies.config.mediaDirectory,
    `${randomUUID()}.${extension}`,
  );
  await writeFile(filePath, content);
  return filePath;
};

export const importAddressFile = async (server, extension, content) =>
  importAddresses(
    server.dependencies.database,
    await writeTestFile(server, extension, content),
  );

export const importAddressRows = (server, rows) =>
  importAddressFile(
    server,
    'csv',
    ['LON,LAT,NUMBER,STREET,CITY,REGION,POSTCODE', ...rows].join('\n'),
  );

/** `getSamples(x, y)` returns the bands of one pixel. */
export const createRaster = ({ width = 64, height = width }, getSamples) => ({
  width,
  height,
  pixels: Uint8Array.from(
    Array.from({ length: width * height }, (value, index) =>
      getSamples(index % width, Math.floor(index / width)),
    ).flat(),
  ),
});

/** Returns the tags of an EPSG:4326 file whose northwest corner is `[lng, lat]`. */
export const createGeographicTags = ([lng, lat], degreesPerPixel = 1e-5) => ({
  GTModelTypeGeoKey: 2,
  GeographicTypeGeoKey: 4326,
  ModelPixelScale: [degreesPerPixel, degreesPerPixel, 0],
  ModelTiepoint: [0, 0, 0, lng, lat, 0],
});

export const importRaster = async (server, raster, tags, attribution = {}) => {
  const { database, config } = server.dependencies;
  await importGeoTiff(
    { database, mediaDirectory: config.mediaDirectory },
    await writeTestFile(server, 'tif', encodeGeoTiff(raster, tags)),
    { source: 'County survey', capturedOn: '2025', ...attribution },
  );
};

export const getBoundsAround = ([lng, lat], radiusDegrees) => ({
  west: lng - radiusDegrees,
  south: lat - radiusDegrees,
  east: lng + radiusDegrees,
  north: lat + radiusDegrees,
});

/** Returns the key of COLORS that is nearest to an RGBA image's pixel. */
export const getColorName = ({ pixels, width }, [x, y]) => {
  const offset = (y * width + x) * 4;
  if (pixels[offset + 3] === 0) {
    return 'transparent';
  }
  return Object.keys(COLORS).find(name =>
    COLORS[name].every(
      (value, band) => Math.abs(value - pixels[offset + band]) < 128,
    ),
  );
};

export const listRowColors = (image, y = 0) => [
  ...new Set(
    Array.from({ length: image.width }, (value, x) =>
      getColorName(image, [x, y]),
    ),
  ),
];
