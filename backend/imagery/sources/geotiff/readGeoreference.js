import { toProj4 } from 'geotiff-geokeys-to-proj4';
import proj4 from 'proj4';
import { isValidPosition } from '../../../services/geodata/positions.js';
import { applyTransform, getCorners } from '../transforms.js';

const RASTER_TYPE_POINT = 2;
// toProj4 gives no reliable datum shift. Datums on these ellipsoids (NAD83,
// ETRS89, GDA2020) are within about 2 m of WGS 84; older ones, up to 200 m away.
const SUPPORTED_ELLIPSOID = /\+a=6378137 /;
// Definitions from toProj4 whose positions differ from PROJ's by 50 m or more.
const INACCURATE_DEFINITIONS = {
  obliqueMercator: /\+proj=omerc /,
  equidistantCylindrical: /\+proj=eqc /,
  mercatorWithStandardParallel: /\+proj=merc .*\+lat_1=\S*[1-9]/,
  westOrSouthAxis: /\+axis=\w*[ws]/,
  datumShift: /\+towgs84=\S*[1-9]/,
};

const isSupportedProjection = projection =>
  SUPPORTED_ELLIPSOID.test(projection) &&
  !Object.values(INACCURATE_DEFINITIONS).some(pattern =>
    pattern.test(projection),
  );

const readProjection = geoKeys => {
  if (!geoKeys.ProjectedCSTypeGeoKey && !geoKeys.GeographicTypeGeoKey) {
    throw new Error('it has no coordinate reference system');
  }
  const { proj4: projection, errors } = toProj4(geoKeys);
  if (Object.keys(errors).length > 0 || !isSupportedProjection(projection)) {
    const code = geoKeys.ProjectedCSTypeGeoKey ?? geoKeys.GeographicTypeGeoKey;
    throw new Error(
      `EPSG:${code} is not supported; reproject the file to EPSG:3857`,
    );
  }
  return projection;
};

const readModelTransform = directory => {
  const matrix = directory.getValue('ModelTransformation');
  if (matrix) {
    return [0, 1, 3, 4, 5, 7].map(index => matrix[index]);
  }
  const tiePoint = directory.getValue('ModelTiepoint');
  const pixelScale = directory.getValue('ModelPixelScale');
  if (!tiePoint || !pixelScale) {
    throw new Error('it has no ModelTiepoint and ModelPixelScale tags');
  }
  const [column, row, , x, y] = tiePoint;
  const [scaleX, scaleY] = pixelScale;
  return [scaleX, 0, x - column * scaleX, 0, -scaleY, y + row * scaleY];
};

/** Returns `transform` for a grid whose origin is at `[left, top]`. */
export const moveTransformOrigin = (transform, { left, top }) => {
  const [a, b, , d, e] = transform;
  const [x, y] = applyTransform(transform, [left, top]);
  return [a, b, x, d, e, y];
};

/** Detects keys that name the wrong unit, such as degrees for meters. */
const assertCornersValid = (image, { projection, pixelTransform }) => {
  const size = { width: image.getWidth(), height: image.getHeight() };
  for (const corner of getCorners(size)) {
    const [x, y] = applyTransform(pixelTransform, corner);
    const [lng, lat] = proj4(projection).inverse([x, y]);
    if (!isValidPosition({ lat, lng })) {
      throw new Error(
        `its corner (${x}, ${y}) is outside the range of its coordinate reference system; assign the correct one with gdal_translate -a_srs`,
      );
    }
  }
};

/** @param {import('geotiff').GeoTIFFImage} image */
export const readGeoreference = image => {
  const geoKeys = image.getGeoKeys() ?? {};
  const projection = readProjection(geoKeys);
  // Such a file locates the center of its first pixel, not the corner.
  const offset = geoKeys.GTRasterTypeGeoKey === RASTER_TYPE_POINT ? -0.5 : 0;
  const pixelTransform = moveTransformOrigin(
    readModelTransform(image.getFileDirectory()),
    { left: offset, top: offset },
  );
  assertCornersValid(image, { projection, pixelTransform });
  return { projection, pixelTransform };
};
