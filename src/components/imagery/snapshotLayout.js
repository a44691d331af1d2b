import { getPaths } from '../../../backend/domain/geometry';
import {
  fitCamera,
  getFeetPerPoint,
  projectToScreen,
} from '../../utils/viewport';

/** The drawing's coordinate system. */
export const SNAPSHOT_SIZE = { width: 540, height: 360 };
export const SNAPSHOT_PIXEL_SIZE = { width: 1080, height: 720 };

const CONTENT_SIZE = { width: 480, height: 290 };
const MAXIMUM_ZOOM = 21;
const PROPERTY_ZOOM = 20;

/** Frames `shapes`, or `position` when there are none. Null without either. */
export const getSnapshotViewport = (shapes, position) => {
  if (shapes.length === 0) {
    return (
      position && { center: position, zoom: PROPERTY_ZOOM, ...SNAPSHOT_SIZE }
    );
  }
  const positions = shapes.flatMap(shape => getPaths(shape.geometry).flat());
  return {
    ...fitCamera(positions, { ...CONTENT_SIZE, maximumZoom: MAXIMUM_ZOOM }),
    ...SNAPSHOT_SIZE,
  };
};

/** Returns the same extent at the resolution of the captured file. */
export const getPixelViewport = ({ center, zoom, width }) => ({
  center,
  zoom: zoom + Math.log2(SNAPSHOT_PIXEL_SIZE.width / width),
  ...SNAPSHOT_PIXEL_SIZE,
});

export const buildPathData = (viewport, geometry) => {
  const formatPosition = position =>
    projectToScreen(viewport, position)
      .map(value => value.toFixed(1))
      .join(' ');
  const closeCommand = geometry.type === 'Polygon' ? 'Z' : '';
  return getPaths(geometry)
    .map(path => `M${path.map(formatPosition).join('L')}${closeCommand}`)
    .join('');
};

export const getImageFrame = (viewport, { west, south, east, north }) => {
  const [left, top] = projectToScreen(viewport, [west, north]);
  const [right, bottom] = projectToScreen(viewport, [east, south]);
  return { x: left, y: top, width: right - left, height: bottom - top };
};

/** Returns the longest round length (1, 2 or 5 times a power of ten) within `maximumWidth`. */
export const getScaleBar = (viewport, maximumWidth) => {
  const feetPerPoint = getFeetPerPoint(viewport);
  const maximumFeet = maximumWidth * feetPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maximumFeet));
  const feet =
    magnitude * [5, 2, 1].find(factor => factor * magnitude <= maximumFeet);
  return { feet, width: feet / feetPerPoint };
};
