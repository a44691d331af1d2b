import { CLASS_NAMES } from '../../../imagery/segmentation/landCover.js';
import { blendPixel, fillRing } from './canvas.js';
import { getNoiseIndex, interpolateValue } from './createNoise.js';

const NO_STRIPES = { angle: 0, width: 1, strength: 0 };

/** Paints flat ground, or the top of a box when `height` is above 0. */
export const paintSurface = (
  canvas,
  { ring, material, opacity = 1, height = 0 },
) => {
  const {
    color,
    mottling = 0,
    grain = 0,
    patches = { color, coverage: 0 },
    stripes = NO_STRIPES,
  } = material;
  const { size, heights, labels, coarseNoise, mediumNoise, fineNoise } = canvas;
  const label = CLASS_NAMES.indexOf(material.landCover);
  const stripeFrequency = (Math.PI * canvas.metersPerPixel) / stripes.width;
  const stripeX = Math.cos(stripes.angle) * stripeFrequency;
  const stripeY = Math.sin(stripes.angle) * stripeFrequency;
  const mixedColor = new Float32Array(3);

  fillRing(canvas, ring, (x, y, coverage) => {
    const index = y * size + x;
    if (heights[index] > height + 0.01) {
      return;
    }
    const noiseIndex = getNoiseIndex(x, y);
    const patchNoise =
      0.44 * coarseNoise[noiseIndex] + 0.1 * mediumNoise[noiseIndex];
    const patchWeight = Math.min(Math.max(patches.coverage + patchNoise, 0), 1);
    for (let band = 0; band < 3; band += 1) {
      mixedColor[band] = interpolateValue(
        color[band],
        patches.color[band],
        patchWeight * patchWeight,
      );
    }
    const stripe =
      stripes.strength &&
      stripes.strength *
        Math.sin(x * stripeX + y * stripeY + 0.5 * coarseNoise[noiseIndex]);
    const brightness =
      1 +
      mottling * mediumNoise[noiseIndex] +
      grain * fineNoise[noiseIndex] +
      stripe;
    blendPixel(canvas, index, mixedColor, brightness, coverage * opacity);
    if (coverage >= 0.5 && opacity === 1) {
      labels[index] = label;
      heights[index] = height;
    }
  });
};
