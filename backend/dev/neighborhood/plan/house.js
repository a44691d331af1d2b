import { range } from 'es-toolkit';
import { createCenteredRectangle, createRectangle } from '../rings.js';
import { createPaint, ROOF_COLORS } from './materials.js';

const GARAGE_WIDTH = 7;
const BRICK = createPaint([150, 112, 96], 'building');
const AIR_CONDITIONER = createPaint([160, 162, 160]);

/** Returns the walls' positions, with y running from the street to the back. */
export const chooseHouseSize = random => {
  const right = random.nextBetween(7.5, 10);
  const front = random.nextBetween(10.5, 12.5);
  const garageLeft = right - GARAGE_WIDTH;
  return {
    left: -random.nextBetween(7.5, 10),
    right,
    front,
    back: front + random.nextBetween(8.5, 10.5),
    garageLeft,
    garageFront: front - random.nextBetween(2, 4),
    doorX: garageLeft - 1.8,
  };
};

export const addHouse = (
  site,
  random,
  { left, right, front, back, garageLeft, garageFront, doorX },
) => {
  const color = random.pickItem(ROOF_COLORS);
  const isGabled = random.nextBoolean(0.3);
  const eaveHeight = random.pickItem([3, 3, 4.6]);
  const addWing = (ring, options) =>
    site.addRoof('House', ring, { color, isGabled, eaveHeight: 3, ...options });

  addWing(
    createRectangle(left, front, right - random.pickItem([0, 2.5]), back),
    {
      eaveHeight,
      hasSolarPanels: random.nextBoolean(0.1),
      ventCount: 4,
    },
  );
  addWing(createRectangle(garageLeft, garageFront, right, back - 2));
  addWing(
    createRectangle(doorX - 1.8, front - 1.2, garageLeft + 0.2, front + 5),
    { isGabled: true },
  );
  if (random.nextBoolean(0.65)) {
    addWing(
      createRectangle(
        left,
        front + 2,
        left + random.nextBetween(5, 6.2),
        back + random.nextBetween(2, 3.5),
      ),
    );
  }
  if (random.nextBoolean(0.6)) {
    site.addBox(
      createCenteredRectangle([left + 1.2, back - 3], 0.8, 1.2),
      BRICK,
      eaveHeight + 2.6,
    );
  }
  range(random.pickItem([1, 2])).forEach(index =>
    site.addBox(
      createCenteredRectangle([left - 0.8, back - 2 - 1.3 * index], 0.8, 0.8),
      AIR_CONDITIONER,
      0.8,
    ),
  );
};
