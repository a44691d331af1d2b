/**
 * @typedef {object} Material
 * @property {string} landCover A class of the segmentation model.
 * @property {number[]} color RGB.
 * @property {number} [mottling] The strength of meter-wide variation.
 * @property {number} [grain] The strength of pixel-wide variation.
 * @property {{ color: number[], coverage: number }} [patches] Dry grass or stains.
 * @property {{ angle: number, width: number, strength: number }} [stripes]
 */

export const createPaint = (color, landCover = 'hardscape') => ({
  landCover,
  color,
  grain: 0.03,
});

const createPaving = (color, options) => ({
  landCover: 'hardscape',
  color,
  mottling: 0.035,
  grain: 0.04,
  patches: { color: color.map(value => value * 0.85), coverage: 0.35 },
  ...options,
});

export const ASPHALT = createPaving([128, 128, 126], {
  landCover: 'road',
  grain: 0.06,
});
export const PARKING = createPaving([102, 102, 106], { grain: 0.07 });
export const CURB = createPaving([184, 180, 172], { landCover: 'road' });
export const CONCRETE = createPaving([200, 194, 182]);
export const JOINT = createPaint([140, 135, 125]);
export const DRIVEWAYS = [
  CONCRETE,
  createPaving([210, 204, 194]),
  createPaving([182, 176, 166]),
  createPaving([192, 182, 166]),
];
export const PATIOS = [
  [196, 176, 152],
  [170, 132, 112],
  [176, 172, 166],
  [208, 196, 178],
].map(color => createPaving(color, { grain: 0.1 }));
export const MULCHES = [
  [98, 78, 60],
  [76, 60, 50],
  [114, 88, 68],
].map(color => ({ landCover: 'bed', color, mottling: 0.14, grain: 0.26 }));
export const POOL = {
  landCover: 'water',
  color: [104, 178, 194],
  mottling: 0.05,
  grain: 0.05,
  patches: { color: [62, 144, 176], coverage: 0.5 },
};
export const POND = {
  landCover: 'water',
  color: [52, 76, 78],
  grain: 0.04,
  patches: { color: [70, 94, 82], coverage: 0.4 },
};
export const MEADOW = {
  landCover: 'turf',
  color: [92, 112, 62],
  mottling: 0.15,
  grain: 0.17,
  patches: { color: [140, 136, 92], coverage: 0.45 },
};
export const VERGE = { ...MEADOW, color: [92, 120, 64], mottling: 0.09 };

const LAWN_COLORS = [
  [82, 110, 60],
  [92, 116, 64],
  [76, 104, 60],
  [104, 120, 70],
  [90, 110, 66],
];

export const createLawn = (random, streetAngle) => ({
  landCover: 'turf',
  color: random.pickItem(LAWN_COLORS),
  mottling: 0.075,
  grain: 0.13,
  patches: { color: [140, 136, 94], coverage: random.nextBetween(0.15, 0.6) },
  stripes: {
    angle: streetAngle + random.pickItem([0, Math.PI / 2, Math.PI / 4]),
    width: random.nextBetween(0.7, 1.2),
    strength: random.pickItem([0, 0.015, 0.03, 0.04]),
  },
});

export const ROOF_COLORS = [
  [112, 112, 116],
  [88, 90, 96],
  [134, 120, 106],
  [146, 142, 138],
  [118, 100, 90],
  [104, 110, 118],
  [152, 136, 118],
  [132, 102, 90],
];

export const CAR_COLORS = [
  [232, 232, 230],
  [176, 180, 186],
  [40, 42, 48],
  [100, 104, 110],
  [146, 42, 42],
  [48, 72, 122],
];

export const FENCE_COLORS = [
  [156, 134, 108],
  [214, 210, 202],
  [124, 110, 96],
];

export const TREE_COLORS = [
  [72, 96, 52],
  [62, 86, 50],
  [82, 104, 54],
  [70, 92, 58],
  [92, 108, 60],
  [56, 80, 52],
];

export const SHRUB_COLORS = [
  ...TREE_COLORS,
  [126, 138, 70],
  [104, 72, 70],
  [104, 124, 98],
];
