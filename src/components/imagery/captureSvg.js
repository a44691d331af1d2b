import { Platform } from 'react-native';

const CAPTURE_TIMEOUT_MS = 10000;

/**
 * Resolves to a mounted Svg's base64 PNG, or to undefined if it cannot be drawn.
 * Android never calls back for a view that it has not drawn yet.
 */
export const captureSvg = (svg, pixelSize) =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, CAPTURE_TIMEOUT_MS);
    // iOS applies a size to the canvas but not to the drawing. Without one it
    // captures the view at the screen's pixel density.
    const options = Platform.OS === 'ios' ? undefined : pixelSize;
    svg.toDataURL(base64 => {
      clearTimeout(timer);
      resolve(base64);
    }, options);
  });
