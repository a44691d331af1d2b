import {
  CLASS_COUNT,
  UNKNOWN,
} from '../../backend/imagery/segmentation/landCover.js';
import { PIXEL_DEVIATION, PIXEL_MEAN } from '../network/architecture.js';
import { distortPixels } from './distortPixels.js';
import { sampleUniform } from './random.js';
import { sampleCrop } from './sampleCrop.js';

/** Favors tiles with many classes, such as yards, over fields and parking lots. */
const getSamplingWeight = ({ labels }) => {
  const counts = new Array(UNKNOWN + 1).fill(0);
  labels.forEach(classId => {
    counts[classId] += 1;
  });
  const fractions = counts
    .slice(0, CLASS_COUNT)
    .filter(Boolean)
    .map(count => count / labels.length);
  return (
    0.1 +
    fractions.reduce(
      (entropy, fraction) => entropy - fraction * Math.log(fraction),
      0,
    )
  );
};

const createTileSampler = tiles => {
  let total = 0;
  const cumulativeWeights = tiles.map(
    tile => (total += getSamplingWeight(tile)),
  );
  return random => {
    const threshold = random() * total;
    return tiles[cumulativeWeights.findIndex(weight => weight > threshold)];
  };
};

/** CutMix: copies `source` over a random corner of `target`. */
const pasteCorner = (target, source, random) => {
  const left = Math.floor(random() * 2) * (target.size - source.size);
  const top = Math.floor(random() * 2) * (target.size - source.size);
  for (let row = 0; row < source.size; row += 1) {
    const start = row * source.size;
    const end = start + source.size;
    const offset = (top + row) * target.size + left;
    target.labels.set(source.labels.subarray(start, end), offset);
    target.pixels.set(source.pixels.subarray(start * 3, end * 3), offset * 3);
  }
};

const writeImage = ({ pixels }, images, offset) => {
  for (let index = 0; index < pixels.length; index += 1) {
    images[offset + index] = (pixels[index] - PIXEL_MEAN) / PIXEL_DEVIATION;
  }
};

/** Writes the class fractions of each 2×2 block, the resolution of the logits. */
const writeTargets = ({ labels, size }, targets, offset) => {
  for (let row = 0; row < size; row += 1) {
    for (let column = 0; column < size; column += 1) {
      const classId = labels[row * size + column];
      if (classId !== UNKNOWN) {
        const block = Math.floor(row / 2) * (size / 2) + Math.floor(column / 2);
        targets[offset + block * CLASS_COUNT + classId] += 0.25;
      }
    }
  }
};

/**
 * Returns `sampleBatch`, which draws augmented crops in NHWC layout.
 * `sceneFraction` of them come from the generated `scenes`, the rest from `tiles`.
 */
export const createBatchSampler = ({
  tiles,
  scenes = [],
  sceneFraction = 0,
  cutMixFraction = 0,
}) => {
  const sampleTile = createTileSampler(tiles);
  const sampleScene = createTileSampler(scenes);

  const sampleDistortedCrop = (size, random) => {
    const isGenerated = random() < sceneFraction && scenes.length > 0;
    const crop = sampleCrop(
      isGenerated ? sampleScene(random) : sampleTile(random),
      size,
      random,
    );
    distortPixels(crop, random);
    return crop;
  };

  return ({ batchSize, cropSize, random }) => {
    const imageLength = cropSize ** 2 * 3;
    const targetLength = (cropSize / 2) ** 2 * CLASS_COUNT;
    const images = new Float32Array(batchSize * imageLength);
    const targets = new Float32Array(batchSize * targetLength);
    for (let index = 0; index < batchSize; index += 1) {
      const crop = sampleDistortedCrop(cropSize, random);
      if (random() < cutMixFraction) {
        const patchSize =
          2 * Math.round((cropSize / 2) * sampleUniform(random, 0.4, 0.75));
        pasteCorner(crop, sampleDistortedCrop(patchSize, random), random);
      }
      writeImage(crop, images, index * imageLength);
      writeTargets(crop, targets, index * targetLength);
    }
    return { images, imageShape: [batchSize, cropSize, cropSize, 3], targets };
  };
};
