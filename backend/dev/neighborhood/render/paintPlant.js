import { BED, CANOPY } from '../../../imagery/segmentation/landCover.js';
import { movePoint } from '../rings.js';
import { blendPixel, convertToPixel } from './canvas.js';
import { getNoiseIndex } from './createNoise.js';

const MAXIMUM_SHRUB_RADIUS = 1;
const LEAF_CLUSTERS_PER_SQUARE_METER = 7;

/** A dome is `{ center, radius, height }`, with `height` at its top. */
const paintDome = (
  canvas,
  { center, radius, height },
  { color, label, brightness },
) => {
  const { size, heights, labels, fineNoise } = canvas;
  const [centerX, centerY] = convertToPixel(canvas, center);
  const pixelRadius = radius / canvas.metersPerPixel;
  const right = Math.min(centerX + pixelRadius, size);
  const bottom = Math.min(centerY + pixelRadius, size);
  for (
    let y = Math.max(Math.ceil(centerY - pixelRadius), 0);
    y < bottom;
    y += 1
  ) {
    for (
      let x = Math.max(Math.ceil(centerX - pixelRadius), 0);
      x < right;
      x += 1
    ) {
      const index = y * size + x;
      const squaredDistance =
        ((x - centerX) * (x - centerX) + (y - centerY) * (y - centerY)) /
        (pixelRadius * pixelRadius);
      const surfaceHeight = height - 0.4 * radius * squaredDistance;
      if (squaredDistance < 1 && surfaceHeight > heights[index]) {
        heights[index] = surfaceHeight;
        labels[index] = label;
        blendPixel(
          canvas,
          index,
          color,
          brightness + 0.24 * fineNoise[getNoiseIndex(x, y)],
          1,
        );
      }
    }
  }
};

/** Returns a smaller dome at a random point on the surface of `parent`. */
const createChildDome = (random, parent, radius) => {
  const squaredDistance = random.nextBetween(0, 1);
  const distance = Math.sqrt(squaredDistance) * (parent.radius - radius / 2);
  const drop = 0.8 * parent.radius * (1 - Math.sqrt(1 - 0.9 * squaredDistance));
  return {
    center: movePoint(
      parent.center,
      random.nextBetween(0, 2 * Math.PI),
      distance,
    ),
    radius,
    height: parent.height - drop + random.nextBetween(-0.3, 0.5) * radius,
  };
};

const paintFoliage = (canvas, random, dome, { color, label }) => {
  const brightness = random.nextBetween(0.98, 1.2);
  const clusterCount =
    14 + LEAF_CLUSTERS_PER_SQUARE_METER * Math.PI * dome.radius ** 2;
  const maximumRadius = Math.min(0.32, dome.radius / 2);
  for (let index = 0; index < clusterCount; index += 1) {
    const cluster = createChildDome(
      random,
      dome,
      random.nextBetween(0.12, maximumRadius),
    );
    paintDome(canvas, cluster, {
      color,
      label,
      brightness: brightness * random.nextBetween(0.88, 1.14),
    });
  }
};

/** Paints a shrub as one dome of leaves, and a tree as many boughs of them. */
export const paintPlant = (canvas, random, { color, ...crown }) => {
  if (crown.radius <= MAXIMUM_SHRUB_RADIUS) {
    paintFoliage(canvas, random, crown, { color, label: BED });
    return;
  }
  const label = CANOPY;
  const interior = {
    center: crown.center,
    radius: crown.radius * 0.78,
    height: crown.height - crown.radius * 0.25,
  };
  paintDome(canvas, interior, { color, label, brightness: 0.8 });
  for (let index = 0; index < 12 + 6 * crown.radius; index += 1) {
    const bough = createChildDome(
      random,
      crown,
      Math.sqrt(crown.radius) * random.nextBetween(0.35, 0.7),
    );
    paintFoliage(canvas, random, bough, { color, label });
  }
};
