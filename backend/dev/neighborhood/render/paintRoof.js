import { range } from 'es-toolkit';
import { BUILDING } from '../../../imagery/segmentation/landCover.js';
import { getAngle, interpolatePoint } from '../rings.js';
import { blendPixel, convertToPixel, fillRing } from './canvas.js';
import { getNoiseIndex } from './createNoise.js';

const PITCH = 0.62;
const GUTTER_COLOR = [160, 158, 154];
const VENT_COLOR = [70, 70, 74];
const PANEL_COLOR = [38, 48, 72];
const PANEL_FRAME_COLOR = [104, 112, 128];

/** Returns a rectangle's half sizes and the direction of its longer side. */
const measureRectangle = ([first, second, third]) => {
  const [long, short] = [
    [first, second],
    [second, third],
  ]
    .map(([start, end]) => ({
      length: Math.hypot(end[0] - start[0], end[1] - start[1]),
      angle: getAngle(start, end),
    }))
    .sort((one, other) => other.length - one.length);
  return {
    halfLength: long.length / 2,
    halfWidth: short.length / 2,
    angle: long.angle,
  };
};

/** Paints a hip or gable roof. Where wings overlap, the higher one shows. */
export const paintRoof = (
  canvas,
  random,
  { ring, color, eaveHeight, isGabled, hasSolarPanels, ventCount = 0 },
) => {
  const { halfLength, halfWidth, angle } = measureRectangle(ring);
  const [centerX, centerY] = convertToPixel(
    canvas,
    interpolatePoint(ring[0], ring[2], 0.5),
  );
  const cosine = Math.cos(angle) * canvas.metersPerPixel;
  const sine = Math.sin(angle) * canvas.metersPerPixel;
  const vents = range(ventCount).map(() => [
    random.nextBetween(-0.5, 0.5) * halfLength,
    random.pickItem([-0.9, -0.9, -2.2]),
  ]);

  /** `along` and `across` are meters from the center, relative to the ridge. */
  const getColor = (along, across) => {
    if (
      Math.min(halfLength - Math.abs(along), halfWidth - Math.abs(across)) < 0.1
    ) {
      return GUTTER_COLOR;
    }
    if (
      hasSolarPanels &&
      Math.abs(along) < 3.3 &&
      across > 0.6 &&
      across < 3.8
    ) {
      return (along + 3.3) % 1.1 < 0.1 || (across - 0.6) % 1.6 < 0.1
        ? PANEL_FRAME_COLOR
        : PANEL_COLOR;
    }
    return vents.some(
      vent =>
        Math.abs(along - vent[0]) < 0.2 && Math.abs(across - vent[1]) < 0.2,
    )
      ? VENT_COLOR
      : color;
  };

  fillRing(canvas, ring, (x, y, coverage) => {
    const along = (x + 0.5 - centerX) * cosine + (y + 0.5 - centerY) * sine;
    const across = (y + 0.5 - centerY) * cosine - (x + 0.5 - centerX) * sine;
    const sideDistance = halfWidth - Math.abs(across);
    const endDistance = isGabled ? Infinity : halfLength - Math.abs(along);
    const eaveDistance = Math.min(sideDistance, endDistance);
    const height = eaveHeight + PITCH * eaveDistance;
    const index = y * canvas.size + x;
    if (height <= canvas.heights[index]) {
      return;
    }
    const isRidge =
      eaveDistance > halfWidth - 0.13 ||
      Math.abs(sideDistance - endDistance) < 0.16;
    const noiseIndex = getNoiseIndex(x, y);
    const shingles =
      0.1 * canvas.fineNoise[noiseIndex] +
      0.035 * (canvas.mediumNoise[noiseIndex] + canvas.coarseNoise[noiseIndex]);
    blendPixel(
      canvas,
      index,
      getColor(along, across),
      (isRidge ? 1.1 : 1) + shingles,
      coverage,
    );
    if (coverage >= 0.5) {
      canvas.heights[index] = height;
      canvas.labels[index] = BUILDING;
    }
  });
};
