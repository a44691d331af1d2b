import { createBoundedQueue } from '../utils/createBoundedQueue.js';
import { getImageRequest } from './lot/imageFrame.js';
import { resolveLot } from './lot/resolveLot.js';
import { createInferenceClient } from './segmentation/createInferenceClient.js';

/** One lot's imagery loads while another is analyzed. */
const QUEUE_LIMITS = { concurrency: 2, maximumWaiting: 8 };

/**
 * @param {object} dependencies
 * @param {{ readImage: Function }} dependencies.imagery
 * @param {(pin: { lat: number, lng: number }) => Promise<object | null>} dependencies.findParcel
 */
export const createAutoMeasurer = ({
  imagery,
  findParcel,
  inferenceClient = createInferenceClient(),
}) => {
  const runMeasureTask = createBoundedQueue(QUEUE_LIMITS);

  const detectAreas = async ({ frame, boundary }, pin, signal) => {
    const image = signal?.aborted
      ? null
      : await imagery.readImage(getImageRequest(frame));
    if (!image || signal?.aborted) {
      return { features: [], boundary, imageryMetadata: null };
    }
    const analysis = await inferenceClient.runJob({
      image,
      frame,
      pin,
      boundary,
    });
    return { ...analysis, imageryMetadata: image.metadata };
  };

  return {
    /**
     * Returns the API's MeasureResult. Work that has not started when `signal`
     * aborts is skipped, and the result is then empty.
     */
    measureLot: async ({ lat, lng, boundary }, { signal } = {}) => {
      const lot = await resolveLot({ lat, lng, boundary }, findParcel);
      const detection = await runMeasureTask(() =>
        detectAreas(lot, [lng, lat], signal),
      );
      return {
        type: 'FeatureCollection',
        ...detection,
        boundarySource: detection.boundary ? lot.boundarySource : null,
      };
    },
    getProcessId: inferenceClient.getProcessId,
    close: inferenceClient.close,
  };
};
