import { range } from 'es-toolkit';
import { getSegments } from '../../../domain/geometry.js';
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
  MEADOW,
  MULCHES,
  PARKING,
  PATIOS,
  POND,
  ROOF_COLORS,
} from './materials.js';
import { addPool } from './yard.js';

export const CLUBHOUSE_CENTER = [-18, 48];

const LINE_PAINT = createPaint([228, 228, 222]);
const STALL_WIDTH = 2.8;

const addParking = (site, random) => {
  site.addSurface(
    roundCorners(createRectangle(-44.4, 13.6, 8.4, 32.4), 0.03),
    CONCRETE,
  );
  site.addSurface(createRectangle(-22.4, -4, -13.6, 14), CONCRETE);
  site.addArea(
    'Parking lot',
    roundCorners(createRectangle(-44, 14, 8, 32), 0.03),
    PARKING,
  );
  site.addArea('Parking lot', createRectangle(-22, -4.2, -14, 15), PARKING);
  for (const y of [16.6, 29.4]) {
    const stallCenters = range(17)
      .map(index => -40.4 + index * STALL_WIDTH)
      .filter(x => y > 20 || Math.abs(x + 18) > 5);
    for (const x of stallCenters) {
      for (const side of [-0.5, 0.5]) {
        site.addSurface(
          createCenteredRectangle([x + side * STALL_WIDTH, y], 0.12, 5),
          LINE_PAINT,
          0.6,
        );
      }
      if (random.nextBoolean(0.35)) {
        addCar(site, random, [x, y], y > 20 ? Math.PI / 2 : -Math.PI / 2);
      }
    }
  }
};

const addTennisCourt = (site, center) => {
  const createSurfacing = color => ({ ...createPaint(color), mottling: 0.025 });
  site.addArea(
    'Tennis court',
    createCenteredRectangle(center, 18, 35),
    createSurfacing([98, 134, 112]),
  );
  site.addSurface(
    createCenteredRectangle(center, 11, 23.8),
    createSurfacing([78, 108, 146]),
  );
  for (const [width, depth] of [
    [11, 23.8],
    [8.2, 23.8],
    [8.2, 12.8],
    [0.01, 12.8],
  ]) {
    const ring = createCenteredRectangle(center, width, depth);
    getSegments([...ring, ring[0]]).forEach(edge =>
      site.addSurface(createStroke(edge, 0.1), LINE_PAINT),
    );
  }
  site.addBox(createCenteredRectangle(center, 12.5, 0.14), LINE_PAINT, 1);
};

const addPond = (site, random, center) => {
  const ring = roundCorners(createBlob(random, center, 23, 16));
  const scaleRing = factor =>
    ring.map(point => interpolatePoint(center, point, factor));
  const loop = scaleRing(1.32);
  // Open toward the clubhouse, which lies in the direction of vertex 14.
  const trail = [[-4, 50], ...loop.slice(17), ...loop.slice(0, 12), [-4, 74]];
  site.addArea('Pond trail', createStroke(trail, 2), CONCRETE);
  [1.16, 1.11, 1.06].forEach(factor =>
    site.addSurface(scaleRing(factor), { ...MEADOW, color: [70, 88, 52] }, 0.4),
  );
  site.addArea('Pond', ring, POND);
};

const addPoolDeck = (site, random) => {
  const center = [-18, 67];
  site.addArea(
    'Pool deck',
    roundCorners(createRectangle(-34, 52, -2, 78), 0.06),
    PATIOS.at(-1),
  );
  addPool(site, center, createCenteredRectangle(center, 21, 10));
  divideSegment([-28, 75], [-8, 75], 1.6).forEach(point =>
    addLounger(site, point),
  );
  divideSegment([-30, 58.5], [-6, 58.5], 8).forEach(point =>
    addUmbrella(site, random, point),
  );
};

const addBuilding = site => {
  const roof = { color: ROOF_COLORS[2], eaveHeight: 3.8 };
  site.addRoof('Clubhouse', createCenteredRectangle(CLUBHOUSE_CENTER, 32, 13), {
    ...roof,
    ventCount: 6,
  });
  site.addRoof('Clubhouse', createRectangle(-22.5, 37, -13.5, 50), {
    ...roof,
    isGabled: true,
  });
  site.addRoof('Clubhouse', createRectangle(-37, 39.5, -28, 56), roof);
};

const addTrees = (site, random) => {
  const centers = [
    ...divideSegment([-72, 5], [-36, 5], 12),
    ...divideSegment([2, 5], [72, 5], 12),
    ...divideSegment([-72, 98], [72, 99], 11),
    [-62, 22],
    [-68, 32],
    [24, 24],
    [58, 28],
    [66, 22],
    [-42, 86],
    [-4, 88],
  ];
  for (const center of centers) {
    addTree(
      site,
      random,
      center.map(value => value + random.nextBetween(-1.2, 1.2)),
      random.nextBetween(2.8, 5.4),
    );
  }
};

/** Adds the homeowners association's grounds. */
export const addClubhouseGrounds = (site, random) => {
  const beds = [
    ['East entry bed', [-28, 6], 5, 3.2],
    ['West entry bed', [-8, 6], 5, 3.2],
    ['East clubhouse bed', [-29.5, 37.5], 8, 4],
    ['West clubhouse bed', [-7.5, 38.5], 7.5, 4.2],
    ['Pool bed', [-18, 81], 16, 3],
  ];
  for (const [name, ...blob] of beds) {
    addBed(site, random, {
      name,
      ring: createBlob(random, ...blob),
      mulch: MULCHES[0],
    });
  }
  site.addArea('Entry walk', createRectangle(-20, 31, -16, 39), CONCRETE);
  site.addArea('Court walk', createRectangle(-50, 62, -33, 64), CONCRETE);
  addParking(site, random);
  addTennisCourt(site, [-58, 63]);
  addPond(site, random, [42, 64]);
  addPoolDeck(site, random);
  addBuilding(site);
  addTrees(site, random);
};
