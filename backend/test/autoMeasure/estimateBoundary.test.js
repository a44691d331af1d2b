import { expect, test } from 'vitest';
import { estimateBoundary } from '../../imagery/lot/estimateBoundary.js';
import { getExtent } from '../../imagery/polygons/planarGeometry.js';
import {
  BUILDING,
  HARDSCAPE,
  ROAD,
  TURF,
} from '../../imagery/segmentation/landCover.js';
import {
  createBox,
  createSegmentation,
  paintClasses,
  rotateRing,
} from './support/scenes.js';

const CENTER = [200, 200];
const HOUSE = [BUILDING, createBox(175, 180, 225, 220)];
const BLOCK = [
  HOUSE,
  [BUILDING, createBox(95, 180, 145, 220)],
  [BUILDING, createBox(245, 180, 295, 220)],
  [BUILDING, createBox(175, 40, 225, 80)],
  [ROAD, createBox(0, 260, 400, 290)],
];
const BLOCK_LOT = { left: 160, top: 130, right: 235, bottom: 260 };

const segmentLayers = layers =>
  createSegmentation(paintClasses(400, TURF, layers));

const estimateExtent = (layers, pin = CENTER) =>
  getExtent(estimateBoundary(segmentLayers(layers), pin)[0]);

/** Matches within 1.6 pixels. */
const matchPosition = position => expect.closeTo(position, -0.5);

const matchExtent = extent =>
  Object.fromEntries(
    Object.entries(extent).map(([side, value]) => [side, matchPosition(value)]),
  );

test('reaches the street and halfway to each neighbor', () => {
  expect(estimateExtent(BLOCK)).toEqual(matchExtent(BLOCK_LOT));
});

test('finds the house from a pin on its front lawn', () => {
  expect(estimateExtent(BLOCK, [200, 250])).toEqual(matchExtent(BLOCK_LOT));
});

test('turns with a block that does not face north', () => {
  const layers = BLOCK.map(([classId, ring]) => [
    classId,
    rotateRing(ring, 25, CENTER),
  ]);

  const [ring] = estimateBoundary(segmentLayers(layers), CENTER);

  expect(getExtent(rotateRing(ring, -25, CENTER))).toEqual(
    matchExtent(BLOCK_LOT),
  );
});

test('follows a street that runs at an angle to the house', () => {
  const street = [
    ROAD,
    [
      [0, 210],
      [400, 310],
      [400, 340],
      [0, 240],
      [0, 210],
    ],
  ];

  const [ring] = estimateBoundary(segmentLayers([HOUSE, street]), CENTER);

  expect(ring).toEqual(
    expect.arrayContaining([
      [125, 241].map(matchPosition),
      [275, 279].map(matchPosition),
    ]),
  );
});

test('does not take a garage for a neighbor', () => {
  const garage = [BUILDING, createBox(180, 140, 202, 162)];

  expect(estimateExtent([...BLOCK, garage])).toEqual(matchExtent(BLOCK_LOT));
});

test.each([
  ['hardscape', HARDSCAPE],
  ['road', ROAD],
])('does not stop at a driveway labeled %s', (_, classId) => {
  const driveway = [classId, createBox(205, 220, 225, 260)];

  expect(estimateExtent([...BLOCK, driveway])).toEqual(matchExtent(BLOCK_LOT));
});

test('separates a house from a neighbor that a narrow roof joins', () => {
  const breezeway = [BUILDING, createBox(225, 195, 245, 203)];

  expect(estimateExtent([...BLOCK, breezeway])).toEqual(matchExtent(BLOCK_LOT));
});

test('separates a row of roofs where the model is less sure', () => {
  const segmentation = segmentLayers([
    ...BLOCK,
    [BUILDING, createBox(95, 180, 295, 220)],
  ]);
  const gaps = [createBox(169, 180, 175, 220), createBox(225, 180, 231, 220)];
  const confidences = paintClasses(
    400,
    255,
    gaps.map(gap => [150, gap]),
  );

  const [ring] = estimateBoundary({ ...segmentation, confidences }, CENTER);

  expect(getExtent(ring)).toMatchObject(matchExtent({ left: 172, right: 228 }));
});

test('extends 15 m from a house with no street or neighbor', () => {
  expect(estimateExtent([HOUSE])).toEqual(
    matchExtent({ left: 125, top: 130, right: 275, bottom: 270 }),
  );
});

test('surrounds a pin with no house nearby', () => {
  expect(estimateExtent([])).toEqual(
    matchExtent({ left: 137, top: 137, right: 263, bottom: 263 }),
  );
});
