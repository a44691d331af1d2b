import { minBy } from 'es-toolkit';
import { calculatePolygonArea, getBounds } from '../domain/geometry.js';
import { isInsidePolygon } from '../domain/intersections.js';
import { hashText } from '../utils/tokens.js';
import { formatBox } from './boxes.js';

/** Stores GeoJSON Polygons and returns how many were new. */
export const insertParcels = async (database, polygons) => {
  const rows = polygons.map(geometry => ({
    geometry_hash: hashText(JSON.stringify(geometry.coordinates)),
    geometry,
    bounds: formatBox(getBounds(geometry.coordinates[0])),
  }));
  const { rowCount } = await database.raw(
    `insert into parcels
     select * from jsonb_populate_recordset(null::parcels, ?)
     on conflict do nothing`,
    [JSON.stringify(rows)],
  );
  return rowCount;
};

/** Returns the smallest parcel around a point as a GeoJSON Polygon, or null. */
export const findParcelAt = async (database, { lat, lng }) => {
  const candidates = await database('parcels')
    .whereRaw('bounds && box(point(?, ?))', [lng, lat])
    .pluck('geometry');
  const parcels = candidates.filter(({ coordinates }) =>
    isInsidePolygon([lng, lat], coordinates),
  );
  return (
    minBy(parcels, ({ coordinates }) => calculatePolygonArea(coordinates)) ??
    null
  );
};
