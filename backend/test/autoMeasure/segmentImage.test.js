import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  CLASS_COUNT,
  ROAD,
  TURF,
  UNKNOWN,
} from '../../imagery/segmentation/landCover.js';
import { planTiles } from '../../imagery/segmentation/planTiles.js';
import { segmentImage } from '../../imagery/segmentation/segmentImage.js';

const createImage = (width, height, getPixel) => {
  const pixels = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index += 1) {
    pixels.set(getPixel(index), index * 4);
  }
  return { pixels, width, height };
};

/** A model whose class for a pixel is that pixel's red value. */
const classifyByRed = async ({ planes, width, height }) => {
  const probabilities = new Float32Array(CLASS_COUNT * width * height);
  for (let index = 0; index < width * height; index += 1) {
    probabilities[planes[index] * width * height + index] = 1;
  }
  return probabilities;
};

const createConstantModel =
  probabilities =>
  async ({ width, height }) =>
    Float32Array.from(
      probabilities.flatMap(probability =>
        new Array(width * height).fill(probability),
      ),
    );

const checkColumnSpans = checkSpans =>
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 3_200 }), width => {
      checkSpans(
        planTiles({ width, height: 16 }).map(tile => tile.columns),
        width,
      );
    }),
    { seed: 3, numRuns: 300 },
  );

describe('planTiles', () => {
  test('labels every column exactly once', () => {
    checkColumnSpans((spans, width) => {
      expect([...spans.map(span => span.outputStart), width]).toEqual([
        0,
        ...spans.map(span => span.outputEnd),
      ]);
    });
  });

  test('keeps tiles at a multiple of 16 pixels, up to 640', () => {
    checkColumnSpans(spans => {
      expect(spans.filter(({ size }) => size % 16 !== 0 || size > 640)).toEqual(
        [],
      );
    });
  });

  test('reads 48 pixels of context on both sides of a seam', () => {
    expect(
      planTiles({ width: 800, height: 16 }).map(tile => tile.columns),
    ).toEqual([
      { start: 0, size: 448, outputStart: 0, outputEnd: 400 },
      { start: 352, size: 448, outputStart: 400, outputEnd: 800 },
    ]);
  });
});

describe('segmentImage', () => {
  test('puts the pixels of several tiles back in position', async () => {
    const image = createImage(701, 650, index => [index % 7, 0, 0, 255]);

    const { classes } = await segmentImage(classifyByRed, image);

    expect(
      classes.values.findIndex((classId, index) => classId !== index % 7),
    ).toBe(-1);
  });

  test('leaves pixels without imagery unknown', async () => {
    const image = createImage(2, 1, index => [TURF, 0, 0, index * 255]);

    const { classes } = await segmentImage(classifyByRed, image);

    expect([...classes.values]).toEqual([UNKNOWN, TURF]);
  });

  test('lets road and hardscape outvote another class together', async () => {
    const runModel = createConstantModel([0.4, 0, 0.25, 0, 0, 0, 0, 0.35]);

    const { classes } = await segmentImage(
      runModel,
      createImage(1, 1, () => [0, 0, 0, 255]),
    );

    expect([...classes.values]).toEqual([ROAD]);
  });
});
