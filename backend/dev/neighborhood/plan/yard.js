import {
  createBlob,
  createCenteredRectangle,
  createRectangle,
  createStroke,
  divideSegment,
  interpolatePoint,
  roundCorners,
} from '../rings.js';
import {
  addBed,
  addCar,
  addLounger,
  addTree,
  addUmbrella,
} from './fixtures.js';
import {
  CONCRETE,
  createPaint,
  DRIVEWAYS,
  JOINT,
  PATIOS,
  POOL,
  ROOF_COLORS,
  TREE_COLORS,
} from './materials.js';

const COPING = createPaint([226, 220, 208]);

export const addPool = (site, center, ring) => {
  site.addSurface(
    ring.map(point => interpolatePoint(center, point, 1.1)),
    COPING,
  );
  site.addArea('Pool', ring, POOL);
};

const addDriveway = (
  site,
  random,
  { garageLeft, garageFront, right, front, doorX },
) => {
  const paving = random.pickItem(DRIVEWAYS);
  const [start, end] = [garageLeft + 0.7, right - 0.7];
  const middle = (start + end) / 2;
  const walkY = garageFront - 1.6;
  const walk = [
    [doorX, front],
    [doorX, walkY + 1],
    [doorX + 1, walkY],
    [middle, walkY],
  ];
  site.addArea('Front walk', createStroke(walk, 1.2), paving);
  site.addSurface(
    [
      [start, 0],
      [end, 0],
      [end, -1.5],
      [end + 1, -4.1],
      [start - 1, -4.1],
      [start, -1.5],
    ],
    CONCRETE,
  );
  site.addArea(
    'Driveway',
    createRectangle(start, -1.4, end, garageFront + 0.5),
    paving,
  );

  const joints = divideSegment([start, 0], [start, garageFront], 3).map(
    ([x, y]) => [
      [x, y],
      [end, y],
    ],
  );
  for (const joint of [
    ...joints,
    [
      [middle, -4],
      [middle, garageFront],
    ],
  ]) {
    site.addSurface(createStroke(joint, 0.06), JOINT, 0.7);
  }
  for (const x of [middle - 1.35, middle + 1.35]) {
    site.addSurface(
      createBlob(random, [x, garageFront - 2.5], 0.5, 0.9),
      JOINT,
      0.18,
    );
    if (random.nextBoolean(0.4)) {
      addCar(
        site,
        random,
        [x, garageFront - random.nextBetween(3, 4)],
        Math.PI / 2,
      );
    }
  }
};

export const addFrontYard = (site, random, { house, mulch }) => {
  const { left, front, doorX } = house;
  const ring = roundCorners([
    [doorX + 0.4, front + 2],
    [doorX + 0.4, front - random.nextBetween(3, 3.8)],
    [(left + doorX) / 2, front - random.nextBetween(1.8, 2.6)],
    [left - 1, front - random.nextBetween(3.2, 4.4)],
    [left - 2.6, front - 1],
    [left - 1.6, front + 4],
    [left + 2, front + 4],
  ]);
  addBed(site, random, { name: 'Front bed', ring, mulch });
  const islandCenter = [
    random.nextBetween(-8.5, -5),
    random.nextBetween(3, 3.8),
  ];
  if (random.nextBoolean(0.5)) {
    addBed(site, random, {
      name: 'Island bed',
      ring: createBlob(random, islandCenter, 3, 1.7),
      mulch,
    });
  } else {
    addTree(site, random, islandCenter, random.nextBetween(2, 3.8));
  }
  if (random.nextBoolean(0.55)) {
    addTree(
      site,
      random,
      [random.nextBetween(-6, -2), -2.7],
      random.nextBetween(1.8, 3.4),
    );
  }
  addDriveway(site, random, house);
};

const addPoolDeck = (site, random, { back }, paving) => {
  const center = [2.5, back + 6.4];
  site.addArea(
    'Patio',
    roundCorners(createCenteredRectangle(center, 12.5, 7.6), 0.1),
    paving,
  );
  addPool(
    site,
    center,
    random.nextBoolean(0.5)
      ? createCenteredRectangle(center, 8, 4)
      : createBlob(random, center, 4.4, 2.5),
  );
  [4.4, 5.5].forEach(x => addLounger(site, [x, back + 2.6]));
};

export const addBackYard = (site, random, { house, mulch, depth, hasPool }) => {
  const paving = random.pickItem(PATIOS);
  const bedCenter = [random.nextBetween(1, 5), depth - 2.8];
  addBed(site, random, {
    name: 'Back bed',
    ring: createBlob(random, bedCenter, random.nextBetween(4, 7), 2.1),
    mulch,
  });
  site.addArea(
    'Patio',
    roundCorners(
      createRectangle(
        -1.2,
        house.back - 3,
        random.nextBetween(5.5, 7),
        house.back + 4.2,
      ),
      0.12,
    ),
    paving,
  );
  if (hasPool) {
    addPoolDeck(site, random, house, paving);
  }
  if (random.nextBoolean(0.6)) {
    addUmbrella(site, random, [1.2, house.back + 2.1]);
  }

  if (random.nextBoolean(0.3)) {
    const roof = {
      color: random.pickItem(ROOF_COLORS),
      eaveHeight: 2.1,
      isGabled: true,
    };
    site.addRoof(
      'Shed',
      createCenteredRectangle([-9.5, depth - 4], 3, 3.8),
      roof,
    );
  } else {
    addTree(
      site,
      random,
      [random.nextBetween(-11, -8), depth - random.nextBetween(2, 6)],
      random.nextBetween(3.5, 6.2),
    );
  }
  if (!hasPool && random.nextBoolean(0.8)) {
    addTree(
      site,
      random,
      [random.nextBetween(9, 12), depth - random.nextBetween(2, 11)],
      random.nextBetween(3, 6.5),
    );
  }
  if (random.nextBoolean(0.25)) {
    site.addArea(
      'Hedge bed',
      createRectangle(-12.7, house.back + 1, -10.9, depth - 7),
      mulch,
    );
    for (const center of divideSegment(
      [-11.8, house.back + 2],
      [-11.8, depth - 8],
      1.3,
    )) {
      site.addPlant(center, {
        radius: 0.85,
        height: 1.9,
        color: TREE_COLORS.at(-1),
      });
    }
  }
};
