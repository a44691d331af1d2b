import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { round } from 'es-toolkit';
import proj4 from 'proj4';
import { normalizeGeometry } from '../../domain/shapeValidation.js';
import { encodeGeoTiff } from '../encodeGeoTiff.js';
import { buildLotShapes } from './plan/buildLotShapes.js';
import { renderNeighborhood } from './renderNeighborhood.js';

export const FILE_NAMES = {
  imagery: 'imagery.tif',
  addresses: 'addresses.csv',
  parcels: 'parcels.geojson',
  lots: 'lots.json',
};

const SEED = 7;
const CENTER = [-83, 40];
const LOCALITY = { city: 'Dublin', region: 'OH', postcode: '43017' };
const UTM_EPSG_CODE = 32617;
const utm = proj4(`EPSG:${UTM_EPSG_CODE}`);
const [CENTER_EASTING, CENTER_NORTHING] = utm.forward(CENTER);

const convertToPosition = ([x, y]) =>
  utm
    .inverse([CENTER_EASTING + x, CENTER_NORTHING - y])
    .map(value => round(value, 8));

const convertPolygon = rings =>
  normalizeGeometry({
    type: 'Polygon',
    coordinates: rings.map(ring => ring.map(convertToPosition)),
  });

const describeLot = lot => {
  const [lng, lat] = convertToPosition(lot.pin);
  const { houseNumber, street } = lot;
  return {
    houseNumber,
    street,
    lng,
    lat,
    // One side of one street has no parcels, so that its lot lines are estimated.
    hasParcel: street !== 'Maple St' || houseNumber % 2 === 1,
    boundary: convertPolygon([lot.boundary]),
    shapes: buildLotShapes(lot, convertPolygon),
  };
};

const encodeImagery = ({ pixels, size, metersPerPixel }) => {
  const halfExtent = (size * metersPerPixel) / 2;
  return encodeGeoTiff(
    { pixels, width: size, height: size },
    {
      GTModelTypeGeoKey: 1,
      ProjectedCSTypeGeoKey: UTM_EPSG_CODE,
      ModelPixelScale: [metersPerPixel, metersPerPixel, 0],
      ModelTiepoint: [
        0,
        0,
        0,
        CENTER_EASTING - halfExtent,
        CENTER_NORTHING + halfExtent,
        0,
      ],
    },
  );
};

const formatAddresses = lots =>
  stringify(
    lots.map(({ lng, lat, houseNumber, street }) => ({
      lon: lng,
      lat,
      number: houseNumber,
      street,
      ...LOCALITY,
    })),
    { header: true },
  );

const formatParcels = lots =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: lots
      .filter(lot => lot.hasParcel)
      .map(lot => ({
        type: 'Feature',
        properties: {},
        geometry: lot.boundary,
      })),
  });

const formatLots = lots =>
  JSON.stringify(
    lots.map(({ houseNumber, street, ...lot }) => ({
      ...lot,
      address: `${houseNumber} ${street} ${LOCALITY.postcode}`,
    })),
  );

/** Writes the neighborhood in the formats that an operator would import. */
export const writeNeighborhoodFiles = async directory => {
  const rendering = await renderNeighborhood(SEED);
  const lots = rendering.lots.map(describeLot);
  const saveFile = (fileName, content) =>
    writeFile(path.join(directory, fileName), content);
  await saveFile(FILE_NAMES.imagery, encodeImagery(rendering));
  await saveFile(FILE_NAMES.addresses, formatAddresses(lots));
  await saveFile(FILE_NAMES.parcels, formatParcels(lots));
  await saveFile(FILE_NAMES.lots, formatLots(lots));
};
