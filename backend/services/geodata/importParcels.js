import {
  findGeometryError,
  normalizeGeometry,
} from '../../domain/shapeValidation.js';
import { insertParcels } from '../../models/parcels.js';
import { importEntries } from './importEntries.js';
import { openTextFile } from './openTextFile.js';
import { isValidPosition } from './positions.js';
import { readFeatures } from './readFeatures.js';

const BATCH_SIZE = 1_000;

const isListOf = (value, isValidItem) =>
  Array.isArray(value) && value.length > 0 && value.every(isValidItem);

const isRing = ring =>
  isListOf(ring, position =>
    isValidPosition({ lng: position?.[0], lat: position?.[1] }),
  );

/** Each part of a MultiPolygon becomes a parcel, since a lot line is one Polygon. */
const readPolygons = geometry => {
  if (!['Polygon', 'MultiPolygon'].includes(geometry?.type)) {
    return { skipReason: 'the geometry is not a Polygon or MultiPolygon' };
  }
  const parts =
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  if (!isListOf(parts, rings => isListOf(rings, isRing))) {
    return {
      skipReason: 'the coordinates are not longitude and latitude (EPSG:4326)',
    };
  }
  const polygons = parts.map(coordinates =>
    normalizeGeometry({ type: 'Polygon', coordinates }),
  );
  const values = polygons.filter(polygon => !findGeometryError(polygon));
  return values.length > 0
    ? { values }
    : { skipReason: findGeometryError(polygons[0]) };
};

async function* readParcelFile(filePath) {
  for await (const { position, feature } of readFeatures(
    await openTextFile(filePath),
  )) {
    yield { position, ...readPolygons(feature?.geometry) };
  }
}

/** Adds the parcels of a GeoJSON file whose outlines are not yet stored. */
export const importParcels = (database, filePath, onProgress) =>
  importEntries(readParcelFile(filePath), {
    batchSize: BATCH_SIZE,
    insertBatch: polygons => insertParcels(database, polygons),
    onProgress,
  });
