import { Platform } from 'react-native';
import { ApiError } from '../../services/ApiError';

const CAPTURE_TIMEOUT_MS = 10000;

export const CAPTURE_ERROR_CODE = 'capture_failed';

const createCaptureError = () =>
  new ApiError({
    kind: 'timeout',
    code: CAPTURE_ERROR_CODE,
    message: 'The picture of the property couldn’t be prepared.',
  });

/**
 * Resolves to a mounted Svg's base64 PNG, or rejects with CAPTURE_ERROR_CODE:
 * Android never calls back for a view that it has not drawn yet.
 */
export const captureSvg = (svg, pixelSize) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(createCaptureError()),
      CAPTURE_TIMEOUT_MS,
    );
    // iOS applies a size to the canvas but not to the drawing. Without one it
    // captures the view at the screen's pixel density.
    const options = Platform.OS === 'ios' ? undefined : pixelSize;
    svg.toDataURL(base64 => {
      clearTimeout(timer);
      if (base64) {
        resolve(base64);
      } else {
        reject(createCaptureError());
      }
    }, options);
  });
