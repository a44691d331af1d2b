import { fitCamera, getViewportBounds } from '../../../utils/viewport';
import { doBoundsOverlap, getGeometryBounds } from '../geometry/bounds';

const PROPERTY_ZOOM = 19.5;
const NEIGHBORHOOD_ZOOM = 15;
const MAXIMUM_FIT_ZOOM = 20.5;
const ZOOM_TOLERANCE = 0.1;
const UNITED_STATES_CAMERA = { center: [-96, 38], zoom: 4 };
// The points of the map that its header, toolbar and margins cover.
const CONTROLS_SIZE = { width: 48, height: 230 };

const getUncoveredSize = ({ width, height }) => ({
  width: width - CONTROLS_SIZE.width,
  height: Math.max(height - CONTROLS_SIZE.height, height / 2),
});

/** Returns positions whose bounds contain the lot and every shape. */
export const getSitePositions = ({ shapes, boundary }) =>
  [boundary, ...shapes.map(shape => shape.geometry)]
    .filter(Boolean)
    .map(getGeometryBounds)
    .flatMap(({ west, south, east, north }) => [
      [west, south],
      [east, north],
    ]);

export const getPositionCamera = position => ({
  center: position,
  zoom: PROPERTY_ZOOM,
});

const getFallbackCamera = ({ position, nearbyPosition }) => {
  if (position) {
    return getPositionCamera(position);
  }
  return nearbyPosition
    ? { center: nearbyPosition, zoom: NEIGHBORHOOD_ZOOM }
    : UNITED_STATES_CAMERA;
};

/** Frames the lot and its shapes, else `site.position`, else the area of `site.nearbyPosition`, else the country. */
export const getSiteCamera = (site, mapSize) => {
  const positions = getSitePositions(site);
  if (positions.length === 0) {
    return getFallbackCamera(site);
  }
  return fitCamera(positions, {
    ...getUncoveredSize(mapSize),
    maximumZoom: MAXIMUM_FIT_ZOOM,
  });
};

/** Returns a camera that frames `shape` if it is out of view or too small to review, else null. */
export const getRevealingCamera = (shape, viewport) => {
  const visibleBounds = getViewportBounds({
    ...viewport,
    ...getUncoveredSize(viewport),
  });
  const isInView = doBoundsOverlap(
    getGeometryBounds(shape.geometry),
    visibleBounds,
  );
  const camera = getSiteCamera({ shapes: [shape] }, viewport);
  const needsCloserView =
    shape.needsReview && camera.zoom > viewport.zoom - ZOOM_TOLERANCE;
  return !isInView || needsCloserView ? camera : null;
};
