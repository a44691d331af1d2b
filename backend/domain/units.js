export const SQUARE_FEET_PER_ACRE = 43_560;
export const METERS_PER_FOOT = 0.3048;

const UNIT_NAMES = {
  sqft: { singular: 'sq ft', plural: 'sq ft' },
  ft: { singular: 'ft', plural: 'ft' },
  each: { singular: 'each', plural: 'each' },
  hour: { singular: 'hour', plural: 'hours' },
  yd3: { singular: 'yd³', plural: 'yd³' },
  ton: { singular: 'ton', plural: 'tons' },
  lb: { singular: 'lb', plural: 'lb' },
  visit: { singular: 'visit', plural: 'visits' },
};

export const UNITS = Object.keys(UNIT_NAMES);

export const getUnitName = (unit, quantity = 1) =>
  quantity === 1 ? UNIT_NAMES[unit].singular : UNIT_NAMES[unit].plural;
