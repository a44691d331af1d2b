import { memoize, pick } from 'es-toolkit';
import proj4 from 'proj4';
import {
  projectToMercator,
  unprojectFromMercator,
} from '../../domain/mercator.js';
import { findImageryBlocks } from '../../models/imageryBlocks.js';
import { readBlockWindow } from './blockFiles.js';
import { getImageTransform } from './mercatorGrid.js';
import { planPatch } from './planPatch.js';
import {
  applyTransform,
  findEnclosingRectangle,
  fitTransform,
  getCorners,
  invertTransform,
} from './transforms.js';

// Bounds the work for an image of a whole county.
const MAXIMUM_BLOCKS_PER_IMAGE = 64;

const getConverter = memoize(projection => proj4(projection));

/**
 * Returns the Transform from the image's pixels to the block's, or null if the
 * two do not overlap. Over a kilometer, it is within a few centimeters of
 * reprojecting every pixel.
 */
const fitBlockTransform = (request, block) => {
  const converter = getConverter(block.projection);
  const imageTransform = getImageTransform(request);
  const convertToBlockPixel = point =>
    applyTransform(
      invertTransform(block.pixelTransform),
      converter.forward(
        unprojectFromMercator(applyTransform(imageTransform, point)),
      ),
    );
  const convertToImagePixel = point =>
    applyTransform(
      invertTransform(imageTransform),
      projectToMercator(
        converter.inverse(applyTransform(block.pixelTransform, point)),
      ),
    );
  const overlap = findEnclosingRectangle(
    getCorners(block).map(convertToImagePixel),
    request,
  );
  return (
    overlap &&
    fitTransform(convertToBlockPixel, [
      overlap.left + overlap.width / 2,
      overlap.top + overlap.height / 2,
    ])
  );
};

/** Reads the GeoTIFFs that `import:imagery` stored. */
export const createImportedSource = ({ database, mediaDirectory }) => {
  const readPatch = async (request, block) => {
    const transform = fitBlockTransform(request, block);
    const plan = transform && planPatch(request, block, transform);
    return (
      plan && {
        ...plan,
        pixels: await readBlockWindow(mediaDirectory, block.id, plan),
      }
    );
  };

  return {
    findLayers: async request => {
      const blocks = await findImageryBlocks(
        database,
        request.bounds,
        MAXIMUM_BLOCKS_PER_IMAGE,
      );
      return blocks.map(block => ({
        metadata: pick(block, ['source', 'capturedOn', 'metersPerPixel']),
        readPatch: () => readPatch(request, block),
      }));
    },
  };
};
