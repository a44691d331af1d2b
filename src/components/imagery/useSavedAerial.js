import { projectToScreen } from '../../utils/viewport';
import { getPropertyPosition } from './propertyPosition';
import useSavedImage from './useSavedImage';

const IMAGE_SIDE_PIXELS = 1536;
const MAXIMUM_ZOOM = 20;

/** Zooms out in whole steps, so that most edits do not cause another download. */
const getAerialViewport = (center, positions) => {
  const origin = { center, zoom: MAXIMUM_ZOOM, width: 0, height: 0 };
  const halfSide = IMAGE_SIDE_PIXELS / 2;
  const largestOffset = positions
    .flatMap(position => projectToScreen(origin, position))
    .reduce((largest, offset) => Math.max(largest, Math.abs(offset)), halfSide);
  return {
    center,
    zoom: MAXIMUM_ZOOM - Math.ceil(Math.log2(largestOffset / halfSide)),
    width: IMAGE_SIDE_PIXELS,
    height: IMAGE_SIDE_PIXELS,
  };
};

/**
 * Returns the property's aerial image for offline use. With `positionsToCover`
 * it also downloads one around the property that includes them.
 */
const useSavedAerial = (property, positionsToCover = null) => {
  const center = getPropertyPosition(property);
  return useSavedImage(
    `aerial/${property?.id}`,
    center && positionsToCover && getAerialViewport(center, positionsToCover),
  );
};

export default useSavedAerial;
