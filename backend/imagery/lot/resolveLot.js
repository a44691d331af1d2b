import { formatNumber } from '../../domain/formatting.js';
import {
  calculateDistance,
  getBounds,
  measureGeometry,
} from '../../domain/geometry.js';
import { LIMITS } from '../../domain/limits.js';
import { SQUARE_FEET_PER_ACRE } from '../../domain/units.js';
import { ValidationError } from '../../domain/ValidationError.js';
import { runGeometryTask } from '../../services/geometry/geometryPool.js';
import { createImageFrame } from './imageFrame.js';

/** Bounds the image of a long, narrow lot to about 10 megapixels. */
const MAXIMUM_SPAN_FEET = 3_000;

/** Surroundings that the model sees beyond a known boundary. */
const CONTEXT_METERS = 12;

/** Distance from the pin within which an estimate looks for streets and neighbors. */
const SEARCH_RADIUS_METERS = 66;

const findSizeError = boundary => {
  if (
    measureGeometry(boundary) >
    LIMITS.autoMeasureAcres * SQUARE_FEET_PER_ACRE
  ) {
    return `Auto-measure covers up to ${LIMITS.autoMeasureAcres} acres. Draw a smaller lot line.`;
  }
  const { west, south, east, north } = getBounds(boundary.coordinates[0]);
  const span = Math.max(
    calculateDistance([west, south], [east, south]),
    calculateDistance([west, south], [west, north]),
  );
  return span > MAXIMUM_SPAN_FEET
    ? `Auto-measure covers lots up to ${formatNumber(MAXIMUM_SPAN_FEET)} ft across. Draw a smaller lot line.`
    : null;
};

const createKnownLot = (boundary, boundarySource) => ({
  boundary,
  boundarySource,
  frame: createImageFrame(boundary.coordinates[0], CONTEXT_METERS),
});

/**
 * Selects the user's boundary, else the parcel at the pin, else an estimate,
 * whose `boundary` is null until the imagery is segmented. A parcel above the
 * size limit is skipped, so that a farm still gets the yard at the pin.
 *
 * @throws {ValidationError} When the user's boundary is invalid or too large.
 */
export const resolveLot = async ({ lat, lng, boundary }, findParcel) => {
  if (boundary) {
    const userBoundary = await runGeometryTask(
      'validateGeometry',
      boundary,
      'boundary',
    );
    const message = findSizeError(userBoundary);
    if (message) {
      throw new ValidationError('boundary', message);
    }
    return createKnownLot(userBoundary, 'user');
  }
  const parcel = await findParcel({ lat, lng });
  if (parcel && !findSizeError(parcel)) {
    return createKnownLot(parcel, 'parcel');
  }
  return {
    boundary: null,
    boundarySource: 'estimated',
    frame: createImageFrame([[lng, lat]], SEARCH_RADIUS_METERS),
  };
};
