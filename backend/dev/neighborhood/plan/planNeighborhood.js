import { range } from 'es-toolkit';
import { difference, intersection } from 'polyclip-ts';
import { isInsideRing } from '../../../domain/intersections.js';
import {
  createCircle,
  createRectangle,
  getAngle,
  movePoint,
} from '../rings.js';
import { addClubhouseGrounds, CLUBHOUSE_CENTER } from './clubhouse.js';
import { createFrame, createScene, createSite } from './createSite.js';
import { addFence, addTree } from './fixtures.js';
import { addHouse, chooseHouseSize } from './house.js';
import { CLUBHOUSE_LOT, HOUSE_LOTS } from './lotLayout.js';
import { createLawn, FENCE_COLORS, MULCHES } from './materials.js';
import { addStreets, bendGrid, isNearStreet } from './streets.js';
import { addBackYard, addFrontYard } from './yard.js';

export const SCENE_SIZE_METERS = 336;

const WOODLAND_TREE_SPACING = 7;
const POOL_INTERVAL = 4;

/** `ground` takes scene coordinates and `site` the lot's own. */
const prepareLot = (scene, layout, direction) => {
  const origin = bendGrid(layout.front);
  const target = bendGrid(movePoint(layout.front, layout.angle, 1));
  return {
    boundary: layout.ring.map(bendGrid),
    angle: getAngle(origin, target),
    ground: createSite(scene, point => point),
    site: createSite(scene, createFrame(origin, target, direction)),
  };
};

const describeLot = (
  { houseNumber, street },
  { boundary, ground, site },
  pin,
) => ({
  houseNumber,
  street,
  boundary,
  pin: site.convertRing([pin])[0],
  areas: [...ground.areas, ...site.areas],
});

const planHouseLot = (scene, random, layout, hasPool) => {
  const lot = prepareLot(scene, layout, random.pickItem([-1, 1]));
  const { boundary, ground, site } = lot;
  const house = chooseHouseSize(random);
  const middleY = (house.front + house.back) / 2;

  const backHalf = [
    site.convertRing(createRectangle(-99, middleY + 1, 99, 99)),
  ];
  const [[backRing]] = intersection([boundary], backHalf);
  const [[frontRing]] = difference([boundary], backHalf);
  ground.addSurface(boundary, createLawn(random, lot.angle));
  ground.areas.push(
    { label: 'turf', name: 'Front lawn', ring: frontRing },
    { label: 'turf', name: 'Back lawn', ring: backRing },
  );
  if (hasPool || random.nextBoolean(0.35)) {
    addFence(ground, backRing, random.pickItem(FENCE_COLORS));
  }

  const yard = {
    house,
    hasPool,
    depth: layout.depth,
    mulch: random.pickItem(MULCHES),
  };
  addFrontYard(site, random, yard);
  addBackYard(site, random, yard);
  addHouse(site, random, house);
  return describeLot(layout, lot, [0, middleY]);
};

const planClubhouseLot = (scene, random) => {
  const lot = prepareLot(scene, CLUBHOUSE_LOT, 1);
  lot.ground.addArea(
    'Common lawn',
    lot.boundary,
    createLawn(random, lot.angle),
  );
  addClubhouseGrounds(lot.site, random);
  return describeLot(CLUBHOUSE_LOT, lot, CLUBHOUSE_CENTER);
};

const addWoodland = (gridSite, random) => {
  const lotRings = [CLUBHOUSE_LOT, ...HOUSE_LOTS].map(({ ring }) => [
    ...ring,
    ring[0],
  ]);
  const isNearLot = center =>
    createCircle(center, 2, 4).some(point =>
      lotRings.some(ring => isInsideRing(point, ring)),
    );
  const offsets = range(-210, 210, WOODLAND_TREE_SPACING);
  for (const point of offsets.flatMap(x => offsets.map(y => [x, y]))) {
    const center = point.map(value => value + random.nextBetween(-3, 3));
    if (
      !isNearStreet(center) &&
      !isNearLot(center) &&
      random.nextBoolean(0.9)
    ) {
      addTree(gridSite, random, center, random.nextBetween(3.6, 6.8));
    }
  }
};

/** Returns the Scene to paint, and each lot's address, boundary and areas. */
export const planNeighborhood = random => {
  const scene = createScene();
  const gridSite = createSite(scene, bendGrid);
  addStreets(gridSite, random);
  const lots = [
    planClubhouseLot(scene, random),
    ...HOUSE_LOTS.map((layout, index) =>
      planHouseLot(scene, random, layout, index % POOL_INTERVAL === 1),
    ),
  ];
  addWoodland(gridSite, random);
  return { scene, lots };
};
