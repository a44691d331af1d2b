import { difference, intersection } from 'polyclip-ts';
import {
  createCircle,
  createRectangle,
  divideSegment,
  movePoint,
} from '../rings.js';
import { createFrame } from './createSite.js';
import {
  BIRCH_X,
  CUL_DE_SAC_CENTER,
  CUL_DE_SAC_WIDENING,
  MAPLE_Y,
  OAK_RIDGE_Y,
  RIGHT_OF_WAY_HALF_WIDTH,
} from './streets.js';

/**
 * @typedef {object} LotLayout In the coordinates of the straight grid.
 * @property {number} houseNumber
 * @property {string} street
 * @property {import('../rings.js').Point} front The middle of the front lot line.
 * @property {number} angle From `front` toward the back of the lot.
 * @property {number} depth
 * @property {import('../rings.js').Ring} ring
 */

const LOT_WIDTH = 26;

const [EAST, SOUTH, WEST, NORTH] = [0, 0.5, 1, 1.5].map(
  turns => turns * Math.PI,
);
const BLOCK_LOT_DEPTH = (MAPLE_Y - OAK_RIDGE_Y) / 2 - RIGHT_OF_WAY_HALF_WIDTH;
const COURT_LOT_DEPTH = 46;
const FIRST_LOT_OFFSET = RIGHT_OF_WAY_HALF_WIDTH + LOT_WIDTH / 2;

const createLot = ({ streetPoint, width = LOT_WIDTH, ...lot }) => {
  const front = movePoint(streetPoint, lot.angle, RIGHT_OF_WAY_HALF_WIDTH);
  // The front line has a vertex every lot width, so that it follows the bend.
  const ring = [
    ...divideSegment([-width / 2, 0], [width / 2, 0], LOT_WIDTH),
    [width / 2, lot.depth],
    [-width / 2, lot.depth],
  ];
  return {
    ...lot,
    front,
    ring: ring.map(createFrame(front, movePoint(front, lot.angle, 1))),
  };
};

/** Lays lots along a street, from the junction `start` in direction `heading`. */
const createRow = ({
  start,
  heading,
  houseNumbers,
  depth = BLOCK_LOT_DEPTH,
  ...lot
}) =>
  houseNumbers.map((houseNumber, index) =>
    createLot({
      ...lot,
      houseNumber,
      depth,
      streetPoint: movePoint(
        start,
        heading,
        FIRST_LOT_OFFSET + index * LOT_WIDTH,
      ),
    }),
  );

/** Bearings are degrees clockwise from north, around the cul-de-sac. */
const createWedgeLot = ({ houseNumber, bearings }) => {
  const [centerX, centerY] = CUL_DE_SAC_CENTER;
  const angles = bearings.map(bearing => NORTH + (bearing * Math.PI) / 180);
  const radius = RIGHT_OF_WAY_HALF_WIDTH + CUL_DE_SAC_WIDENING;
  const extent = RIGHT_OF_WAY_HALF_WIDTH + COURT_LOT_DEPTH;
  const block = createRectangle(
    centerX - extent,
    centerY - extent,
    centerX + extent,
    OAK_RIDGE_Y - RIGHT_OF_WAY_HALF_WIDTH - 2 * LOT_WIDTH,
  );
  const wedge = [
    CUL_DE_SAC_CENTER,
    ...angles.map(angle => movePoint(CUL_DE_SAC_CENTER, angle, 60)),
  ];
  const [[ring]] = difference(intersection([block], [wedge]), [
    createCircle(CUL_DE_SAC_CENTER, radius, 24),
  ]);
  return {
    houseNumber,
    street: 'Cedar Ct',
    front: movePoint(CUL_DE_SAC_CENTER, angles[1], radius),
    angle: angles[1],
    depth: 37,
    ring: ring.slice(1),
  };
};

const OAK_RIDGE = { street: 'Oak Ridge Dr', start: [BIRCH_X, OAK_RIDGE_Y] };
const MAPLE = { street: 'Maple St', start: [BIRCH_X, MAPLE_Y] };
const CEDAR = {
  street: 'Cedar Ct',
  start: [CUL_DE_SAC_CENTER[0], OAK_RIDGE_Y],
  heading: NORTH,
  depth: COURT_LOT_DEPTH,
};

/** @type {LotLayout[]} */
export const HOUSE_LOTS = [
  ...[
    { ...CEDAR, angle: EAST, houseNumbers: [12, 18] },
    { ...CEDAR, angle: WEST, houseNumbers: [11, 17] },
    {
      ...OAK_RIDGE,
      heading: WEST,
      angle: SOUTH,
      houseNumbers: [1441, 1433, 1425, 1417, 1409],
    },
    {
      ...OAK_RIDGE,
      heading: EAST,
      angle: SOUTH,
      houseNumbers: [1503, 1511, 1519, 1527, 1535],
    },
    {
      ...MAPLE,
      heading: WEST,
      angle: NORTH,
      houseNumbers: [65, 59, 53, 47, 41],
    },
    {
      ...MAPLE,
      heading: EAST,
      angle: NORTH,
      houseNumbers: [71, 77, 83, 89, 95],
    },
    {
      ...MAPLE,
      start: [-151.5, MAPLE_Y],
      heading: EAST,
      angle: SOUTH,
      houseNumbers: [40, 46, 52, 58, 64, 68, 72, 78, 84, 90, 96],
    },
  ].flatMap(createRow),
  ...[
    { houseNumber: 23, bearings: [-122, -84, -56] },
    { houseNumber: 29, bearings: [-56, -28, 0] },
    { houseNumber: 30, bearings: [0, 28, 56] },
    { houseNumber: 24, bearings: [56, 84, 122] },
  ].map(createWedgeLot),
];

export const CLUBHOUSE_LOT = createLot({
  houseNumber: 1420,
  street: OAK_RIDGE.street,
  streetPoint: [-52.5, OAK_RIDGE_Y],
  angle: NORTH,
  width: 156,
  depth: 104,
});
