import { findEnclosingRectangle } from '../../../imagery/sources/transforms.js';
import { createNoise } from './createNoise.js';

const SAMPLE_OFFSETS = [1 / 6, 3 / 6, 5 / 6];

/** Returns square rasters of unlit color, height in meters and land cover. */
export const createCanvas = (random, { sizeMeters, metersPerPixel }) => {
  const size = Math.round(sizeMeters / metersPerPixel);
  return {
    size,
    metersPerPixel,
    colors: new Uint8ClampedArray(size * size * 3),
    heights: new Float32Array(size * size),
    labels: new Uint8Array(size * size),
    coarseNoise: createNoise(random, [128, 48, 24, 12]),
    mediumNoise: createNoise(random, [16, 6, 4]),
    fineNoise: createNoise(random, [2, 1]),
  };
};

export const convertToPixel = (canvas, point) =>
  point.map(value => value / canvas.metersPerPixel + canvas.size / 2);

export const blendPixel = ({ colors }, index, color, brightness, opacity) => {
  for (let band = 0; band < 3; band += 1) {
    const offset = index * 3 + band;
    colors[offset] += (color[band] * brightness - colors[offset]) * opacity;
  }
};

const findCrossings = (points, y) =>
  points
    .flatMap(([startX, startY], index) => {
      const [endX, endY] = points[(index + 1) % points.length];
      return startY > y === endY > y
        ? []
        : [startX + ((y - startY) / (endY - startY)) * (endX - startX)];
    })
    .sort((first, second) => first - second);

/** Calls `paintPixel(x, y, coverage)` for every pixel that `ring` touches. */
export const fillRing = (canvas, ring, paintPixel) => {
  const points = ring.map(point => convertToPixel(canvas, point));
  const area = findEnclosingRectangle(points, {
    width: canvas.size,
    height: canvas.size,
  });
  if (!area) {
    return;
  }
  const coverages = new Float32Array(area.width);
  for (let y = area.top; y < area.top + area.height; y += 1) {
    coverages.fill(0);
    for (const sampleOffset of SAMPLE_OFFSETS) {
      const crossings = findCrossings(points, y + sampleOffset);
      for (let index = 0; index < crossings.length; index += 2) {
        const start = Math.max(crossings[index] - area.left, 0);
        const end = Math.min(crossings[index + 1] - area.left, area.width);
        for (let x = Math.floor(start); x < end; x += 1) {
          coverages[x] +=
            (Math.min(end, x + 1) - Math.max(start, x)) / SAMPLE_OFFSETS.length;
        }
      }
    }
    for (let x = 0; x < area.width; x += 1) {
      if (coverages[x] > 0) {
        paintPixel(area.left + x, y, coverages[x]);
      }
    }
  }
};
